import { buildApp } from './app.js';
import { closeContext } from './context.js';
import { createProductionContext } from './productionContext.js';
import { waitForShutdownSignal } from './shared/shutdown.js';

const context = await createProductionContext();
const app = await buildApp(context);
await app.listen({ host: context.config.HOST, port: context.config.PORT });

await waitForShutdownSignal();
await app.close();
await closeContext(context);
