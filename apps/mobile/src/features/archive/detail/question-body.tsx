import { space } from '@ramak/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import { originalUriOf } from '@/application/questions/original-uri';
import { QuestionAnswer } from '@/application/questions/question-answer';
import { deleteQuestions } from '@/application/questions/save-questions';
import { shownPhoto } from '@/application/questions/shown-photo';
import { Button } from '@/shared/components/controls/button';
import { ListRow, RowGroup } from '@/shared/components/controls/list-row';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { Badge } from '@/shared/components/display/badge';
import { Card } from '@/shared/components/display/card';
import { Note } from '@/shared/components/display/text';
import { Section } from '@/shared/components/layout/section';
import { Panes } from '@/shared/components/layout/side-by-side';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { useToast } from '@/shared/components/overlays/toast';
import { EnlargeablePhoto } from '@/shared/components/photos/enlargeable-photo';
import { Banner } from '@/shared/components/status/banner';
import { clamp } from '@/shared/core/canvas/geometry';
import type { Day } from '@/shared/core/days';
import type { Question } from '@/shared/core/question';
import { isDue } from '@/shared/core/schedule';
import { describeDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import { deleteWarning } from '../delete-warning';
import { AskTeacher } from './ask-teacher';
import { AttemptHistory } from './attempt-history';
import type { QuestionDetail } from './question-detail';
import { StagePath } from './stage-path';
import { stageSteps } from './stage-steps';

const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 3;

export function QuestionBody({ detail, today }: { detail: QuestionDetail; today: Day }): ReactNode {
  const { files } = useApp();
  const { t } = useTranslation();
  const [showsAnswer, setShowsAnswer] = useState(false);
  const { question, reason, attempts } = detail;
  const photo = shownPhoto(files, question);
  const aspectRatio = clamp(photo.width / photo.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);

  return (
    <Panes
      left={
        <EnlargeablePhoto
          label={t('common.questionPhoto')}
          photo={showsAnswer ? { ...photo, covers: [] } : photo}
          originalUri={originalUriOf(files, question.photo)}
          style={{ aspectRatio }}
        />
      }
    >
      <Button
        kind="soft"
        icon={showsAnswer ? 'cover' : 'reveal'}
        label={t(showsAnswer ? 'common.hideAnswer' : 'common.showAnswer')}
        onPress={() => setShowsAnswer(!showsAnswer)}
      />
      {showsAnswer && (
        <Card>
          <QuestionAnswer question={question} />
        </Card>
      )}
      <Card>
        <StagePath steps={stageSteps(question, attempts)} today={today} />
        <NextDate question={question} today={today} />
      </Card>
      {(question.topic ?? reason ?? question.source) !== null && (
        <RowGroup>
          {question.topic !== null && (
            <ListRow icon="subject" label={question.topic} detail={t('common.topic')} />
          )}
          {reason !== null && <ListRow icon="tag" label={reason} detail={t('common.reason')} />}
          {question.source !== null && (
            <ListRow icon="document" label={question.source} detail={t('common.source')} />
          )}
        </RowGroup>
      )}
      <Section title={t('archive.attempts')}>
        <AttemptHistory
          attempts={attempts}
          question={question}
          showsAnswer={showsAnswer}
          today={today}
        />
      </Section>
      <AskTeacher detail={detail} showsAnswer={showsAnswer} today={today} />
      <DeleteButton id={question.id} />
    </Panes>
  );
}

function NextDate({ question, today }: { question: Question; today: Day }): ReactNode {
  const { t, language } = useTranslation();
  const { dueDate, stage } = question;
  if (dueDate === null) return <Note isCentered>{t('archive.finished')}</Note>;

  const isWaiting = isDue(question, today);
  const day = describeDay(isWaiting ? today : dueDate, today, language);
  return (
    <View style={styles.nextDate}>
      {isWaiting && <Badge kind="due" />}
      <Note>{t(stage === 'closed' ? 'archive.nextCheck' : 'home.nextDue', { day })}</Note>
    </View>
  );
}

function DeleteButton({ id }: { id: number }): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const toast = useToast();
  const leave = useLeave();
  const confirm = useConfirm();

  const remove = useAction('delete question', async () => {
    if (!(await confirm(deleteWarning(1, t)))) return;
    await deleteQuestions(app, [id]);
    toast(t('archive.deleted', { count: 1 }));
    leave();
  });

  return (
    <>
      <Banner message={remove.message} />
      <Button
        kind="destructive"
        icon="delete"
        label={t('common.delete')}
        onPress={remove.run}
        style={styles.delete}
      />
    </>
  );
}

const styles = StyleSheet.create({
  nextDate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s8,
  },
  delete: { marginTop: space.s16 },
});
