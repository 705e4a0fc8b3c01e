import { buildApp } from '../src/app.js';
import { type Context, prepareDatabase } from '../src/context.js';
import { reconstructInChildProcess } from '../src/jobs/worker/reconstructInChildProcess.js';
import { startWorker } from '../src/jobs/worker/startWorker.js';
import { waitForShutdownSignal } from '../src/shared/shutdown.js';
import { PREVIEW_URL } from './devContext.js';
import { DEV_PASSWORD, getDevEmail } from './devUsers.js';
import { createSwitchableGenerator } from './fakeGenerator.js';
import { devRoutes } from './routes/dev.routes.js';
import { seedBuilds } from './seed/seedBuilds.js';
import { SEED_USERS, TEST_LOGINS } from './seed/seedData.js';
import { seedUsers } from './seed/seedUsers.js';

function printAddresses({ config }: Context): void {
  const emails = TEST_LOGINS.map(({ handle }) => `  ${getDevEmail(handle)}`);
  console.log(
    [
      '',
      `API and worker:  ${config.PUBLIC_URL}`,
      `Browser preview: ${PREVIEW_URL}`,
      '',
      `Test logins, all with the password "${DEV_PASSWORD}":`,
      ...emails,
      '',
    ].join('\n')
  );
}

/** Runs the API and the worker in this process until it receives a shutdown signal. */
export async function runDevServer(
  context: Context,
  { hasSamples }: { hasSamples: boolean }
): Promise<void> {
  const shutdownRequest = waitForShutdownSignal();
  const controller = new AbortController();
  await prepareDatabase(context);
  await seedUsers(context, hasSamples ? SEED_USERS : TEST_LOGINS);

  const generator = createSwitchableGenerator(reconstructInChildProcess);
  const app = await buildApp(context);
  await app.register(devRoutes, { context, generator, shutdownSignal: controller.signal });
  await app.listen({ host: context.config.HOST, port: context.config.PORT });
  const worker = startWorker(context, generator.generateModel);
  printAddresses(context);
  const seeding = hasSamples ? seedBuilds(context, controller.signal) : undefined;

  await shutdownRequest;
  controller.abort();
  await Promise.all([app.close(), worker.stop(), seeding]);
}
