import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

import { APP_SCHEME } from '../config/appScheme.js';
import type { Config } from '../config/config.js';

const PREFLIGHT_MAX_AGE_SECONDS = 2 * 60 * 60;

export async function registerSecurityHeaders(app: FastifyInstance, config: Config): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        // Browsers also apply this directive to the redirect that follows the sign-in form.
        formAction: ["'self'", `${APP_SCHEME}:`, ...config.WEB_CLIENT_ORIGINS],
        // model-viewer compiles WebAssembly, adds style elements and reads textures from blob URLs.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        connectSrc: ["'self'", 'blob:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
      },
    },
    // A web client's sign-in popup returns its result through `window.opener`.
    crossOriginOpenerPolicy: false,
    // Other origins embed media and preview images. Their URLs authorize them, never a cookie.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  await app.register(cors, {
    origin: config.WEB_CLIENT_ORIGINS,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
}
