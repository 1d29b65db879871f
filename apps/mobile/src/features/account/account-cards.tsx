import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useProfile } from '@/application/profile/profile';
import { Badge } from '@/shared/components/display/badge';
import { LeadCard } from '@/shared/components/display/card';
import { IconDisc } from '@/shared/components/display/icon';
import { Note, Text } from '@/shared/components/display/text';
import type { AuthProvider } from '@/shared/core/profile';
import { useTranslation } from '@/shared/i18n/use-translation';

export function InvitationCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <LeadCard>
      <IconDisc name="profile" size={48} />
      <Text kind="heading" role="heading">
        {t('account.optional')}
      </Text>
      <Note>{t('account.purpose')}</Note>
    </LeadCard>
  );
}

export function SignedInCard({ provider }: { provider: AuthProvider }): ReactNode {
  const { t } = useTranslation();
  const { displayName, isPro } = useProfile();
  return (
    <LeadCard>
      <View>
        <Text kind="heading" role="heading">
          {displayName ?? t('account.yourAccount')}
        </Text>
        <Text kind="small" color="accent">
          {t(provider === 'google' ? 'account.withGoogle' : 'account.withApple')}
        </Text>
      </View>
      {isPro && <Badge kind="pro" />}
      <Note>{t('account.purpose')}</Note>
    </LeadCard>
  );
}
