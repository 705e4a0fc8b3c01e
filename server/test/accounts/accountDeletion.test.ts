import { describe, expect, it } from 'vitest';

import { purgeDeletedAccounts } from '../../src/accounts/accountDeletion.service.js';
import { deleteExpiredAuthRecords } from '../../src/auth/expiredRecords.service.js';
import { issueSession, revokeAllSessions } from '../../src/auth/sessions.service.js';
import { recordHeartbeat, startNextAttempt } from '../../src/jobs/worker/attempts.js';
import { deleteUnreferencedMedia } from '../../src/media/media.service.js';
import { sessions } from '../../src/shared/database/tables/auth.js';
import { jobs } from '../../src/shared/database/tables/jobs.js';
import { MS_PER_DAY } from '../../src/shared/time.js';
import {
  createBrowser,
  createUserWithPassword,
  EMAIL,
  fetchGrantAccount,
  redeemGrant,
  requestAccount,
  requestResetUrl,
  sendRefresh,
} from '../support/authFactories.js';
import {
  createDraft,
  createPublishedBuild,
  createQueuedBuild,
  PHOTOS_BY_ANGLE,
  sendChunk,
} from '../support/buildFactories.js';
import { blockUser, followUser, reportBuild } from '../support/communityFactories.js';
import { findTablesContaining } from '../support/databaseSearch.js';
import { createCollection, createUser } from '../support/factories.js';
import { fetchJson } from '../support/responses.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function deleteAccount(user) {
  return server.sendRequest(user, 'DELETE', '/me');
}

describe('DELETE /me', () => {
  it('invalidates the tokens of another device at once', async () => {
    const user = await createUser(server);
    const { accessToken, refreshToken } = await issueSession(server.context, user);

    await deleteAccount(user);

    expect((await requestAccount(server, accessToken)).statusCode).toBe(401);
    expect((await sendRefresh(server, refreshToken)).statusCode).toBe(401);
  });

  it('hides the profile in the API and on the web before the purge', async () => {
    await deleteAccount(await createUser(server, { handle: 'mira' }));

    expect(
      (await server.sendRequest(await createUser(server), 'GET', '/users/mira')).statusCode
    ).toBe(404);
    expect((await server.sendRequest(null, 'GET', '/u/mira')).statusCode).toBe(404);
  });

  it('stops a running job and starts no queued job', async () => {
    const user = await createUser(server);
    await createQueuedBuild(server, user);
    await createQueuedBuild(server, user);
    const runningAttempt = await startNextAttempt(server.context);

    await deleteAccount(user);

    expect(await recordHeartbeat(server.context, runningAttempt, 'shaping')).toBe(false);
    expect(await startNextAttempt(server.context)).toBeNull();
  });

  it('lets the email create a new account in the same browser before the purge', async () => {
    const user = await createUserWithPassword(server);
    const browser = createBrowser(server.app);
    await browser.signIn();
    await deleteAccount(user);

    const { grant } = await browser.createAccount();

    expect(await fetchGrantAccount(server, grant)).toMatchObject({ email: EMAIL, profile: null });
  });

  it('deletes an account that has no profile yet', async () => {
    const user = await createUser(server, { handle: null, displayName: null });

    expect((await deleteAccount(user)).statusCode).toBe(204);
  });
});

describe('POST /auth/refresh after a deletion', () => {
  async function createDeletedAccountToken() {
    const user = await createUser(server);
    const { refreshToken } = await issueSession(server.context, user);
    await deleteAccount(user);
    return refreshToken;
  }

  const fetchErrorCode = async (token) => (await sendRefresh(server, token)).json().code;

  it('returns account_deleted before the purge and again after it', async () => {
    const refreshToken = await createDeletedAccountToken();
    expect(await fetchErrorCode(refreshToken)).toBe('account_deleted');

    await purgeDeletedAccounts(server.context);

    expect(await fetchErrorCode(refreshToken)).toBe('account_deleted');
  });

  it('returns unauthorized for a wrong secret', async () => {
    const refreshToken = await createDeletedAccountToken();

    expect(await fetchErrorCode(`${refreshToken}0`)).toBe('unauthorized');
  });

  it("returns unauthorized for another account's revoked session", async () => {
    await createDeletedAccountToken();
    const user = await createUser(server);
    const { refreshToken } = await issueSession(server.context, user);

    await revokeAllSessions(server.context.database, user.id);

    expect(await fetchErrorCode(refreshToken)).toBe('unauthorized');
  });

  it('keeps no session row for 30 days', async () => {
    await createDeletedAccountToken();
    server.advanceTime(29 * MS_PER_DAY);

    await deleteExpiredAuthRecords(server.context);

    expect(await server.context.database.$count(sessions)).toBe(0);
  });
});

describe('purge of deleted accounts', () => {
  /** Uses every feature that stores data, and returns the values that identify the user's rows. */
  async function createActiveUser(otherUser, otherBuild) {
    const user = await createUserWithPassword(server);
    await redeemGrant(server, (await createBrowser(server.app).signIn()).grant);
    await requestResetUrl(server);
    await server.sendRequest(user, 'POST', '/billing/purchases', {
      receipt: `fake:master:mira:${Date.now()}`,
    });
    await server.sendRequest(user, 'PUT', '/me/avatar', PHOTOS_BY_ANGLE.top);
    const collection = await createCollection(server, user);
    const publishedBuild = await createPublishedBuild(server, user, {
      title: 'Zeppelin',
      collectionId: collection.id,
    });
    const queuedBuild = await createQueuedBuild(server, user);
    const draft = await createDraft(server, user);
    await sendChunk(server, user, draft, Buffer.alloc(100_000), { totalBytes: 200_000 });
    await followUser(server, user, otherUser);
    await followUser(server, otherUser, user);
    await blockUser(server, user, await createUser(server));
    await reportBuild(server, user, otherBuild);
    await reportBuild(server, otherUser, publishedBuild);
    const [job] = await server.context.database.select().from(jobs);
    const ids = [user, collection, publishedBuild, queuedBuild, draft, job].map(({ id }) => id);
    return { user, identifiers: [...ids, user.authSubject, user.handle, EMAIL, 'Zeppelin'] };
  }

  async function runWorkerTasks() {
    await startNextAttempt(server.context);
    await purgeDeletedAccounts(server.context);
    await deleteUnreferencedMedia(server.context);
  }

  it("removes the user's rows from every table and their files from the media store", async () => {
    const otherUser = await createUser(server);
    const otherBuild = await createPublishedBuild(server, otherUser);
    const otherMediaKeys = await server.listMediaKeys();
    const { user, identifiers } = await createActiveUser(otherUser, otherBuild);
    expect(await findTablesContaining(server, identifiers)).toEqual(
      expect.arrayContaining([
        'pgboss.job',
        'public.oidc_records',
        'public.reports',
        'public.store_transactions',
      ])
    );
    await deleteAccount(user);

    await runWorkerTasks();

    expect(await findTablesContaining(server, identifiers)).toEqual([]);
    expect(await server.listMediaKeys()).toEqual(otherMediaKeys);
  });

  it("keeps another user's builds and corrects their follow counts", async () => {
    const otherUser = await createUser(server);
    const { user } = await createActiveUser(
      otherUser,
      await createPublishedBuild(server, otherUser)
    );
    await deleteAccount(user);

    await runWorkerTasks();

    expect(await fetchJson(server, otherUser, `/users/${otherUser.handle}`)).toMatchObject({
      buildCount: 1,
      followerCount: 0,
      followingCount: 0,
    });
  });
});
