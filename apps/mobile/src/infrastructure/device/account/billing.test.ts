import { createFakeErrorLog } from '@test/fakes/error-log';
import { InjectedFault } from '@test/fakes/faults';
import { createBilling } from './billing';

const PRODUCT = 'ramak_pro';
const errorLog = createFakeErrorLog();

function aPurchase(fields = {}) {
  return { id: '42', state: 'purchased', proof: { store: 'apple', jws: 'signed' }, ...fields };
}

function aNativeModule(replies = {}) {
  const reply = (name) => jest.fn(async () => replies[name] ?? { value: [] });
  return {
    price: reply('price'),
    buy: reply('buy'),
    list: reply('list'),
    restore: reply('restore'),
    finish: jest.fn(async () => undefined),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
}

test.each([
  ['getPrice', 'price'],
  ['buy', 'buy'],
  ['restore', 'restore'],
  ['current', 'list'],
])('%s asks the store about the Pro product', async (method, nativeMethod) => {
  const nativeModule = aNativeModule();

  await createBilling(nativeModule, PRODUCT, errorLog)[method]();

  expect(nativeModule[nativeMethod]).toHaveBeenCalledWith('ramak_pro');
});

test('the price is as the store formatted it', async () => {
  const billing = createBilling(aNativeModule({ price: { value: '4,99 €' } }), PRODUCT, errorLog);

  expect(await billing.getPrice()).toEqual({ outcome: 'priced', price: '4,99 €' });
});

test('a paid purchase comes back with its proof', async () => {
  const billing = createBilling(
    aNativeModule({ buy: { value: [aPurchase()] } }),
    PRODUCT,
    errorLog,
  );

  expect(await billing.buy()).toMatchObject({
    outcome: 'owned',
    purchase: { id: '42', proof: { store: 'apple', jws: 'signed' } },
  });
});

test('a purchase that Play has not been paid for is pending', async () => {
  const nativeModule = aNativeModule({ buy: { value: [aPurchase({ state: 'pending' })] } });

  expect(await createBilling(nativeModule, PRODUCT, errorLog).buy()).toEqual({
    outcome: 'pending',
  });
});

test.each([
  ['pending', 'pending'],
  ['userCancelled', 'cancelled'],
  ['USER_CANCELED', 'cancelled'],
  ['networkError', 'offline'],
  ['NETWORK_ERROR', 'offline'],
  ['SERVICE_UNAVAILABLE', 'offline'],
  ['noProduct', 'unavailable'],
  ['notAvailableInStorefront', 'unavailable'],
  ['productUnavailable', 'unavailable'],
  ['purchaseNotAllowed', 'unavailable'],
  ['BILLING_UNAVAILABLE', 'unavailable'],
  ['ITEM_UNAVAILABLE', 'unavailable'],
  ['FEATURE_NOT_SUPPORTED', 'unavailable'],
  ['SERVICE_DISCONNECTED', 'unavailable'],
  ['unverified', 'failed'],
  ['ERROR', 'failed'],
  ['DEVELOPER_ERROR', 'failed'],
  ['ITEM_NOT_OWNED', 'failed'],
  ['RESPONSE_CODE_99', 'failed'],
])('the store’s %s means %s', async (error, outcome) => {
  const billing = createBilling(aNativeModule({ buy: { error } }), PRODUCT, errorLog);

  expect(await billing.buy()).toEqual({ outcome });
});

test.each([
  ['purchased', 'owned'],
  ['revoked', 'revoked'],
  ['pending', 'pending'],
  ['unspecified', 'none'],
])('a purchase listed as %s counts as %s', async (state, outcome) => {
  const billing = createBilling(
    aNativeModule({ list: { value: [aPurchase({ state })] } }),
    PRODUCT,
    errorLog,
  );

  expect(await billing.current()).toMatchObject({ outcome });
});

test('buying what the store already lists opens no sheet', async () => {
  const nativeModule = aNativeModule({ list: { value: [aPurchase()] } });

  const answer = await createBilling(nativeModule, PRODUCT, errorLog).buy();

  expect(answer.outcome).toBe('owned');
  expect(nativeModule.buy).not.toHaveBeenCalled();
});

test('a refunded product can be bought again', async () => {
  const nativeModule = aNativeModule({
    list: { value: [aPurchase({ state: 'revoked' })] },
    buy: { value: [aPurchase()] },
  });

  expect(await createBilling(nativeModule, PRODUCT, errorLog).buy()).toMatchObject({
    outcome: 'owned',
  });
});

test.each([
  ['owned', [aPurchase()]],
  ['pending', [aPurchase({ state: 'pending' })]],
  ['failed', []],
])('after Play’s ITEM_ALREADY_OWNED, a new listing decides on %s', async (outcome, listing) => {
  const nativeModule = aNativeModule({
    buy: { error: 'ITEM_ALREADY_OWNED' },
    list: { value: listing },
  });
  nativeModule.list.mockResolvedValueOnce({ value: [] });

  expect(await createBilling(nativeModule, PRODUCT, errorLog).buy()).toMatchObject({ outcome });
});

test('a native call that throws is a failure', async () => {
  const nativeModule = aNativeModule();
  nativeModule.buy.mockRejectedValue(
    new InjectedFault('The current activity is no longer available'),
  );

  expect(await createBilling(nativeModule, PRODUCT, errorLog).buy()).toEqual({ outcome: 'failed' });
});

test('without the native module, Pro is unavailable', async () => {
  expect(await createBilling(null, PRODUCT, errorLog).getPrice()).toEqual({
    outcome: 'unavailable',
  });
});

test('without a product id, Pro is unavailable', async () => {
  expect(await createBilling(aNativeModule(), '', errorLog).getPrice()).toEqual({
    outcome: 'unavailable',
  });
});

test('a purchase is finished by its id', async () => {
  const nativeModule = aNativeModule();

  await createBilling(nativeModule, PRODUCT, errorLog).finish(aPurchase());

  expect(nativeModule.finish).toHaveBeenCalledWith('42');
});

test('an acknowledged purchase is not acknowledged again', async () => {
  const nativeModule = aNativeModule();

  await createBilling(nativeModule, PRODUCT, errorLog).finish(aPurchase({ isAcknowledged: true }));

  expect(nativeModule.finish).not.toHaveBeenCalled();
});

test('the store’s event reaches the listener', () => {
  const nativeModule = aNativeModule();
  const listener = jest.fn();

  createBilling(nativeModule, PRODUCT, errorLog).onChange(listener);

  expect(nativeModule.addListener).toHaveBeenCalledWith('onChange', listener);
});

test('a listener can stop listening', () => {
  const nativeModule = aNativeModule();
  const stop = createBilling(nativeModule, PRODUCT, errorLog).onChange(jest.fn());

  stop();

  expect(nativeModule.addListener.mock.results[0].value.remove).toHaveBeenCalled();
});
