import { devBuildsRoutes } from './builds.routes.js';
import type { DevRoutePlugin } from './DevRoutePlugin.js';
import { devSamplesRoutes } from './samples.routes.js';
import { devUsersRoutes } from './users.routes.js';

/** Sample photos for the preview, and state for end-to-end tests. None of them needs a token. */
export const devRoutes: DevRoutePlugin = async (app, options) => {
  app.addHook('onRoute', (route) => {
    route.config = { ...route.config, access: 'public' };
  });
  for (const plugin of [devBuildsRoutes, devSamplesRoutes, devUsersRoutes]) {
    await app.register(plugin, { ...options, prefix: '/dev' });
  }
};
