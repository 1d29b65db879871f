import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { Failure } from '@/application/errors/failure';
import { useAction } from '@/application/hooks/use-action';
import { useProfile } from '@/application/profile/profile';
import { deleteWorksheet } from '@/application/worksheets/worksheets';
import { ListRow, RowGroup } from '@/shared/components/controls/list-row';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useToast } from '@/shared/components/overlays/toast';
import { useOverlay, type Overlay } from '@/shared/components/overlays/use-overlay';
import { fileNameFor } from '@/shared/core/file-name';
import type { Worksheet } from '@/shared/core/worksheet';
import { useTranslation } from '@/shared/i18n/use-translation';

export interface WorksheetActions {
  menu: Overlay;
  share: (worksheet: Worksheet) => void;
  remove: (worksheet: Worksheet) => void;
  message: string | null;
}

export function useWorksheetActions(onDeleted?: () => void): WorksheetActions {
  const app = useApp();
  const { t } = useTranslation();
  const { isPro } = useProfile();
  const toast = useToast();
  const menu = useOverlay();
  const confirm = useConfirm();

  const share = useAction(
    'share worksheet',
    async ({ title, filePath }: Worksheet) => {
      if ((await app.files.sizeOf(filePath)) === null) throw new Failure('worksheets.broken');
      await app.sharing.share({
        uri: app.files.uriOf(filePath),
        name: fileNameFor(title, 'pdf'),
        mimeType: 'application/pdf',
      });
    },
    'failure.notShared',
  );

  const remove = useAction('delete worksheet', async (worksheet: Worksheet) => {
    const quotaNote = isPro ? '' : ` ${t('worksheets.deleteKeepsQuota')}`;
    const isConfirmed = await confirm({
      title: t('worksheets.deleteTitle'),
      message: t('worksheets.deleteMessage') + quotaNote,
      confirmLabel: t('worksheets.delete'),
    });
    if (!isConfirmed) return;
    await deleteWorksheet(app, worksheet);
    toast(t('worksheets.deleted'));
    onDeleted?.();
  });

  return {
    menu,
    share: share.run,
    remove: remove.run,
    message: remove.message ?? share.message,
  };
}

interface WorksheetMenuProps {
  worksheet: Worksheet;
  actions: WorksheetActions;
  offersOpen?: boolean;
}

export function WorksheetMenu({ worksheet, actions, offersOpen }: WorksheetMenuProps): ReactNode {
  const { t } = useTranslation();
  const { menu } = actions;
  const open = (): void =>
    menu.closeThen(() =>
      router.navigate({ pathname: '/worksheet/[id]', params: { id: worksheet.id } }),
    );
  const share = (): void => menu.closeThen(() => actions.share(worksheet));
  const remove = (): void => menu.closeThen(() => actions.remove(worksheet));

  return (
    <Sheet overlay={menu} title={worksheet.title}>
      <RowGroup>
        {offersOpen && <ListRow icon="document" label={t('worksheets.open')} onPress={open} />}
        <ListRow icon="share" label={t('common.share')} onPress={share} />
        {/* Saving to Files is one of the share sheet's targets. */}
        <ListRow icon="folder" label={t('worksheets.saveToFiles')} onPress={share} />
        <ListRow icon="delete" isDestructive label={t('common.delete')} onPress={remove} />
      </RowGroup>
    </Sheet>
  );
}
