import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { pickDraftPhotos } from '@/application/draft/add-photos';
import { useAction } from '@/application/hooks/use-action';
import { ListRow, RowGroup, SwitchRow } from '@/shared/components/controls/list-row';
import { Sheet } from '@/shared/components/overlays/sheet';
import type { Overlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import { NEW_QUESTIONS, WHOLE_PAGES, type PhotoTarget } from '@/shared/core/draft/draft';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraftStore } from '../draft/draft-context';

interface PhotoSources {
  openCamera: () => void;
  openGallery: () => void;
  /** A banner while the picked photos load, which is slow from the cloud, or after a failure. */
  status: ReactNode;
}

export function usePhotoSources(target: PhotoTarget): PhotoSources {
  const app = useApp();
  const { t } = useTranslation();
  const store = useDraftStore();
  const pick = useAction(
    'pick photos',
    async () => {
      await pickDraftPhotos(app, store, target);
    },
    'draft.notPicked',
  );
  return {
    openCamera: () => router.navigate({ pathname: '/draft/camera', params: target }),
    openGallery: pick.run,
    status: pick.isBusy ? (
      <Banner kind="info" message={t('draft.fetching')} />
    ) : (
      <Banner message={pick.message} />
    ),
  };
}

interface SourceSheetProps {
  overlay: Overlay;
  title: string;
  target: PhotoTarget;
  children?: ReactNode;
}

/** Offers the camera and the gallery. The pick's status shows where this is placed. */
export function SourceSheet({ overlay, title, target, children }: SourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { openCamera, openGallery, status } = usePhotoSources(target);
  return (
    <>
      {status}
      <Sheet overlay={overlay} title={title}>
        <RowGroup>
          <ListRow
            icon="camera"
            label={t('draft.camera')}
            onPress={() => overlay.closeThen(openCamera)}
          />
          <ListRow
            icon="gallery"
            label={t('draft.gallery')}
            onPress={() => overlay.closeThen(openGallery)}
          />
        </RowGroup>
        {children}
      </Sheet>
    </>
  );
}

/** Says what the next photos are: one question each, or whole pages. */
export function WholePagesSwitch({
  target,
  onChange,
}: {
  target: PhotoTarget;
  onChange: (target: PhotoTarget) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchRow
        icon="pages"
        label={t('pages.wholePages')}
        detail={t('pages.wholePagesHint')}
        isOn={target.slot === 'wholePage'}
        onChange={(isOn) => onChange(isOn ? WHOLE_PAGES : NEW_QUESTIONS)}
      />
    </RowGroup>
  );
}
