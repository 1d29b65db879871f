import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useProfile } from '@/application/profile/profile';
import type { DraftCounts } from '@/infrastructure/database/tables/drafts';
import { Banner } from '@/shared/components/status/banner';
import type { Day } from '@/shared/core/days';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { HomeSummary } from '../home-summary';
import { BackupNotice } from './backup-notice';
import { ReminderOffer } from './reminder-offer';
import { useBackupNudge } from './use-backup-nudge';
import { WrongDatesNotice } from './wrong-dates-notice';

/** Home shows one notice at a time: the first of these that applies. */
export function HomeNotice({ summary, today }: { summary: HomeSummary; today: Day }): ReactNode {
  const { reminderOn } = useProfile();
  const backupNudge = useBackupNudge(today);

  if (summary.draft.questionCount + summary.draft.wholePageCount > 0)
    return <DraftNotice {...summary.draft} />;
  if (summary.wrongDateCount > 0)
    return <WrongDatesNotice count={summary.wrongDateCount} today={today} />;
  if (backupNudge.isPending) return null;
  if (backupNudge.data) return <BackupNotice {...backupNudge.data} />;
  if (summary.progress.total > 0 && !reminderOn && !summary.hasChosenReminders)
    return <ReminderOffer />;
  return null;
}

function DraftNotice({ questionCount, wholePageCount }: DraftCounts): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      kind="info"
      message={
        questionCount > 0
          ? t('home.draftWaiting', { count: questionCount })
          : t('pages.waiting', { count: wholePageCount })
      }
      action={{ label: t('home.continueDraft'), onPress: () => router.navigate('/draft') }}
    />
  );
}
