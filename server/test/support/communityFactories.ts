import { randomUUID } from 'node:crypto';

import { builds } from '../../src/shared/database/tables/builds.js';
import { createUser } from './factories.js';

const FIRST_PUBLICATION_MS = Date.parse('2026-01-01T00:00:00Z');

let insertedBuildCount = 0;

/**
 * Inserts published builds without media files, which lists do not read. Each build is published
 * later than the one inserted before it.
 */
export function createListedBuilds(server, owner, buildCount, overrides = {}) {
  const rows = Array.from({ length: buildCount }, () => ({
    id: randomUUID(),
    ownerId: owner.id,
    title: 'Cottage',
    theme: 'other',
    status: 'ready',
    modelKey: 'model/missing.glb',
    isPublished: true,
    publishedAt: new Date(FIRST_PUBLICATION_MS + insertedBuildCount++),
    ...overrides,
  }));
  return server.context.database.insert(builds).values(rows).returning();
}

export async function createListedBuild(server, owner, overrides = {}) {
  const [build] = await createListedBuilds(server, owner, 1, overrides);
  return build;
}

export function createUsers(server, userCount, overrides = {}) {
  return Promise.all(Array.from({ length: userCount }, () => createUser(server, overrides)));
}

export function followUser(server, follower, followee) {
  return server.sendRequest(follower, 'POST', '/follows', { userId: followee.id });
}

export function blockUser(server, blocker, blocked) {
  return server.sendRequest(blocker, 'POST', '/blocks', { userId: blocked.id });
}

export function reportBuild(server, reporter, build, overrides = {}) {
  return server.sendRequest(reporter, 'POST', '/reports', {
    buildId: build.id,
    reason: 'spam',
    ...overrides,
  });
}
