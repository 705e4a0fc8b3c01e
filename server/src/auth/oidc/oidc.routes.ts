import type { FastifyPluginAsync, FastifyReply, FastifyRequest } from 'fastify';
import type Provider from 'oidc-provider';

import { OIDC_PATH } from './oidcClient.js';

export const oidcRoutes: FastifyPluginAsync<{ provider: Provider }> = async (app, { provider }) => {
  const handleRequest = provider.callback();
  const issuerUrl = new URL(provider.issuer);

  async function forwardRequest({ raw, url }: FastifyRequest, reply: FastifyReply): Promise<void> {
    reply.hijack();
    // The provider builds its redirect URLs and cookie attributes from these headers.
    raw.headers['x-forwarded-host'] = issuerUrl.host;
    raw.headers['x-forwarded-proto'] = issuerUrl.protocol.replace(':', '');
    Object.assign(raw, { originalUrl: url, url: url.slice(OIDC_PATH.length) });
    await handleRequest(raw, reply.raw);
  }

  // The provider reads the request body itself.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _payload, done) => done(null));

  app.all(`${OIDC_PATH}/*`, { config: { rateLimit: 'authorization' } }, forwardRequest);
};
