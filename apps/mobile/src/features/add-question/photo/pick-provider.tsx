import { router } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { useApp } from '@/application/app';
import { pickDraftPhotos } from '@/application/draft/add-photos';
import { useAction, type Action } from '@/application/hooks/use-action';
import { Banner } from '@/shared/components/status/banner';
import type { PhotoTarget } from '@/shared/core/draft/draft';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraftStore } from '../draft/draft-context';

type PickAction = Action<[PhotoTarget]>;

const PickContext = createContext<PickAction | null>(null);

/** A pick outlives the step that began it, since its first photo already opens the next step. */
export function PickProvider({ children }: { children: ReactNode }): ReactNode {
  const app = useApp();
  const store = useDraftStore();
  const pick = useAction(
    'pick photos',
    async (target: PhotoTarget) => {
      await pickDraftPhotos(app, store, target);
    },
    'draft.notPicked',
  );
  return <PickContext value={pick}>{children}</PickContext>;
}

function usePick(): PickAction {
  const pick = use(PickContext);
  if (!pick) throw new Error('usePick needs a PickProvider above it.');
  return pick;
}

export function usePhotoSources(target: PhotoTarget): {
  openCamera: () => void;
  openGallery: () => void;
} {
  const pick = usePick();
  return {
    openCamera: () => router.navigate({ pathname: '/draft/camera', params: target }),
    openGallery: () => pick.run(target),
  };
}

/** A banner while the picked photos load, which is slow from the cloud, or after a failure. */
export function PickStatus(): ReactNode {
  const { t } = useTranslation();
  const pick = usePick();
  if (pick.isBusy) return <Banner kind="info" message={t('draft.fetching')} />;
  return (
    <Banner
      message={pick.message}
      action={{ label: t('draft.dismiss'), onPress: pick.clearMessage }}
    />
  );
}
