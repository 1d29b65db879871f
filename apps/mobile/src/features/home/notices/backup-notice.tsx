import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { putOffBackup, type BackupNudge } from '@/application/backup/backup-nudge';
import { useAction } from '@/application/hooks/use-action';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import { QuietNotice } from './quiet-notice';

export function BackupNotice({ count, mayHaveCopy }: BackupNudge): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const putOff = useAction('put off backup', () => putOffBackup(app));

  return (
    <>
      <QuietNotice
        icon="upload"
        message={t(mayHaveCopy ? 'home.maybeNoBackup' : 'home.noBackup', { count })}
        accept={{ label: t('home.backUp'), onPress: () => router.navigate('/backup/export') }}
        decline={{ label: t('home.later'), onPress: putOff.run }}
      />
      <Banner message={putOff.message} />
    </>
  );
}
