import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Notice } from '@/application/account/notice';
import { endSession } from '@/application/account/session';
import { useRequests } from '@/application/account/use-requests';
import { useApp } from '@/application/app-context';
import { useProfile } from '@/application/profile/profile';
import { LinkRow, ListRow, RowGroup } from '@/shared/components/controls/list-row';
import { ConfirmDialog, useConfirmation } from '@/shared/components/dialogs/confirm-dialog';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useToast } from '@/shared/components/overlays/toast';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import { InvitationCard, SignedInCard } from './account-cards';
import { deleteAccount } from './delete-account';
import { signIn } from './sign-in';
import { SignInButtons } from './sign-in-buttons';

export function AccountScreen(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const { authProvider } = useProfile();
  const { run, running, banner } = useRequests<'signIn' | 'signOut' | 'delete'>();
  const confirmation = useConfirmation();
  const showToast = useToast();

  async function signOut(): Promise<Notice | null> {
    await endSession(app);
    showToast(t('account.signedOut'));
    return null;
  }

  async function askToDelete(): Promise<void> {
    const isConfirmed = await confirmation.ask({
      title: t('account.deleteTitle'),
      message: t('account.deleteWarning'),
      confirmLabel: t('account.delete'),
    });
    if (isConfirmed) run('delete', () => deleteAccount(app));
  }

  return (
    <Screen
      topBar={<TopBar exit="close" title={t('account.title')} />}
      actions={
        <>
          <Banner {...banner} />
          {authProvider === null && (
            <SignInButtons
              isBusy={running === 'signIn'}
              onPress={(provider) => run('signIn', () => signIn(app, provider))}
            />
          )}
        </>
      }
    >
      <Column>
        {authProvider ? <SignedInCard provider={authProvider} /> : <InvitationCard />}
        <RowGroup>
          <LinkRow
            icon="privacy"
            label={t('account.privacy')}
            detail={t('account.staysHere')}
            onPress={() => router.navigate('/privacy')}
          />
        </RowGroup>
        {authProvider && (
          <RowGroup>
            <ListRow
              icon="signOut"
              label={t('account.signOut')}
              disabled={running !== null}
              onPress={() => run('signOut', signOut)}
            />
            <ListRow
              icon="delete"
              label={t(running === 'delete' ? 'account.deleting' : 'account.delete')}
              isDestructive
              disabled={running !== null}
              onPress={() => void askToDelete()}
            />
          </RowGroup>
        )}
      </Column>
      <ConfirmDialog confirmation={confirmation} />
    </Screen>
  );
}
