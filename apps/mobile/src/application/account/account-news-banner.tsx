import type { ReactNode } from 'react';
import { readAccountStatus } from '@/infrastructure/database/tables/account-status';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useApp } from '../app';
import { useAction } from '../hooks/use-action';
import { useDatabaseQuery } from '../queries/use-database-query';
import { setAccountNews } from './session';

/** Says why the student was signed out, or how a deletion ended. */
export function AccountNewsBanner(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const news = useDatabaseQuery('account status', readAccountStatus, []).data?.news;
  const dismiss = useAction('dismiss account news', () => setAccountNews(app, null));

  if (!news) return null;
  const isFinal = news !== 'deletionUnknown';
  return (
    <>
      <Banner
        kind="info"
        message={t(`account.${news}`)}
        action={isFinal ? { label: t('account.dismiss'), onPress: dismiss.run } : undefined}
      />
      <Banner message={dismiss.message} />
    </>
  );
}
