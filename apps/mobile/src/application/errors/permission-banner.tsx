import type { ReactNode } from 'react';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useApp } from '../app';

/** Explains a refused permission, with a button that opens the system's settings. */
export function PermissionBanner({ message }: { message: string }): ReactNode {
  const { system } = useApp();
  const { t } = useTranslation();
  return (
    <Banner
      kind="info"
      message={message}
      action={{ label: t('common.openSettings'), onPress: () => void system.openSettings() }}
    />
  );
}
