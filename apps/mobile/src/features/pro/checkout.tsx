import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { findPendingPayment } from '@/application/account/pending-payment';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import { useForeground } from '@/application/hooks/use-foreground';
import { useProfile } from '@/application/profile/profile';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import type { PriceAnswer } from '@/infrastructure/ports/billing';
import { Button } from '@/shared/components/controls/button';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { useToast } from '@/shared/components/overlays/toast';
import { Banner } from '@/shared/components/status/banner';
import type { StringKey } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { haptics } from '@/shared/theme/haptics';
import { askPrice, obtainPro } from './purchase';

export function Checkout(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const price = useQuery({ queryKey: ['price'], queryFn: () => askPrice(app) });
  const amount = price.data?.outcome === 'priced' ? price.data.price : null;
  const problem = amount !== null || price.isFetching ? null : missingPriceKey(price.data);
  const { data: pending } = useDatabaseQuery(
    'pending payment',
    (sql) => findPendingPayment(sql, app.clock.now()),
    [],
  );
  const [lastChoice, setLastChoice] = useState<'buy' | 'restore'>('buy');
  const purchase = useAction(
    'buy or restore Pro',
    (choice: 'buy' | 'restore') => {
      setLastChoice(choice);
      return obtainPro(app, choice);
    },
    'pro.notSaved',
  );
  const running = purchase.isBusy ? lastChoice : null;
  useLeaveOncePro();

  function tryAgain(): void {
    purchase.clearMessage();
    void price.refetch();
  }

  // The student may have left to turn the internet on.
  useForeground(() => {
    if (problem) tryAgain();
  });

  return (
    <>
      <Banner kind={purchase.messageKind} message={purchase.message} />
      {pending && (
        <Banner
          kind="info"
          message={t('pro.pending')}
          // The App Store never says that a parent declined, so the student must be able to ask again.
          action={
            pending.isListed
              ? undefined
              : { label: t('pro.askAgain'), onPress: () => purchase.run('buy') }
          }
        />
      )}
      {problem && purchase.message === null && <Banner kind="info" message={t(problem)} />}
      {problem && <Button label={t('common.tryAgain')} onPress={tryAgain} />}
      {!problem && !pending && (
        <Button
          label={amount === null ? t('pro.buy') : t('pro.buyFor', { price: amount })}
          isBusy={amount === null || running === 'buy'}
          onPress={() => purchase.run('buy')}
        />
      )}
      <Button
        kind="plain"
        label={t('pro.restore')}
        isBusy={running === 'restore'}
        onPress={() => purchase.run('restore')}
      />
    </>
  );
}

function missingPriceKey(answer: PriceAnswer | undefined): StringKey {
  return answer?.outcome === 'offline' ? 'failure.needsInternet' : 'pro.unavailable';
}

/** Watches the profile, since a parent's approval or a sign-in can unlock Pro without a tap. */
function useLeaveOncePro(): void {
  const { t } = useTranslation();
  const { isPro } = useProfile();
  const isFocused = useIsFocused();
  const leave = useLeave();
  const showToast = useToast();

  const leaveAsPro = useEffectEvent(() => {
    haptics.succeeded();
    showToast(t('pro.unlocked'));
    leave();
  });

  useEffect(() => {
    if (isPro && isFocused) leaveAsPro();
  }, [isPro, isFocused]);
}
