import formbody from '@fastify/formbody';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import {
  newPasswordPageRoutes,
  resetRequestPageRoutes,
} from '../auth/forms/passwordResetPages.routes.js';
import { signInPageRoutes } from '../auth/forms/signInPages.routes.js';
import { oidcRoutes } from '../auth/oidc/oidc.routes.js';
import { getSignInPath } from '../auth/oidc/oidcClient.js';
import { createOidcProvider } from '../auth/oidc/oidcProvider.js';
import type { RoutePlugin } from '../context.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { handleError, prepareErrorReply } from '../shared/errors/handleError.js';
import { associationFileRoutes } from '../sharing/web/associationFiles.routes.js';
import { buildPageRoutes, galleryPageRoutes } from '../sharing/web/sharePages.routes.js';
import { assetRoutes } from './assets.routes.js';
import { registerViews } from './registerViews.js';

const MAX_FORM_BYTES = 16 * 1024;

const PAGE_PLUGINS = [
  associationFileRoutes,
  buildPageRoutes,
  galleryPageRoutes,
  newPasswordPageRoutes,
  resetRequestPageRoutes,
];

const TEMPLATE_BY_PATH = {
  '/': 'information/home',
  '/privacy': 'information/privacy',
  '/support': 'information/support',
  '/terms': 'information/terms',
};

/** A browser navigation gets a page; any other client gets the API's error format. */
function handlePageError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  if (!request.headers.accept?.includes('text/html')) return handleError(error, request, reply);
  const { code } = prepareErrorReply(error, reply);
  // A truncated link fails validation, and to its reader it is a missing page.
  if (code === 'not_found' || code === 'invalid_request') reply.status(404).view('errors/notFound');
  else reply.view('errors/failed', { code });
}

/** Everything that a browser requests. None of it takes an access token or appears in OpenAPI. */
export const pageRoutes: RoutePlugin = async (app, { context }) => {
  app.addHook('onRoute', (route) => {
    route.config = { ...route.config, access: 'public' };
    route.schema = { ...route.schema, hide: true };
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await registerViews(app, context.config);
  await app.register(formbody, { bodyLimit: MAX_FORM_BYTES });
  app.setErrorHandler(handlePageError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches this method and path');
  });

  const provider = createOidcProvider(context, () => app.view('auth/signInExpired'));
  await app.register(oidcRoutes, { provider });
  await app.register(signInPageRoutes, { context, provider, prefix: getSignInPath(':uid') });
  await app.register(assetRoutes);
  for (const plugin of PAGE_PLUGINS) await app.register(plugin, { context });
  for (const [path, template] of Object.entries(TEMPLATE_BY_PATH))
    app.get(path, (_request, reply) => reply.viewAsync(template));
};
