import type { ReactNode } from 'react';
import { COUNTED } from '@/application/backup/dialogs/wording';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { countWholeArchive } from '@/infrastructure/database/archive/whole-archive';
import { LeadCard } from '@/shared/components/display/card';
import { Figures } from '@/shared/components/display/figures';
import { Text } from '@/shared/components/display/text';
import { Loaded } from '@/shared/components/status/loaded';
import { useTranslation } from '@/shared/i18n/use-translation';

/** What the phone holds now, over a note on what the screen will do with it. */
export function ArchiveCard({ note }: { note: string }): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery('archive counts', countWholeArchive, []);

  return (
    <Loaded query={query} skeleton={[170]}>
      {(counts) => (
        <LeadCard>
          <Text kind="overline" color="textHint" role="heading">
            {t('backup.onThisPhone')}
          </Text>
          <Figures
            figures={COUNTED.map((kind) => ({ label: t(`backup.${kind}`), value: counts[kind] }))}
          />
          <Text kind="small" color="textMuted">
            {note}
          </Text>
        </LeadCard>
      )}
    </Loaded>
  );
}
