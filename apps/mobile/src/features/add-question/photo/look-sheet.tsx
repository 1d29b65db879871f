import { typeScale } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApp } from '@/application/app';
import { changeEveryLook, changeLook, type PhotoSlot } from '@/application/draft/change-photo';
import { Button } from '@/shared/components/controls/button';
import { ChoiceKey, KeyGrid } from '@/shared/components/controls/choice-key';
import { Note } from '@/shared/components/display/text';
import { Sheet } from '@/shared/components/overlays/sheet';
import type { Overlay } from '@/shared/components/overlays/use-overlay';
import type { DraftQuestion } from '@/shared/core/draft/records';
import { LOOKS, type Look } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraft, useDraftPhoto, useDraftStore } from '../draft/draft-context';
import { DraftPhotoView } from './draft-photo-view';

const PREVIEW = { height: 220 };

/** A solution is the student's marks, so they cannot be hidden. */
const LOOKS_OF: Record<PhotoSlot, readonly Look[]> = {
  photoId: LOOKS,
  solutionId: ['original', 'clean'],
};

export function LookSheet({
  overlay,
  question,
  look,
}: {
  overlay: Overlay;
  question: DraftQuestion;
  look: Look;
}): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const store = useDraftStore();
  const count = useDraft((draft) => draft.questionIds.length);

  function applyToAll(): void {
    changeEveryLook(app, store, look);
    void overlay.close();
  }

  return (
    <Sheet
      overlay={overlay}
      title={t('draft.look')}
      action={
        count > 1 && (
          <Button kind="soft" label={t('draft.lookForAll', { count })} onPress={applyToAll} />
        )
      }
    >
      <LookChoice question={question} slot="photoId" />
    </Sheet>
  );
}

/** One of a question's photos, over the looks that it can have. */
export function LookChoice({
  question,
  slot,
}: {
  question: DraftQuestion;
  slot: PhotoSlot;
}): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const store = useDraftStore();
  const photo = useDraftPhoto(question[slot]);
  if (!photo) return null;
  const wasLeftAsTaken = 'picture' in photo && photo.picture.look !== photo.look;

  return (
    <>
      <DraftPhotoView photoId={photo.id} style={PREVIEW} />
      <Note isCentered style={styles.hint}>
        {t(wasLeftAsTaken ? 'draft.leftAsTaken' : `draft.${photo.look}Hint`)}
      </Note>
      <KeyGrid>
        {LOOKS_OF[slot].map((look) => (
          <ChoiceKey
            key={look}
            label={t(`draft.${look}`)}
            isOn={look === photo.look}
            onPress={() => changeLook(app, store, question.id, slot, look)}
          />
        ))}
      </KeyGrid>
    </>
  );
}

const styles = StyleSheet.create({
  // Two lines, so that the picture stays still while looks are compared.
  hint: { minHeight: 2 * typeScale.small.lineHeight },
});
