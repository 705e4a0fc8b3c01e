import { closeContext } from './context.js';
import { reconstructInChildProcess } from './jobs/worker/reconstructInChildProcess.js';
import { startWorker } from './jobs/worker/startWorker.js';
import { createProductionContext } from './productionContext.js';
import { waitForShutdownSignal } from './shared/shutdown.js';

const context = await createProductionContext();
const worker = startWorker(context, reconstructInChildProcess);
context.logger.info({ concurrency: context.config.WORKER_CONCURRENCY }, 'Worker started');

await waitForShutdownSignal();
await worker.stop();
await closeContext(context);
