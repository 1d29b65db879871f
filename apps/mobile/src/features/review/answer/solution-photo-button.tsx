import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '@/shared/components/controls/list-row';
import { RoundButton } from '@/shared/components/controls/round-button';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { SolutionPhotoActions } from './use-solution-photo';

interface SolutionPhotoButtonProps {
  hasPhoto: boolean;
  solution: SolutionPhotoActions;
}

export function SolutionPhotoButton({ hasPhoto, solution }: SolutionPhotoButtonProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const title = t(hasPhoto ? 'review.changeSolution' : 'review.addSolution');

  return (
    <>
      <RoundButton icon="camera" label={title} onPress={sheet.open} />
      <Sheet overlay={sheet} title={title}>
        <RowGroup>
          <ListRow
            icon="camera"
            label={t('camera.shutter')}
            onPress={() => sheet.closeThen(solution.shoot)}
          />
          <ListRow
            icon="gallery"
            label={t('camera.chooseFromGallery')}
            onPress={() => sheet.closeThen(solution.pick)}
          />
          {hasPhoto && (
            <ListRow
              icon="delete"
              isDestructive
              label={t('common.remove')}
              onPress={() => sheet.closeThen(solution.remove)}
            />
          )}
        </RowGroup>
      </Sheet>
    </>
  );
}
