import type { Collection } from '~/store/api';

import { LONGEST_TEXTS } from './longestTexts';
import type { Backend, NewBuild, TestUser } from '../support/Backend';

const MS_PER_HOUR = 3_600_000;

interface Community {
  mira: TestUser;
  tomek: TestUser;
  /** Has the longest texts. */
  maximiliane: TestUser;
  /** Has no builds, follows or followers. */
  newcomer: TestUser;
  collection: Collection;
}

/** Handles end in `handleSuffix`, which has at most 4 characters and is unique to the test. */
export async function createCommunity(backend: Backend, handleSuffix: string): Promise<Community> {
  const [mira, tomek, maximiliane, newcomer] = await Promise.all([
    backend.createUser({
      handle: `mira_${handleSuffix}`,
      displayName: 'Mira Lind',
      bio: 'Small vehicles, big shelves. I rebuild every set at least twice.',
      plan: 'master',
      profileColor: 'violet',
      favoriteThemes: ['city', 'technic', 'original'],
    }),
    backend.createUser({
      handle: `tomek_${handleSuffix}`,
      displayName: 'Tomek',
      profileColor: 'green',
      bannerPattern: 'grid',
    }),
    backend.createUser({
      handle: `maximiliane_wow_${handleSuffix}`,
      displayName: LONGEST_TEXTS.displayName,
      bio: LONGEST_TEXTS.bio,
      plan: 'master',
      profileColor: 'orange',
      bannerPattern: 'wall',
      favoriteThemes: ['architecture', 'harry-potter', 'botanicals'],
    }),
    backend.createUser({
      handle: `noor_${handleSuffix}`,
      displayName: 'Noor',
      profileColor: 'yellow',
      bannerPattern: 'plain',
    }),
  ]);
  const collection = await backend.sendRequest<Collection>(mira, 'POST /collections', {
    name: 'Living room shelf',
    visibility: 'public',
  });
  await backend.sendRequest(mira, 'POST /collections', {
    name: LONGEST_TEXTS.collectionName,
    visibility: 'public',
  });

  const publishBuild = (owner: TestUser, ageHours: number, values: NewBuild) =>
    backend.createReadyBuild(owner, {
      ...values,
      isPublished: true,
      publishedAt: new Date(Date.now() - ageHours * MS_PER_HOUR).toISOString(),
    });
  const collectionId = collection.id;
  const [pinnedBuild] = await Promise.all([
    publishBuild(mira, 90, { sample: 'cherry-bonsai', collectionId }),
    publishBuild(mira, 2, { sample: 'cement-mixer', collectionId }),
    publishBuild(mira, 30, { sample: 'rocket-ride', collectionId }),
    publishBuild(mira, 50, { sample: 'rainbow-house', hidden: true }),
    publishBuild(tomek, 9, { sample: 'small-cottage' }),
    publishBuild(tomek, 70, { sample: 'arc-de-triomphe' }),
    publishBuild(tomek, 80, { sample: 'convertible', theme: 'city' }),
    publishBuild(maximiliane, 5, {
      sample: 'mining-truck',
      title: LONGEST_TEXTS.title,
      theme: 'city',
      pieceCount: 100_000,
    }),
  ]);
  await backend.sendRequest(mira, 'PUT /me/profile', {
    handle: mira.handle,
    displayName: mira.displayName,
    pinnedBuildIds: [pinnedBuild.id],
  });
  await backend.sendRequest(tomek, 'POST /follows', { userId: mira.id });
  await backend.sendRequest(maximiliane, 'POST /follows', { userId: mira.id });
  await backend.sendRequest(mira, 'POST /follows', { userId: tomek.id });
  return { mira, tomek, maximiliane, newcomer, collection };
}
