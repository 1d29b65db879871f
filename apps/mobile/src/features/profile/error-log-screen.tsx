import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import { Button } from '@/shared/components/controls/button';
import { Card, LeadCard } from '@/shared/components/display/card';
import { Note, Text } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { Section } from '@/shared/components/layout/section';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { Banner } from '@/shared/components/status/banner';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { Loaded } from '@/shared/components/status/loaded';
import { useTranslation } from '@/shared/i18n/use-translation';

export function ErrorLogScreen(): ReactNode {
  const { errorLog, sharing, system } = useApp();
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['error log'], queryFn: errorLog.read });
  const hasEntries = Boolean(query.data?.length);

  const share = useAction(
    'share error log',
    // Stack frames can be read only with the source map of the version that wrote them.
    () =>
      sharing.share({
        uri: errorLog.fileUri(),
        name: `ramak-${system.appVersion}-errors.txt`,
        mimeType: 'text/plain',
      }),
    'failure.notShared',
  );
  const clear = useAction('clear error log', async () => {
    await errorLog.clear();
    await query.refetch();
  });

  return (
    <Screen
      topBar={
        <TopBar
          title={t('errorLog.title')}
          action={
            hasEntries && <Button kind="plain" label={t('errorLog.clear')} onPress={clear.run} />
          }
        />
      }
      actions={
        hasEntries && <Button icon="share" label={t('errorLog.share')} onPress={share.run} />
      }
    >
      <Column>
        <Banner message={share.message ?? clear.message} />
        <Loaded query={query} skeleton={[140, 168]}>
          {(entries) =>
            hasEntries ? (
              <Entries entries={entries} />
            ) : (
              <EmptyMessage
                icon="tick"
                title={t('errorLog.emptyTitle')}
                message={t('errorLog.empty')}
              />
            )
          }
        </Loaded>
      </Column>
    </Screen>
  );
}

function Entries({ entries }: { entries: string[] }): ReactNode {
  const { t } = useTranslation();
  const headings = entries.toReversed().flatMap((entry) => entry.split('\n', 1));

  return (
    <>
      <LeadCard>
        <Text kind="heading" role="heading">
          {t('errorLog.count', { count: entries.length })}
        </Text>
        <Note>{t('errorLog.privacy')}</Note>
      </LeadCard>
      <Section title={t('errorLog.latest')}>
        <Card>
          {headings.map((heading, index) => (
            <Text key={index} kind="count" color="textMuted">
              {heading}
            </Text>
          ))}
        </Card>
      </Section>
    </>
  );
}
