import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { users } from '../../src/shared/database/tables/users.js';
import {
  createRootCertificate,
  createSigner,
  createTransactionPayload,
} from '../support/appStoreFactories.js';
import { createUser } from '../support/factories.js';
import { fetchJson } from '../support/responses.js';
import { sendReceipt, setUpAppStoreServer } from './appStoreServer.js';

const root = await createRootCertificate();
const signPayload = await createSigner(root);
const server = setUpAppStoreServer(root);

function createPeriod(transactionId, planId, startDate, endDate) {
  return {
    transactionId,
    productId: `com.brickorbit.app.${planId}.monthly`,
    purchaseDate: Date.parse(startDate),
    expiresDate: Date.parse(endDate),
    signedDate: Date.parse(startDate),
  };
}

const PURCHASE = createPeriod('1001', 'builder', '2027-01-01', '2027-02-01');
const UPGRADE = createPeriod('1002', 'master', '2027-01-10', '2027-02-10');
const RENEWAL = createPeriod('1003', 'builder', '2027-02-10', '2027-03-10');
const REFUND = {
  ...PURCHASE,
  revocationDate: Date.parse('2027-01-12'),
  signedDate: Date.parse('2027-01-12'),
};
const GRACE_PERIOD = { gracePeriodExpiresDate: Date.parse('2027-02-17') };

function postNotification(signedPayload) {
  return server.sendRequest(null, 'POST', '/billing/app-store/notifications', { signedPayload });
}

async function sendNotification(user, transaction, renewalInfo = {}) {
  const { signedDate } = transaction;
  const data = {
    signedTransactionInfo: await signPayload(createTransactionPayload(user, transaction)),
    signedRenewalInfo: await signPayload({ signedDate, ...renewalInfo }),
  };
  return postNotification(await signPayload({ signedDate, data }));
}

async function submitTransaction(user, transaction) {
  return sendReceipt(server, user, await signPayload(createTransactionPayload(user, transaction)));
}

function fetchAccount(user) {
  return fetchJson(server, user, '/me');
}

describe('App Store notifications', () => {
  it('extends the plan on renewal', async () => {
    const user = await createUser(server);
    await submitTransaction(user, PURCHASE);

    await sendNotification(user, RENEWAL);

    expect((await fetchAccount(user)).planExpiresAt).toBe('2027-03-10T00:00:00.000Z');
  });

  it('applies an upgrade at once, with the Master badge', async () => {
    const user = await createUser(server);
    await submitTransaction(user, PURCHASE);

    await sendNotification(user, UPGRADE);

    expect(await fetchAccount(user)).toMatchObject({
      plan: { id: 'master' },
      profile: { badge: 'master' },
    });
  });

  it('applies a downgrade when the subscription renews as the lower product', async () => {
    const user = await createUser(server);
    await submitTransaction(user, UPGRADE);
    server.currentTime = new Date('2027-02-10');

    await sendNotification(user, RENEWAL);

    expect((await fetchAccount(user)).plan.id).toBe('builder');
  });

  it('ends the plan at its expiry without waiting for a notification', async () => {
    const user = await createUser(server);
    await submitTransaction(user, UPGRADE);

    server.currentTime = new Date('2027-02-10');

    expect(await fetchAccount(user)).toMatchObject({
      plan: { id: 'free' },
      planExpiresAt: null,
      profile: { badge: 'none' },
    });
  });

  it('keeps a renewed plan when the expiry of an earlier period arrives late', async () => {
    const user = await createUser(server);
    server.currentTime = new Date('2027-02-11');
    await submitTransaction(user, RENEWAL);

    await sendNotification(user, { ...PURCHASE, signedDate: Date.parse('2027-02-11') });

    expect((await fetchAccount(user)).plan.id).toBe('builder');
  });

  it('ends the plan on a refund', async () => {
    const user = await createUser(server);
    await submitTransaction(user, PURCHASE);

    await sendNotification(user, REFUND);

    expect((await fetchAccount(user)).plan.id).toBe('free');
  });

  it('keeps a refund when the receipt from before it is replayed', async () => {
    const user = await createUser(server);
    await sendNotification(user, REFUND);

    const response = await submitTransaction(user, PURCHASE);

    expect(response.json().plan.id).toBe('free');
  });

  it('restores the plan when a refund is reversed', async () => {
    const user = await createUser(server);
    await sendNotification(user, REFUND);

    await sendNotification(user, { ...PURCHASE, signedDate: Date.parse('2027-01-14') });

    expect((await fetchAccount(user)).plan.id).toBe('builder');
  });

  it('keeps the plan until the grace period ends, even after a newer receipt', async () => {
    const user = await createUser(server);
    server.currentTime = new Date('2027-02-03');
    await sendNotification(
      user,
      { ...PURCHASE, signedDate: Date.parse('2027-02-01') },
      GRACE_PERIOD
    );

    const response = await submitTransaction(user, {
      ...PURCHASE,
      signedDate: Date.parse('2027-02-03'),
    });

    expect(response.json()).toMatchObject({
      plan: { id: 'builder' },
      planExpiresAt: '2027-02-17T00:00:00.000Z',
    });
  });

  it('leaves a subscription with one account when a second account upgrades it', async () => {
    const firstUser = await createUser(server);
    const secondUser = await createUser(server);
    await submitTransaction(firstUser, PURCHASE);

    await sendNotification(secondUser, UPGRADE);

    expect((await fetchAccount(firstUser)).plan.id).toBe('free');
    expect((await fetchAccount(secondUser)).plan.id).toBe('master');
  });

  it('reaches the same plan for any order and repetition of notifications', async () => {
    const notifications = [PURCHASE, PURCHASE, UPGRADE, UPGRADE, REFUND, REFUND];
    const orders = fc.shuffledSubarray(notifications, { minLength: notifications.length });

    const property = fc.asyncProperty(orders, async (transactions) => {
      await server.context.database.delete(users);
      const user = await createUser(server);
      for (const transaction of transactions) await sendNotification(user, transaction);

      expect(await fetchAccount(user)).toMatchObject({
        plan: { id: 'master' },
        planExpiresAt: '2027-02-10T00:00:00.000Z',
      });
    });

    await fc.assert(property, { seed: 1, numRuns: 12 });
  });

  it('acknowledges a notification for a purged account', async () => {
    const user = await createUser(server);
    await server.context.database.delete(users);

    expect((await sendNotification(user, RENEWAL)).statusCode).toBe(204);
  });

  it('acknowledges a test notification, which has no transaction', async () => {
    const signedPayload = await signPayload({
      notificationType: 'TEST',
      signedDate: PURCHASE.signedDate,
      data: {},
    });

    expect((await postNotification(signedPayload)).statusCode).toBe(204);
  });

  it('rejects a notification that another root signed, even with a valid transaction', async () => {
    const signedTransactionInfo = await signPayload(
      createTransactionPayload(await createUser(server))
    );
    const signWithOtherRoot = await createSigner(await createRootCertificate());

    const response = await postNotification(
      await signWithOtherRoot({ signedDate: PURCHASE.signedDate, data: { signedTransactionInfo } })
    );

    expect(response.json().code).toBe('receipt_invalid');
  });
});
