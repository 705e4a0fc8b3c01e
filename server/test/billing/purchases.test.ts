import { describe, expect, it } from 'vitest';

import { createFakeReceiptVerifier } from '../../dev/fakeReceiptVerifier.js';
import { createAppStoreVerifier } from '../../src/billing/appStore/appStoreVerifier.js';
import {
  createRootCertificate,
  createSigner,
  createTransactionPayload,
} from '../support/appStoreFactories.js';
import { createUser } from '../support/factories.js';
import { sendReceipt, setUpAppStoreServer } from './appStoreServer.js';

const root = await createRootCertificate();
const otherRoot = await createRootCertificate();
const signPayload = await createSigner(root);
const server = setUpAppStoreServer(root);
const FAKE_RECEIPT = `fake:master:subscription-1:${Date.parse('2027-01-10')}`;

describe('GET /plans', () => {
  it('lists the three plans with their limits', async () => {
    const response = await server.sendRequest(await createUser(server), 'GET', '/plans');

    expect(response.json().items).toMatchObject([
      { id: 'free', modelLimit: 3, maxPhotoCount: 2, hasAr: false },
      { id: 'builder', modelLimit: 8, maxPhotoCount: 3, hasAr: true },
      { id: 'master', modelLimit: 15, maxPhotoCount: 4, hasPriority: true },
    ]);
  });
});

describe('POST /billing/purchases', () => {
  it('sets the plan and its expiry from a signed transaction', async () => {
    const user = await createUser(server);

    const response = await sendReceipt(
      server,
      user,
      await signPayload(createTransactionPayload(user))
    );

    expect(response.json()).toMatchObject({
      plan: { id: 'builder' },
      planExpiresAt: '2027-02-01T00:00:00.000Z',
      quota: { limit: 8, remaining: 8 },
    });
  });

  it('accepts an appAccountToken in upper case', async () => {
    const user = await createUser(server);
    const payload = createTransactionPayload(user, { appAccountToken: user.id.toUpperCase() });

    const response = await sendReceipt(server, user, await signPayload(payload));

    expect(response.json().plan.id).toBe('builder');
  });

  it.each([
    ['expired', { expiresDate: Date.parse('2027-01-14') }],
    ['refunded', { revocationDate: Date.parse('2027-01-10') }],
    ['replaced by an upgrade', { isUpgraded: true }],
  ])('keeps the free plan when the transaction is %s', async (_name, overrides) => {
    const user = await createUser(server);

    const response = await sendReceipt(
      server,
      user,
      await signPayload(createTransactionPayload(user, overrides))
    );

    expect(response.json()).toMatchObject({ plan: { id: 'free' }, planExpiresAt: null });
  });

  it("returns purchase_in_use for another account's transaction", async () => {
    const receipt = await signPayload(createTransactionPayload(await createUser(server)));

    const response = await sendReceipt(server, await createUser(server), receipt);

    expect(response.json().code).toBe('purchase_in_use');
  });

  it.each([
    ['bundleId', 'com.example.other'],
    ['environment', 'Sandbox'],
    ['productId', 'com.brickorbit.app.unknown'],
    ['appAccountToken', undefined],
    ['expiresDate', undefined],
    ['signedDate', Date.parse('2028-06-01')],
  ])('returns receipt_invalid when %s is %s', async (field, value) => {
    const user = await createUser(server);

    const response = await sendReceipt(
      server,
      user,
      await signPayload(createTransactionPayload(user, { [field]: value }))
    );

    expect(response.json()).toEqual({
      code: 'receipt_invalid',
      message: expect.stringContaining(field),
    });
  });

  it.each([
    ['has another root with the same name', otherRoot, {}, 'configured root'],
    [
      'has a leaf that its intermediate did not sign',
      root,
      { leaf: { issuer: otherRoot } },
      'configured root',
    ],
    [
      'has an intermediate that is not a CA',
      root,
      { intermediate: { isCa: false } },
      'configured root',
    ],
    ["lacks the intermediate's marker", root, { intermediate: { markerId: undefined } }, 'marker'],
    [
      'has a developer certificate as its leaf',
      root,
      { leaf: { markerId: '1.2.840.113635.100.6.1.2' } },
      'marker',
    ],
  ])(
    'returns receipt_invalid when the chain %s',
    async (_name, chainRoot, options, expectedReason) => {
      const user = await createUser(server);
      const signWithChain = await createSigner(chainRoot, options);

      const response = await sendReceipt(
        server,
        user,
        await signWithChain(createTransactionPayload(user))
      );

      expect(response.json()).toEqual({
        code: 'receipt_invalid',
        message: expect.stringContaining(expectedReason),
      });
    }
  );

  it('returns receipt_invalid when the payload was changed after signing', async () => {
    const user = await createUser(server);
    const [header, , signature] = (await signPayload(createTransactionPayload(user))).split('.');
    const [, changedPayload] = (
      await signPayload(createTransactionPayload(user, { expiresDate: Date.parse('2030-01-01') }))
    ).split('.');

    const response = await sendReceipt(server, user, `${header}.${changedPayload}.${signature}`);

    expect(response.json().code).toBe('receipt_invalid');
  });

  it("rejects the fake billing service's receipt in production", async () => {
    const response = await sendReceipt(server, await createUser(server), FAKE_RECEIPT);

    expect(response.json().code).toBe('receipt_invalid');
  });

  it('rejects every transaction when no root certificate is configured', async () => {
    server.context.receiptVerifier = createAppStoreVerifier({
      ...server.context.config,
      APP_STORE_ROOT_CERTIFICATE_PATH: undefined,
    });
    const user = await createUser(server);

    const response = await sendReceipt(
      server,
      user,
      await signPayload(createTransactionPayload(user))
    );

    expect(response.json().code).toBe('receipt_invalid');
  });

  it('accepts a fake receipt for one account only with the dev verifier', async () => {
    server.context.receiptVerifier = createFakeReceiptVerifier();

    const firstResponse = await sendReceipt(server, await createUser(server), FAKE_RECEIPT);
    const secondResponse = await sendReceipt(server, await createUser(server), FAKE_RECEIPT);

    expect(firstResponse.json().plan.id).toBe('master');
    expect(secondResponse.json().code).toBe('purchase_in_use');
  });
});
