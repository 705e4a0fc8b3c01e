import type { CollectionRow } from '../../src/shared/database/tables/collections.js';
import type { UserRow } from '../../src/shared/database/tables/users.js';
import type { SampleName } from '../sampleCatalog.js';

export interface SeedUser {
  handle: string;
  profile: Partial<UserRow>;
  followedHandles: string[];
  collections: (Pick<CollectionRow, 'name' | 'visibility'> & { samples: SampleName[] })[];
}

/** Their builds are published. Each follows only builders that are listed before it. */
export const SAMPLE_BUILDERS: SeedUser[] = [
  {
    handle: 'mira_builds',
    profile: {
      displayName: 'Mira Okafor',
      bio: 'Architect by day. Small buildings and smaller gardens by night.',
      plan: 'master',
      profileColor: 'teal',
      bannerPattern: 'wall',
      favoriteThemes: ['architecture', 'botanicals', 'creator'],
    },
    followedHandles: [],
    collections: [
      {
        name: 'Window sill',
        visibility: 'public',
        samples: ['small-cottage', 'cherry-bonsai', 'arc-de-triomphe'],
      },
    ],
  },
  {
    handle: 'gearbox_tom',
    profile: {
      displayName: 'Tomás Ribeiro',
      bio: 'If it has wheels, I have built it.',
      plan: 'builder',
      profileColor: 'orange',
      bannerPattern: 'grid',
      favoriteThemes: ['technic', 'creator'],
    },
    followedHandles: ['mira_builds'],
    collections: [
      { name: 'The garage', visibility: 'public', samples: ['fiat-500', 'mining-truck'] },
    ],
  },
  {
    handle: 'the_lindqvists',
    profile: {
      displayName: 'The Lindqvist Family',
      bio: 'Saving every build before it goes back in the box.',
      plan: 'builder',
      profileColor: 'pink',
      favoriteThemes: ['original', 'friends'],
    },
    followedHandles: ['mira_builds', 'gearbox_tom'],
    collections: [
      {
        name: "Elsa's inventions",
        visibility: 'public',
        samples: ['rainbow-house', 'robot-friend'],
      },
      { name: 'Birthday presents', visibility: 'private', samples: ['convertible'] },
    ],
  },
  {
    handle: 'platform_nine',
    profile: {
      displayName: 'Priya Nair',
      bio: 'One town, one railway, one spare room.',
      plan: 'master',
      profileColor: 'red',
      bannerPattern: 'wall',
      favoriteThemes: ['city'],
    },
    followedHandles: ['mira_builds', 'gearbox_tom', 'the_lindqvists'],
    collections: [
      {
        name: 'Spare room town',
        visibility: 'public',
        samples: ['cement-mixer', 'santa-fe-locomotive', 'fire-chief-car'],
      },
    ],
  },
  {
    handle: 'kenji_orbit',
    profile: { displayName: 'Kenji Mori', profileColor: 'blue', favoriteThemes: ['ideas'] },
    followedHandles: ['mira_builds', 'platform_nine'],
    collections: [{ name: 'Desk toys', visibility: 'public', samples: ['rocket-ride'] }],
  },
];

/** Their builds are unpublished. */
export const TEST_LOGINS: SeedUser[] = [
  {
    handle: 'dev_free',
    profile: { displayName: 'Frankie Free' },
    followedHandles: [],
    collections: [],
  },
  {
    handle: 'dev_builder',
    profile: { displayName: 'Billie Builder', plan: 'builder', profileColor: 'green' },
    followedHandles: ['mira_builds', 'gearbox_tom'],
    collections: [
      { name: 'Living room', visibility: 'private', samples: ['small-cottage', 'fiat-500'] },
    ],
  },
  {
    handle: 'dev_master',
    profile: { displayName: 'Morgan Master', plan: 'master', profileColor: 'yellow' },
    followedHandles: ['mira_builds', 'platform_nine', 'kenji_orbit'],
    collections: [
      { name: 'Display shelf', visibility: 'public', samples: ['small-cottage', 'cherry-bonsai'] },
      { name: 'Workshop', visibility: 'private', samples: ['mining-truck'] },
    ],
  },
  {
    handle: 'dev_moderator',
    profile: { displayName: 'Max Moderator', isModerator: true },
    followedHandles: [],
    collections: [],
  },
];

export const SEED_USERS = [...SAMPLE_BUILDERS, ...TEST_LOGINS];
