import { corners } from '@ramak/tokens';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PRESSED_SCALE, Touchable } from '@/shared/components/controls/touchable';
import { Icon } from '@/shared/components/display/icon';
import { HorizontalList } from '@/shared/components/layout/horizontal-list';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { THUMBNAIL } from '@/shared/components/photos/thumbnail-strip';
import { NEW_QUESTIONS } from '@/shared/core/draft';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { useDraft, useDraftQuestion, useDraftStore } from '../draft/draft-context';
import { DraftPicture } from './draft-picture';
import { openEditor } from './open-editor';
import { SourceSheet } from './photo-source';

export function DraftStrip({ canAdd }: { canAdd: boolean }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const questionIds = useDraft((draft) => draft.questionIds);
  const sheet = useOverlay();

  return (
    <>
      <HorizontalList>
        {questionIds.map((id, index) => (
          <Thumbnail key={id} questionId={id} number={index + 1} />
        ))}
        {canAdd && (
          <Touchable
            label={t('draft.addPhotos')}
            onPress={sheet.open}
            style={[styles.add, { borderColor: colors.edge }]}
          >
            <Icon name="add" color="accent" />
          </Touchable>
        )}
      </HorizontalList>
      <SourceSheet overlay={sheet} title={t('draft.addPhotos')} target={NEW_QUESTIONS} />
    </>
  );
}

const Thumbnail = memo(function Thumbnail({
  questionId,
  number,
}: {
  questionId: number;
  number: number;
}): ReactNode {
  const { t } = useTranslation();
  const store = useDraftStore();
  const question = useDraftQuestion(questionId);
  if (!question) return null;

  return (
    <Touchable
      label={t('draft.question', { number })}
      onPress={() => openEditor(store, question)}
      pressedStyle={PRESSED_SCALE}
    >
      <DraftPicture photoId={question.photoId} style={THUMBNAIL} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  add: {
    ...THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: corners.control,
  },
});
