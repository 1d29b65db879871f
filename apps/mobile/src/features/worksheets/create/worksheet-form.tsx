import { space } from '@ramak/tokens';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { useToday } from '@/application/calendar/today';
import { useAction } from '@/application/hooks/use-action';
import { placedQuestions, tooSmallNumbers } from '@/application/printing/layout/lay-out-worksheet';
import { useProfile } from '@/application/profile/profile';
import { createWorksheet } from '@/application/worksheets/worksheets';
import { Button } from '@/shared/components/controls/button';
import { LinkRow, RowGroup } from '@/shared/components/controls/list-row';
import { TextField } from '@/shared/components/controls/text-field';
import type { ProgressOptions } from '@/shared/components/dialogs/progress-dialog';
import { useProgress } from '@/shared/components/dialogs/use-progress';
import { Badge } from '@/shared/components/display/badge';
import { LinearProgress } from '@/shared/components/display/linear-progress';
import { Note } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeaveGuard } from '@/shared/components/navigation/use-leave-guard';
import { useToast } from '@/shared/components/overlays/toast';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import type { Subject } from '@/shared/core/labels';
import type { Question } from '@/shared/core/question';
import { findNameProblem, normalizeText, TEXT_LIMITS } from '@/shared/core/text';
import { formatDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import { haptics } from '@/shared/theme/haptics';
import { useQuota, type Quota } from '../use-quota';
import { LayoutChoice } from './layout-choice';
import { QuestionsSheet } from './questions-sheet';
import { usePreviews } from './use-previews';

interface WorksheetFormProps {
  /** In the order of picking. */
  chosen: Question[];
  subjects: Subject[];
  onCreated?: () => void;
}

export function WorksheetForm({ chosen, subjects, onCreated }: WorksheetFormProps): ReactNode {
  const app = useApp();
  const { t, language } = useTranslation();
  const today = useToday();
  const { worksheetLayout: layout } = useProfile();
  const toast = useToast();
  const quota = useQuota();
  const progress = useProgress();
  const sheet = useOverlay();
  // Each is `null` until the student changes it.
  const [typedTitle, setTypedTitle] = useState<string | null>(null);
  const [arranged, setArranged] = useState<Question[] | null>(null);

  const questions = arranged ?? chosen;
  const { previews, measuring } = usePreviews(questions);
  const tooSmall = previews ? tooSmallNumbers(previews[layout]) : [];

  const subject = subjects.find(({ id }) => questions.every(({ subjectId }) => subjectId === id));
  const title =
    typedTitle ??
    `${subject?.name ?? t('worksheets.mixedTitle')} · ${formatDay(today, 'short', language)}`;
  const titleProblem = findNameProblem(title, TEXT_LIMITS.worksheetTitle);
  const guard = useLeaveGuard(
    typedTitle !== null || arranged !== null,
    t('worksheets.leaveChanged'),
  );

  function createWithProgress(): Promise<'created' | 'quotaUsedUp' | 'cancelled'> {
    const options: ProgressOptions = {
      icon: 'document',
      title: t('worksheets.creating'),
      message: t('common.preparingPhotos'),
      finalMessage: t('worksheets.printing'),
    };
    return progress.runCancellable(options, (job) =>
      createWorksheet(app, { title: normalizeText(title), questions, layout }, job),
    );
  }

  const create = useAction('create worksheet', async () => {
    if (titleProblem) return;
    const outcome = quota.isUsedUp ? 'quotaUsedUp' : await createWithProgress();
    if (outcome === 'cancelled') return;
    if (outcome === 'quotaUsedUp') {
      router.navigate('/pro');
      return;
    }
    haptics.succeeded();
    toast(t('worksheets.created'));
    onCreated?.();
    guard.allowLeaving();
    router.dismissTo('/pdfs');
  });

  const reassurance = quota.isPro ? '' : ` ${t('worksheets.quotaKept')}`;

  return (
    <Screen
      topBar={<TopBar exit="close" title={t('worksheets.create')} />}
      actions={
        <>
          <Banner message={create.message && create.message + reassurance} />
          <QuotaLine quota={quota} />
          <Button
            icon="document"
            label={t('worksheets.create')}
            isBusy={create.isBusy}
            onPress={create.run}
          />
        </>
      }
    >
      <Column>
        <TextField
          label={t('worksheets.title')}
          limit={TEXT_LIMITS.worksheetTitle}
          value={title}
          error={titleProblem === 'blank' ? t('worksheets.titleNeeded') : null}
          onChangeText={setTypedTitle}
        />
        <LayoutChoice title={title} previews={previews} />
        {measuring && (
          <>
            <LinearProgress {...measuring} />
            <Note>{t('worksheets.measuring')}</Note>
          </>
        )}
        {tooSmall.length > 0 && (
          <Banner
            kind="info"
            message={t('worksheets.tooSmall', {
              count: tooSmall.length,
              numbers: tooSmall.join(', '),
            })}
          />
        )}
        <RowGroup>
          <LinkRow
            label={t('common.questions', { count: questions.length })}
            value={t('worksheets.arrangeHint')}
            onPress={sheet.open}
          />
        </RowGroup>
        <Note>{t('worksheets.paper')}</Note>
        {previews && placedQuestions(previews[layout]).some(({ photo }) => photo.needsCleaning) && (
          <Note>{t('worksheets.cleanedInPrint')}</Note>
        )}
      </Column>
      <QuestionsSheet
        overlay={sheet}
        questions={questions}
        subjects={subjects}
        tooSmall={tooSmall}
        onChange={setArranged}
        onReset={arranged && (() => setArranged(null))}
      />
    </Screen>
  );
}

function QuotaLine({ quota }: { quota: Quota }): ReactNode {
  const { t, language } = useTranslation();
  if (quota.isUsedUp) {
    const day = formatDay(quota.renewsOn, 'long', language);
    return <Banner kind="info" message={t('worksheets.quotaUsedUp', { day })} />;
  }
  return (
    <View style={styles.quota}>
      {quota.isPro && <Badge kind="pro" />}
      <Note isCentered>{quota.summary}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  quota: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.s8 },
});
