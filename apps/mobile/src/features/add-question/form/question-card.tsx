import { space } from '@ramak/tokens';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipWrap } from '@/shared/components/controls/chip';
import { RoundButton } from '@/shared/components/controls/round-button';
import { TextField } from '@/shared/components/controls/text-field';
import { SHRUNK, Touchable } from '@/shared/components/controls/touchable';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { Card } from '@/shared/components/display/card';
import { Text } from '@/shared/components/display/text';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import type { Label } from '@/shared/core/labels';
import { TEXT_LIMITS, tidy } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { DraftItem } from '../draft/draft';
import { useDraftStore } from '../draft/draft-context';
import { DraftPicture, PhotoProblem } from './draft-picture';
import { openEditor } from './open-editor';
import { SourceSheet } from './photo-source';
import { OwnReasonField } from './reason-field';
import { SolutionField } from './solution-field';

const OPTIONS = ['A', 'B', 'C', 'D', 'E'];

interface QuestionCardProps {
  item: DraftItem;
  number: number;
  isNew: boolean;
  isOneOfMany: boolean;
  reasons: Label[];
}

export const QuestionCard = memo(function QuestionCard({
  item,
  number,
  isNew,
  isOneOfMany,
  reasons,
}: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const replaceSheet = useOverlay();
  const { key, photo } = item;
  const isSaved = photo.savedPath !== null;

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        {isNew && (
          <Text kind="heading" role="heading" style={styles.title}>
            {t('draft.question', { number })}
          </Text>
        )}
        {!photo.problem && (
          <Chip
            icon={isSaved ? 'cover' : 'crop'}
            label={t(isSaved ? 'editor.cover' : 'draft.crop')}
            disabled={!photo.page}
            onPress={() => openEditor(item)}
          />
        )}
        {(!isNew || photo.problem) && (
          <Chip icon="photo" label={t('draft.replace')} onPress={replaceSheet.open} />
        )}
        {isNew && <RemoveButton item={item} />}
      </View>
      <SourceSheet
        overlay={replaceSheet}
        title={t('common.questionPhoto')}
        target={{ slot: 'photo', item: key }}
      />

      {photo.problem ? (
        <PhotoProblem photo={photo} />
      ) : (
        <Touchable
          label={t('common.questionPhoto')}
          disabled={!photo.page}
          onPress={() => openEditor(item)}
          pressedStyle={SHRUNK}
        >
          <DraftPicture photo={photo} style={styles.picture} />
        </Touchable>
      )}

      <AnswerField item={item} />
      <View>
        <SolutionField item={item} />
        {(isOneOfMany || item.reasonId !== 'shared') && (
          <OwnReasonField item={item} reasons={reasons} />
        )}
      </View>
    </Card>
  );
});

function RemoveButton({ item: { key, photo } }: { item: DraftItem }): ReactNode {
  const { t } = useTranslation();
  const { removeItem } = useDraftStore();
  const confirm = useConfirm();

  async function remove(): Promise<void> {
    const warning = {
      title: t('draft.removeTitle'),
      message: t('draft.removeMessage'),
      confirmLabel: t('common.remove'),
    };
    if (photo.problem !== null || (await confirm(warning))) removeItem(key);
  }

  return <RoundButton icon="delete" label={t('draft.removePhoto')} onPress={() => void remove()} />;
}

function AnswerField({ item: { key, answer } }: { item: DraftItem }): ReactNode {
  const { t } = useTranslation();
  const { changeItem } = useDraftStore();
  const chosen = tidy(answer).toUpperCase();
  const setAnswer = (text: string): void => changeItem(key, { answer: text });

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
