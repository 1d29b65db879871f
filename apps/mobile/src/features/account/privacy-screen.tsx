import type { ReactNode } from 'react';
import { LeadCard } from '@/shared/components/card';
import { Column, Screen } from '@/shared/components/screen';
import { Section } from '@/shared/components/section';
import { Text } from '@/shared/components/text';
import { TopBar } from '@/shared/components/top-bar';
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
