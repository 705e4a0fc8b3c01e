import type { Builder, Profile, SearchResults } from '~/store/api';

import { createPage, createUserSummary } from './factories';
import { createFakeServices, type FakeServiceOptions } from './fakeServices';

const OTHER_USER = createUserSummary({ id: 'user-2', handle: 'tomek', displayName: 'Tomek' });

/** Defaults to a user other than the signed-in one. */
export function createBuilder(overrides?: Partial<Builder>): Builder {
  return { ...OTHER_USER, buildCount: 3, isFollowing: false, ...overrides };
}

/** Defaults to the same user as `createBuilder`. */
export function createProfile(overrides?: Partial<Profile>): Profile {
  return {
    ...createBuilder(),
    bio: null,
    bannerPattern: 'dots',
    favoriteThemes: [],
    pinnedBuilds: [],
    followerCount: 4,
    followingCount: 0,
    themes: [],
    isOwn: false,
    shareUrl: 'https://brickorbit.test/u/tomek',
    ...overrides,
  };
}

export function createSearchResults(overrides?: Partial<SearchResults>): SearchResults {
  return { builds: [], builders: [], nextCursor: null, ...overrides };
}

/** Services whose server has the Technic theme, the profile of `tomek` and otherwise empty lists. */
export function createCommunityServices(options?: FakeServiceOptions) {
  const services = createFakeServices(options);
  const technic = { slug: 'technic', name: 'Technic', buildCount: 0, builderCount: 0, cover: null };
  services.server.stubRoute('GET /themes', { items: [technic] });
  services.server.stubRoute('GET /feed', createPage([]));
  services.server.stubRoute('GET /search', createSearchResults());
  services.server.stubRoute('GET /users/tomek', createProfile());
  services.server.stubRoute('GET /users/tomek/builds', createPage([]));
  services.server.stubRoute('GET /users/tomek/collections', { items: [] });
  return services;
}

/** Stub a route with `handleRequest`; the response arrives when the test calls `sendResponse`. */
export function createDeferredResponse() {
  let sendResponse: (body: object | null) => void = () => {};
  const response = new Promise<object | null>((resolve) => {
    sendResponse = resolve;
  });
  return { handleRequest: () => response, sendResponse };
}
