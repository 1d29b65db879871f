import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { LinkRow, RowGroup } from '@/shared/components/controls/list-row';
import { LeadCard } from '@/shared/components/display/card';
import { Text } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { Section } from '@/shared/components/layout/section';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import { usePrivacyPolicy } from './use-privacy-policy';

const TOPICS = ['tracking', 'signingIn', 'buying', 'leaving'] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { serverUrl } = useApp();
  const openPolicy = usePrivacyPolicy();

  return (
    <Screen topBar={<TopBar exit="close" title={t('account.privacy')} />}>
      <Column>
        <LeadCard>
          <Text kind="heading" role="heading">
            {t('account.archiveTitle')}
          </Text>
          <Text color="textMuted">{t('account.archiveFacts')}</Text>
        </LeadCard>
        {TOPICS.map((topic) => (
          <Section key={topic} title={t(`account.${topic}Title`)}>
            <Text>{t(`account.${topic}Facts`)}</Text>
          </Section>
        ))}
        {serverUrl !== null && (
          <RowGroup>
            <LinkRow
              icon="privacy"
              label={t('about.privacyPolicy')}
              detail={t('about.opensInBrowser')}
              onPress={openPolicy.run}
            />
          </RowGroup>
        )}
        <Banner message={openPolicy.message} />
      </Column>
    </Screen>
  );
}
