import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AccountNewsBanner } from '@/application/account/account-news-banner';
import { deleteAccount } from '@/application/account/delete-account';
import { movePurchase } from '@/application/account/move-purchase';
import { endSession } from '@/application/account/session';
import { useApp } from '@/application/app';
import type { Notice } from '@/application/errors/notice';
import { useAction } from '@/application/hooks/use-action';
import { useProfile } from '@/application/profile/profile';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { readAccountStatus } from '@/infrastructure/database/tables/account-status';
import { LinkRow, ListRow, RowGroup } from '@/shared/components/controls/list-row';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import { InvitationCard, SignedInCard } from './account-cards';
import { signIn } from './sign-in';
import { SignInButtons } from './sign-in-buttons';

export function AccountScreen(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const { authProvider } = useProfile();
  const status = useDatabaseQuery('account status', readAccountStatus, []);
  const confirm = useConfirm();

  const [isDeleting, setIsDeleting] = useState(false);
  // One action for all the requests, so that none starts while another is under way.
  const request = useAction('account request', (send: () => Promise<Notice | null>) => send());

  async function signOut(): Promise<null> {
    await endSession(app);
    return null;
  }

  async function askToMove(): Promise<Notice | null> {
    const isConfirmed = await confirm({
      title: t('account.moveTitle'),
      message: t('account.moveWarning'),
      confirmLabel: t('account.confirmMove'),
    });
    return isConfirmed ? movePurchase(app) : null;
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
          {!isDeleting && <AccountNewsBanner />}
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
        {status.data?.isLinkedElsewhere && (
          <Banner
            kind="info"
            message={t('account.linkedElsewhere')}
            action={{ label: t('account.move'), onPress: () => request.run(askToMove) }}
          />
        )}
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
