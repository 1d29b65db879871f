import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { deleteStrays, listStrays, type Strays } from '@/application/files/strays';
import { canBringBack, describeStrays, useBringBack } from '@/application/files/use-bring-back';
import { useAction } from '@/application/hooks/use-action';
import { ListRow, RowGroup } from '@/shared/components/controls/list-row';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { Text } from '@/shared/components/display/text';
import { Section } from '@/shared/components/layout/section';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';

/** Offers to bring back or delete the files that were set aside. Without any, it draws nothing. */
export function StrayRows(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const confirm = useConfirm();
  const bringBack = useBringBack();
  const { data: strays, refetch } = useQuery({
    queryKey: ['strays'],
    queryFn: () => listStrays(app),
  });

  const bringingBack = useAction('bring back strays', async () => {
    await bringBack();
    await refetch();
  });

  const deleting = useAction(
    'delete strays',
    async (shown: Strays) => {
      const isConfirmed = await confirm({
        title: t('recovery.deleteTitle'),
        message: t('recovery.deleteMessage', { files: describeStrays(shown, t) }),
        confirmLabel: t('recovery.deleteConfirm'),
      });
      if (isConfirmed) await deleteStrays(app, shown).finally(() => void refetch());
    },
    'recovery.notDeleted',
  );

  if (!strays || Object.values(strays).flat().length === 0) return null;
  return (
    <Section title={t('recovery.straysTitle')}>
      <Text color="textMuted">
        {t('recovery.straysDetail', { files: describeStrays(strays, t) })}
      </Text>
      <Banner message={bringingBack.message ?? deleting.message} />
      <RowGroup>
        {canBringBack(strays) && (
          <ListRow icon="gallery" label={t('recovery.bringBack')} onPress={bringingBack.run} />
        )}
        <ListRow
          icon="delete"
          label={t('recovery.delete')}
          isDestructive
          onPress={() => deleting.run(strays)}
        />
      </RowGroup>
    </Section>
  );
}
