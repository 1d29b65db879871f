import { obtainPro } from '@/features/pro/purchase';
import { InjectedFault } from '@test/fakes/faults';
import { aProApp, isPro, onAnotherPhone, reinstall, signedIn } from '@test/support/accounts';
import { anApp, relaunch } from '@test/support/launch';
import { refreshEntitlement } from './entitlement';
import { endSession } from './session';

async function isAccountPro(app) {
  const { reply } = await app.authApi.signInWithGoogle({ idToken: 'any' });
  return reply.isPro;
}

describe('the store', () => {
  test('a paid purchase gives Pro before the server has answered', async () => {
    const app = await signedIn(await anApp());
    await app.billing.buy();
    const serverIsAsked = new Promise((resolve) => {
      app.authApi.linkPurchase = () => new Promise(resolve);
    });

    void refreshEntitlement(app);
    await serverIsAsked;

    expect(isPro(app)).toBe(true);
  });

  test('a purchase is finished only once Pro is saved', async () => {
    const app = await anApp();
    const finish = jest.spyOn(app.billing, 'finish').mockImplementation(async () => isPro(app));

    await obtainPro(app, 'buy');

    expect(await finish.mock.results[0].value).toBe(true);
  });

  test('a purchase that could not be saved is left unfinished', async () => {
    const app = await anApp();
    const finish = jest.spyOn(app.billing, 'finish');
    app.faults.failWrite(1);

    await expect(obtainPro(app, 'buy')).rejects.toThrow();

    expect(finish).not.toHaveBeenCalled();
  });

  test('a failed acknowledgement leaves Pro in place', async () => {
    const app = await anApp();
    jest.spyOn(app.billing, 'finish').mockRejectedValue(new InjectedFault('NETWORK_ERROR'));

    await obtainPro(app, 'buy');

    expect(isPro(app)).toBe(true);
  });

  test('the next refresh retries a failed acknowledgement', async () => {
    const app = await anApp();
    const finish = jest
      .spyOn(app.billing, 'finish')
      .mockRejectedValueOnce(new InjectedFault('ERROR'));
    await obtainPro(app, 'buy');

    await refreshEntitlement(app);

    expect(finish).toHaveBeenCalledTimes(2);
  });

  test('the purchase that Buy returned counts before the store lists it', async () => {
    const app = await anApp();
    jest.spyOn(app.billing, 'current').mockResolvedValue({ outcome: 'none' });

    await obtainPro(app, 'buy');

    expect(isPro(app)).toBe(true);
  });

  test('a pending payment gives no Pro', async () => {
    const app = await anApp();

    await refreshEntitlement(app, { outcome: 'pending' });

    expect(isPro(app)).toBe(false);
  });

  test.each(['pending', 'cancelled', 'offline', 'unavailable', 'failed'])(
    'an answer of %s takes no Pro away',
    async (outcome) => {
      const app = await aProApp();

      await refreshEntitlement(app, { outcome });

      expect(isPro(app)).toBe(true);
    },
  );

  test('an empty list at an offline launch takes no Pro away', async () => {
    const app = await relaunch(await aProApp());
    app.network.online = false;

    await refreshEntitlement(app, { outcome: 'none' });

    expect(isPro(app)).toBe(true);
  });

  test('an empty list while online ends Pro from the store', async () => {
    const app = await aProApp();

    await refreshEntitlement(app, { outcome: 'none' });

    expect(isPro(app)).toBe(false);
  });

  test('a refund ends Pro', async () => {
    const app = await aProApp();
    await app.billing.refund();

    await refreshEntitlement(app);

    expect(isPro(app)).toBe(false);
  });

  test('a slow empty list does not undo a purchase made meanwhile', async () => {
    const app = await anApp();
    const storeIsAsked = new Promise((resolve) => {
      app.billing.current = () => new Promise(resolve);
    });
    const slowRefresh = refreshEntitlement(app);
    const answer = await storeIsAsked;
    const purchase = obtainPro(app, 'buy');
    await new Promise(setImmediate);

    answer({ outcome: 'none' });
    await Promise.all([slowRefresh, purchase]);

    expect(isPro(app)).toBe(true);
  });
});

describe('the account', () => {
  test('a purchase made while signed in is linked at once', async () => {
    const app = await signedIn(await anApp());

    await obtainPro(app, 'buy');
    await new Promise(setImmediate);

    expect(await isAccountPro(app)).toBe(true);
  });

  test('a Pro account gives Pro where the store lists nothing', async () => {
    const first = await signedIn(await aProApp());

    const second = await signedIn(await onAnotherPhone(first));

    expect(isPro(second)).toBe(true);
  });

  test('an unreachable server takes no Pro away', async () => {
    const app = await signedIn(await onAnotherPhone(await signedIn(await aProApp())));
    app.authApi.failWith({ outcome: 'offline' });

    await refreshEntitlement(app);

    expect(isPro(app)).toBe(true);
  });

  test('a purchase linked to another account still gives this phone Pro', async () => {
    const app = await aProApp();
    const { reply } = await app.authApi.signInWithApple({ idToken: 'any' });
    await app.authApi.linkPurchase(reply.token, (await app.billing.current()).purchase.proof);

    await signedIn(app);

    expect({ phone: isPro(app), account: await isAccountPro(app) }).toEqual({
      phone: true,
      account: false,
    });
  });

  test.each(['linked_elsewhere', 'invalid_proof'])(
    'after %s, the account itself is asked',
    async (code) => {
      const app = await signedIn(await aProApp());
      jest.spyOn(app.authApi, 'linkPurchase').mockResolvedValue({ outcome: 'refused', code });
      const readAccount = jest.spyOn(app.authApi, 'readAccount');

      await refreshEntitlement(app);

      expect(readAccount).toHaveBeenCalledTimes(1);
    },
  );

  test('an empty list leaves the link in place', async () => {
    const app = await signedIn(await aProApp());

    await refreshEntitlement(app, { outcome: 'none' });

    expect(isPro(app)).toBe(true);
  });

  test('a refund reaches the account’s other phones', async () => {
    const first = await signedIn(await aProApp());
    const second = await signedIn(await onAnotherPhone(first));
    await first.billing.refund();
    await refreshEntitlement(first);

    await refreshEntitlement(second);

    expect(isPro(second)).toBe(false);
  });

  test('a refund that the server missed is released later', async () => {
    const app = await signedIn(await aProApp());
    app.authApi.failWith({ outcome: 'offline' });
    await app.billing.refund();
    await refreshEntitlement(app);
    app.authApi.failWith(null);

    await refreshEntitlement(app, { outcome: 'none' });

    expect(await isAccountPro(app)).toBe(false);
  });

  test('a slow release does not undo a purchase made meanwhile', async () => {
    const app = await signedIn(await aProApp());
    await app.billing.refund();
    app.authApi.linkPurchase = async () => ({ outcome: 'offline' });
    app.authApi.releasePurchase = async () => {
      await obtainPro(app, 'buy');
      return { outcome: 'ok', reply: { isPro: false } };
    };

    await refreshEntitlement(app);

    expect(isPro(app)).toBe(true);
  });

  test('a slow reply cannot bring Pro back once the student has signed out', async () => {
    const app = await signedIn(await anApp());
    app.authApi.readAccount = async () => {
      await endSession(app);
      return { outcome: 'ok', reply: { isPro: true } };
    };

    await refreshEntitlement(app);

    expect(isPro(app)).toBe(false);
  });

  test('signed out, the server is asked nothing', async () => {
    const app = await reinstall(await signedIn(await aProApp()));
    const anyCall = jest.fn();
    for (const name of Object.keys(app.authApi)) app.authApi[name] = anyCall;

    await refreshEntitlement(app);

    expect(anyCall).not.toHaveBeenCalled();
  });
});
