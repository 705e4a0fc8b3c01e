import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Context } from '../../src/context.js';
import type { SwitchableGenerator } from '../fakeGenerator.js';

export type DevRoutePlugin = FastifyPluginAsyncZod<{
  context: Context;
  generator: SwitchableGenerator;
  shutdownSignal: AbortSignal;
}>;
