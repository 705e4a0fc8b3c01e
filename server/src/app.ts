import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { registerAuthentication } from './auth/authentication.js';
import { registerRateLimits } from './auth/rateLimits.js';
import type { Context } from './context.js';
import { pageRoutes } from './pages/pages.routes.js';
import { ROUTE_PLUGINS } from './routes.js';
import { handleError } from './shared/errors/handleError.js';
import { registerOpenApi } from './shared/http/registerOpenApi.js';
import { registerSecurityHeaders } from './shared/http/registerSecurityHeaders.js';

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    frameworkErrors: handleError,
    trustProxy: context.config.TRUSTED_PROXIES,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body)
  );

  await registerSecurityHeaders(app, context.config);
  await registerOpenApi(app);
  await registerAuthentication(app, context);
  registerRateLimits(app, context);
  for (const plugin of ROUTE_PLUGINS) await app.register(plugin, { context });
  await app.register(pageRoutes, { context });
  return app;
}
