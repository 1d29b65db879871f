import type { ReactNode } from 'react';
import { ListRow, RowGroup, SwitchRow } from '@/shared/components/controls/list-row';
import { Sheet } from '@/shared/components/overlays/sheet';
import type { Overlay } from '@/shared/components/overlays/use-overlay';
import { NEW_QUESTIONS, WHOLE_PAGES, type PhotoTarget } from '@/shared/core/draft/draft';
import { useTranslation } from '@/shared/i18n/use-translation';
import { usePhotoSources } from './pick-provider';

interface SourceSheetProps {
  overlay: Overlay;
  title: string;
  target: PhotoTarget;
  children?: ReactNode;
}

/** Offers the camera and the gallery. */
export function SourceSheet({ overlay, title, target, children }: SourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { openCamera, openGallery } = usePhotoSources(target);
  return (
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
