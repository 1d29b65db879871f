import { space } from '@ramak/tokens';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeQuestion, removeQuestion } from '@/application/draft/change-draft';
import { useAction } from '@/application/hooks/use-action';
import { Chip, ChipWrap } from '@/shared/components/controls/chip';
import { RoundButton } from '@/shared/components/controls/round-button';
import { TextField } from '@/shared/components/controls/text-field';
import { PRESSED_SCALE, Touchable } from '@/shared/components/controls/touchable';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { Card } from '@/shared/components/display/card';
import { Text } from '@/shared/components/display/text';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { coversWithin } from '@/shared/core/canvas/regions';
import { hasProblem, isFilledIn, type DraftQuestion } from '@/shared/core/draft';
import type { Label } from '@/shared/core/labels';
import { normalizeText, TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraftPhoto, useDraftQuestion, useDraftStore } from '../draft/draft-context';
import { DraftPicture, PhotoProblemBanner } from './draft-picture';
import { openEditor } from './open-editor';
import { SourceSheet } from './photo-source';
import { OwnReasonField } from './reason-field';
import { SolutionField } from './solution-field';

const OPTIONS = ['A', 'B', 'C', 'D', 'E'];

interface QuestionCardProps {
  questionId: number;
  number: number;
  isNew: boolean;
  isOneOfMany: boolean;
  reasons: Label[];
}

export const QuestionCard = memo(function QuestionCard({
  questionId,
  number,
  isNew,
  isOneOfMany,
  reasons,
}: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const store = useDraftStore();
  const confirm = useConfirm();
  const replaceSheet = useOverlay();
  const question = useDraftQuestion(questionId);
  const records = useDraftPhoto(question?.photoId ?? null);

  const replace = useAction('replace photo', async (coverCount: number) => {
    const warning = {
      title: t('draft.replaceTitle'),
      message: t('draft.replaceMessage', { count: coverCount }),
      confirmLabel: t('draft.replace'),
    };
    if (coverCount === 0 || (await confirm(warning))) replaceSheet.open();
  });

  if (!question || !records) return null;
  const { photo, page } = records;
  const isSaved = photo.status === 'saved';
  const hasFailed = photo.status === 'failed';

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        {isNew && (
          <Text kind="heading" role="heading" style={styles.title}>
            {t('draft.question', { number })}
          </Text>
        )}
        {!hasFailed && (
          <Chip
            icon={isSaved ? 'cover' : 'crop'}
            label={t(isSaved ? 'editor.cover' : 'draft.crop')}
            disabled={!page.preview}
            onPress={() => openEditor(store, question)}
          />
        )}
        {(!isNew || hasFailed) && (
          <Chip
            icon="photo"
            label={t('draft.replace')}
            onPress={() => replace.run(coversWithin(photo.frame, page.covers).length)}
          />
        )}
        {isNew && (
          <RemoveButton
            questionId={questionId}
            asksFirst={!hasProblem(photo, 'unreadable') || isFilledIn(question)}
          />
        )}
      </View>
      <SourceSheet
        overlay={replaceSheet}
        title={t('common.questionPhoto')}
        target={{ slot: 'photo', questionId }}
      />

      {hasFailed ? (
        <PhotoProblemBanner photo={photo} />
      ) : (
        <Touchable
          label={t('common.questionPhoto')}
          disabled={!page.preview}
          onPress={() => openEditor(store, question)}
          pressedStyle={PRESSED_SCALE}
        >
          <DraftPicture photoId={photo.id} style={styles.picture} />
        </Touchable>
      )}

      <AnswerField question={question} />
      <View>
        <SolutionField question={question} />
        {(isOneOfMany || question.reasonId !== 'shared') && (
          <OwnReasonField question={question} reasons={reasons} />
        )}
      </View>
    </Card>
  );
});

function RemoveButton({
  questionId,
  asksFirst,
}: {
  questionId: number;
  asksFirst: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const store = useDraftStore();
  const confirm = useConfirm();

  const remove = useAction('remove photo', async () => {
    const warning = {
      title: t('draft.removeTitle'),
      message: t('draft.removeMessage'),
      confirmLabel: t('common.remove'),
    };
    if (!asksFirst || (await confirm(warning))) removeQuestion(store, questionId);
  });

  return <RoundButton icon="delete" label={t('draft.removePhoto')} onPress={remove.run} />;
}

function AnswerField({ question: { id, answer } }: { question: DraftQuestion }): ReactNode {
  const { t } = useTranslation();
  const store = useDraftStore();
  const chosen = normalizeText(answer).toUpperCase();
  const setAnswer = (text: string): void => changeQuestion(store, id, { answer: text });

  return (
    <>
      <TextField
        // An answer such as "x = 2" must not be capitalised or corrected.
        autoCapitalize="none"
        autoCorrect={false}
        label={t('draft.answer')}
        limit={TEXT_LIMITS.answer}
        value={answer}
        onChangeText={setAnswer}
      />
      <ChipWrap>
        {OPTIONS.map((option) => (
          <Chip
            key={option}
            label={option}
            isOn={option === chosen}
            onPress={() => setAnswer(option === chosen ? '' : option)}
          />
        ))}
      </ChipWrap>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.s12, paddingBottom: space.s8 },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s8 },
  title: { flexGrow: 1 },
  picture: { width: '100%', aspectRatio: 3 / 2 },
});
