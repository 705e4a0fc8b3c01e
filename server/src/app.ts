import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { registerAuthentication } from './auth/authentication.js';
import { registerRateLimits } from './auth/rateLimits.js';
import type { Context } from './context.js';
import { pageRoutes } from './pages/pages.routes.js';
import { ROUTE_PLUGINS } from './routes.js';
import { handleError } from './shared/errors/handleError.js';
import { compileSerializer } from './shared/http/compileSerializer.js';
import { registerOpenApi } from './shared/http/registerOpenApi.js';
import { registerSecurityHeaders } from './shared/http/registerSecurityHeaders.js';
import { MS_PER_MINUTE } from './shared/time.js';

/** The time to receive a request. Fastify's default lets a stalled upload keep its socket forever. */
const REQUEST_TIMEOUT_MS = 5 * MS_PER_MINUTE;

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    trustProxy: context.config.TRUSTED_PROXIES,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body)
  );

  await registerSecurityHeaders(app, context.config);
  await registerOpenApi(app);
  registerAuthentication(app, context);
  registerRateLimits(app, context);
  for (const plugin of ROUTE_PLUGINS) await app.register(plugin, { context });
  await app.register(pageRoutes, { context });
  return app;
}
