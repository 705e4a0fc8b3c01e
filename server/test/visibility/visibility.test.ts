import { describe, expect, it } from 'vitest';

import { builds } from '../../src/shared/database/tables/builds.js';
import { photos } from '../../src/shared/database/tables/photos.js';
import { createReadyBuild } from '../support/buildFactories.js';
import { blockUser, followUser, reportBuild } from '../support/communityFactories.js';
import { createCollection, createUser } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { PROBE_GROUPS, WEB_PROBE_GROUPS } from './probes.js';

const server = setUpTestServer();

const BUILD_ID = '11111111-1111-4111-8111-111111111111';
const LINK_TOKEN = 't'.repeat(43);
const UNFINISHED_VALUES = {
  modelKey: null,
  usdzKey: null,
  thumbnailKey: null,
  smallThumbnailKey: null,
  linkToken: null,
};

const BUILD_STATES = {
  processing: { status: 'processing' },
  unpublished: {},
  'unpublished and reported': { isReported: true },
  published: { isPublished: true, showPhotos: true, allowExport: true },
  'published without photos or export': {
    isPublished: true,
    showPhotos: false,
    allowExport: false,
  },
  'published without photos and reported': {
    isPublished: true,
    showPhotos: false,
    allowExport: true,
    isReported: true,
  },
  hidden: { isPublished: true, showPhotos: true, allowExport: true, hidden: true },
  'owned by a deleted account': {
    isPublished: true,
    showPhotos: true,
    allowExport: true,
    isReported: true,
    isOwnerDeleted: true,
  },
};

/** The groups in probes.ts that reveal the build. An omitted viewer sees it nowhere. */
const EXPECTED_GROUPS = {
  processing: {
    owner: 'library detail photos',
  },
  unpublished: {
    owner: 'library detail ar export share model photos',
    linkHolder: 'detail ar share link model report',
    signedOutLinkHolder: 'model linkPage',
  },
  'unpublished and reported': {
    owner: 'library detail ar export share model photos',
    moderator: 'detail ar model photos queue report',
    blockedModerator: 'detail ar model photos queue report',
    linkHolder: 'detail ar share link model report',
    signedOutLinkHolder: 'model linkPage',
  },
  published: {
    owner: 'lists profile library detail ar export share model photos',
    other: 'lists following profile detail ar export share model photos report',
    moderator: 'lists following profile detail ar export share model photos report',
    linkHolder: 'lists following profile detail ar export share link model photos report',
    signedOut: 'model pages',
    signedOutLinkHolder: 'model pages linkPage',
  },
  'published without photos or export': {
    owner: 'lists profile library detail ar export share model photos',
    other: 'lists following profile detail ar share model report',
    moderator: 'lists following profile detail ar share model report',
    linkHolder: 'lists following profile detail ar share link model report',
    signedOut: 'model pages',
    signedOutLinkHolder: 'model pages linkPage',
  },
  'published without photos and reported': {
    owner: 'lists profile library detail ar export share model photos',
    other: 'lists following profile detail ar export share model report',
    moderator: 'lists following profile detail ar export share model photos queue report',
    blockedModerator: 'detail ar export share model photos queue report',
    linkHolder: 'lists following profile detail ar export share link model report',
    signedOut: 'model pages',
    signedOutLinkHolder: 'model pages linkPage',
  },
  hidden: {
    owner: 'profile library detail ar export model photos',
    moderator: 'detail ar export model photos queue',
    blockedModerator: 'detail ar export model photos queue',
  },
  'owned by a deleted account': {},
};

const VIEWERS = {
  owner: { isOwner: true },
  other: {},
  blockedByOwner: { isBlocked: true },
  blockingOwner: { isBlocking: true },
  moderator: { isModerator: true },
  blockedModerator: { isModerator: true, isBlocked: true },
  linkHolder: { linkToken: LINK_TOKEN },
  blockedLinkHolder: { linkToken: LINK_TOKEN, isBlocked: true },
  signedOut: { isSignedOut: true },
  signedOutLinkHolder: { isSignedOut: true, linkToken: LINK_TOKEN },
};

/** Every signed-in viewer has a plan with AR and export, and follows the owner where possible. */
async function createViewerAccount(
  owner,
  { isOwner, isSignedOut, isModerator, isBlocked, isBlocking }
) {
  if (isOwner) return owner;
  if (isSignedOut) return null;
  const user = await createUser(server, { plan: 'builder', isModerator });
  await followUser(server, user, owner);
  if (isBlocked) await blockUser(server, owner, user);
  if (isBlocking) await blockUser(server, user, owner);
  return user;
}

/** The build is pinned and in a public collection, and has an unlisted link once it is ready. */
async function createScenario(
  { isReported, isOwnerDeleted, status = 'ready', ...buildValues },
  viewer
) {
  const owner = await createUser(server, {
    handle: 'mira',
    plan: 'builder',
    pinnedBuildIds: [BUILD_ID],
  });
  const collection = await createCollection(server, owner, { visibility: 'public' });
  const build = await createReadyBuild(server, owner, {
    ...buildValues,
    id: BUILD_ID,
    title: 'Crane',
    theme: 'city',
    collectionId: collection.id,
    linkToken: LINK_TOKEN,
  });
  if (status !== 'ready')
    await server.context.database.update(builds).set({ ...UNFINISHED_VALUES, status });
  const [photo] = await server.context.database.select().from(photos);
  const user = await createViewerAccount(owner, viewer);
  if (isReported)
    await reportBuild(server, await createUser(server), build, { linkToken: LINK_TOKEN });
  if (isOwnerDeleted) await server.sendRequest(owner, 'DELETE', '/me');
  return { server, user, linkToken: viewer.linkToken, build, collection, photo };
}

async function listRevealingProbes(scenario) {
  const groups = scenario.user ? PROBE_GROUPS : { ...PROBE_GROUPS, ...WEB_PROBE_GROUPS };
  const probeNames = [];
  for (const [name, probe] of Object.values(groups).flatMap(Object.entries)) {
    if (await probe(scenario)) probeNames.push(name);
  }
  return probeNames;
}

function listProbesOfGroups(groupNames = '') {
  const groups = { ...PROBE_GROUPS, ...WEB_PROBE_GROUPS };
  return groupNames
    .split(' ')
    .filter(Boolean)
    .flatMap((name) => Object.keys(groups[name]));
}

describe.each(Object.keys(BUILD_STATES))('a build that is %s', (stateName) => {
  it.each(Object.keys(VIEWERS))(
    'is revealed to %s by the expected routes only',
    async (viewerName) => {
      const scenario = await createScenario(BUILD_STATES[stateName], VIEWERS[viewerName]);

      const probeNames = await listRevealingProbes(scenario);

      expect(probeNames).toEqual(listProbesOfGroups(EXPECTED_GROUPS[stateName][viewerName]));
    }
  );
});
