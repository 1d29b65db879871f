import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { fixWrongDates } from '@/application/calendar/wrong-dates';
import { useAction } from '@/application/hooks/use-action';
import { useToast } from '@/shared/components/overlays/toast';
import { Banner } from '@/shared/components/status/banner';
import type { Day } from '@/shared/core/days';
import { formatDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';

export function WrongDatesNotice({ count, today }: { count: number; today: Day }): ReactNode {
  const app = useApp();
  const { t, language } = useTranslation();
  const toast = useToast();

  const fix = useAction('fix wrong dates', async () => {
    await fixWrongDates(app);
    toast(t('home.datesFixed'));
  });

  const question = t('home.isDateRight', { day: formatDay(today, 'withYear', language) });
  return (
    <Banner
      kind={fix.message ? 'failure' : 'info'}
      message={fix.message ?? `${t('home.wrongDates', { count })} ${question}`}
      action={{ label: t('home.fixDates'), onPress: fix.run }}
    />
  );
}
