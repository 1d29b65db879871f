import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AccountNewsBanner } from '@/application/account/account-news-banner';
import { useProfile } from '@/application/profile/profile';
import { Button } from '@/shared/components/controls/button';
import { LinkRow, RowGroup } from '@/shared/components/controls/list-row';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { useTranslation } from '@/shared/i18n/use-translation';
import { Checkout } from './checkout';
import { ProCard } from './pro-card';

export function ProScreen(): ReactNode {
  const { t } = useTranslation();
  const { isPro, authUid } = useProfile();
  const leave = useLeave();
  // The checkout stays mounted after a purchase, because it is what closes this screen.
  const [wasProOnOpen] = useState(isPro);
  const isOwned = wasProOnOpen && isPro;

  return (
    <Screen
      topBar={<TopBar title={t('pro.title')} exit="close" />}
      actions={isOwned ? <Button label={t('common.done')} onPress={leave} /> : <Checkout />}
    >
      <Column>
        <AccountNewsBanner />
        <ProCard isOwned={isOwned} />
        {authUid === null && (
          <RowGroup>
            <LinkRow
              icon="profile"
              label={t('account.signIn')}
              detail={t(isOwned ? 'pro.signInToKeep' : 'pro.signInToRestore')}
              onPress={() => router.navigate('/account')}
            />
          </RowGroup>
        )}
      </Column>
    </Screen>
  );
}
