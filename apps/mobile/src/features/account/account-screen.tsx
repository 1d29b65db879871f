import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { endSession } from '@/application/account/session';
import { useApp } from '@/application/app';
import type { Notice } from '@/application/errors/notice';
import { useAction } from '@/application/hooks/use-action';
import { useProfile } from '@/application/profile/profile';
import { LinkRow, ListRow, RowGroup } from '@/shared/components/controls/list-row';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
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

  const confirm = useConfirm();
  const showToast = useToast();

  const [isDeleting, setIsDeleting] = useState(false);
  // One action for all three requests, so that none starts while another is under way.
  const request = useAction('account request', (send: () => Promise<Notice | null>) => send());

  async function signOut(): Promise<null> {
    await endSession(app);
    showToast(t('account.signedOut'));
    return null;
  }

  async function askToDelete(): Promise<Notice | null> {
    const isConfirmed = await confirm({
      title: t('account.deleteTitle'),
      message: t('account.deleteWarning'),
      confirmLabel: t('account.delete'),
    });
    if (!isConfirmed) return null;
    setIsDeleting(true);
    return deleteAccount(app).finally(() => setIsDeleting(false));
  }

  return (
    <Screen
      topBar={<TopBar exit="close" title={t('account.title')} />}
      actions={
        <>
          <Banner kind={request.messageKind} message={request.message} />
          {authProvider === null && (
            <SignInButtons
              isBusy={request.isBusy}
              onPress={(provider) => request.run(() => signIn(app, provider))}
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
              disabled={request.isBusy}
              onPress={() => request.run(signOut)}
            />
            <ListRow
              icon="delete"
              label={t(isDeleting ? 'account.deleting' : 'account.delete')}
              isDestructive
              disabled={request.isBusy}
              onPress={() => request.run(askToDelete)}
            />
          </RowGroup>
        )}
      </Column>
    </Screen>
  );
}
