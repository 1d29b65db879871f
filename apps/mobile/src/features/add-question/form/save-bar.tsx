import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/shared/components/controls/button';
import { Banner } from '@/shared/components/status/banner';
import { hasProblem } from '@/shared/core/draft';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraft, useDraftStore } from '../draft/draft-context';
import { namePhotos } from './name-photos';
import { useSaveDraft } from './use-save-draft';

/** `checkFields` shows what is wrong with the shared fields, and returns whether they can be saved. */
export function SaveBar({ checkFields }: { checkFields: () => boolean }): ReactNode {
  const { t } = useTranslation();
  const store = useDraftStore();
  const questionIds = useDraft((state) => state.questionIds);
  const failedPhotoIds = useDraft((state) => state.failedPhotoIds);
  const isAdding = useDraft((state) => state.addingCount > 0);
  const save = useSaveDraft();

  // Save tries a photo again if there was no space for it, so only unreadable ones are left out.
  const unreadableIds = failedPhotoIds.filter((id) =>
    hasProblem(store.photos.get(id), 'unreadable'),
  );
  const savableCount = questionIds.length - unreadableIds.length;
  const names = namePhotos(store, unreadableIds, t);
  const warning = unreadableIds.length > 0 ? t('draft.willBeLeftOut', { names }) : null;

  function submit(): void {
    if (!checkFields()) return;
    Keyboard.dismiss();
    save.run();
  }

  return (
    <>
      <Banner message={warning} />
      <Banner message={save.message} />
      <Button
        label={
          store.kind === 'new'
            ? t('draft.save', { count: Math.max(1, savableCount) })
            : t('draft.saveChanges')
        }
        disabled={savableCount === 0 || isAdding}
        isBusy={save.isBusy}
        onPress={submit}
      />
    </>
  );
}
