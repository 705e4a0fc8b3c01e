import { createAppStoreBilling } from './appStoreBilling';
import { createBillingServices } from '../../../test/billingFactories';
import { createFailure } from '../../../test/fakeServer';

function createBilling() {
  const appStore = {
    getProducts: jest.fn(async () => [{ id: 'builder.monthly', displayPrice: '£4.99' }]),
    purchaseProduct: jest.fn(async () => ({
      status: 'purchased',
      transaction: { jws: 'signed', expiresAtMs: 2000 },
    })),
    getCurrentEntitlements: jest.fn(async () => []),
    finishTransactions: jest.fn(async () => {}),
    syncTransactions: jest.fn(async () => true),
    addListener: jest.fn(),
  };
  const { api, server } = createBillingServices();
  return { ...createAppStoreBilling(appStore, api), appStore, server };
}

test('prices only the plans whose products the App Store returns', async () => {
  const { billing } = createBilling();

  expect(await billing.getPlans()).toEqual([
    { id: 'free', price: null },
    { id: 'builder', price: '£4.99' },
    { id: 'master', price: null },
  ]);
});

test("purchases the plan's product with the account id as appAccountToken", async () => {
  const { billing, appStore } = createBilling();

  const result = await billing.purchase('master');

  expect(appStore.purchaseProduct).toHaveBeenCalledWith('master.monthly', 'user-1');
  expect(result).toMatchObject({ status: 'purchased', entitlement: { receipt: 'signed' } });
});

test('leaves a purchase unfinished until finishTransaction is called', async () => {
  const { billing, appStore } = createBilling();
  const { entitlement } = await billing.purchase('builder');
  expect(appStore.finishTransactions).not.toHaveBeenCalledWith(2000);

  await entitlement.finishTransaction();

  expect(appStore.finishTransactions).toHaveBeenLastCalledWith(2000);
});

test('starts no payment while the server fails', async () => {
  const { billing, appStore, server } = createBilling();
  server.stubRoute('GET /me', createFailure(500, 'internal_error'));

  await expect(billing.purchase('builder')).rejects.toThrow('internal_error');

  expect(appStore.purchaseProduct).not.toHaveBeenCalled();
});

test('returns the entitlement that expires last', async () => {
  const { billing, appStore } = createBilling();
  appStore.getCurrentEntitlements.mockResolvedValue([
    { jws: 'superseded', expiresAtMs: 1000 },
    { jws: 'upgrade', expiresAtMs: 2000 },
  ]);

  expect(await billing.currentEntitlement()).toMatchObject({ receipt: 'upgrade' });
});

test('reports a restore as cancelled when the credentials prompt is dismissed', async () => {
  const { billing, appStore } = createBilling();
  appStore.syncTransactions.mockResolvedValue(false);

  expect(await billing.restore()).toBe('cancelled');
});
