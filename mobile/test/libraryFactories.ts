import type { Build, Collection } from '~/store/api';

import { createBuild, createPage } from './factories';
import { createFakeServices, type FakeServiceOptions, type FakeServices } from './fakeServices';

export function createProcessingBuild(overrides?: Partial<Build>): Build {
  return createBuild({
    status: 'processing',
    progress: { stage: 'shaping', percent: 40, etaSeconds: 20 },
    modelUrl: null,
    thumbnailUrl: null,
    smallThumbnailUrl: null,
    dimensions: null,
    ...overrides,
  });
}

export function createFailedBuild(overrides?: Partial<Build>): Build {
  return createProcessingBuild({
    status: 'failed',
    progress: null,
    failure: { code: 'photo_too_blurry', angle: 'back', canRetry: true },
    ...overrides,
  });
}

/** Serves `builds` as the user's library and each under its own route. */
export function stubBuilds({ server }: FakeServices, builds: Build[]) {
  server.stubRoute('GET /builds', createPage(builds));
  builds.forEach((build) => server.stubRoute(`GET /builds/${build.id}`, build));
}

export function createLibraryServices(
  builds: Build[],
  { collections = [], ...options }: FakeServiceOptions & { collections?: Collection[] } = {}
) {
  const services = createFakeServices(options);
  stubBuilds(services, builds);
  services.server.stubRoute('GET /collections', { items: collections });
  return services;
}
