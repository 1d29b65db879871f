import type { ReactNode } from 'react';
import { LeadCard } from '@/shared/components/display/card';
import { Text } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { Section } from '@/shared/components/layout/section';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useTranslation } from '@/shared/i18n/use-translation';

const TOPICS = ['tracking', 'signingIn', 'buying', 'leaving'] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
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
      </Column>
    </Screen>
  );
}
