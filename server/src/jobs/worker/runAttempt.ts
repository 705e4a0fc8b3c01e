import { type StoredModel, storeModel } from '../../builds/models.service.js';
import type { Context } from '../../context.js';
import { readPhotos } from '../../photos/photos.service.js';
import { ReconstructionError } from '../../reconstruction/ReconstructionError.js';
import { repeatTask } from '../../shared/repeatTask.js';
import { completeJob, failAttempt, failJob, requeueJob } from '../jobTransitions.js';
import { type Attempt, endAttempt, recordHeartbeat } from './attempts.js';
import type { ModelGenerator } from './ModelGenerator.js';

const HEARTBEAT_INTERVAL_MS = 1000;

/** Generates and stores the model. Heartbeats report the stage and detect cancellation. */
async function produceModel(
  context: Context,
  attempt: Attempt,
  generateModel: ModelGenerator,
  shutdownSignal: AbortSignal
): Promise<StoredModel> {
  const controller = new AbortController();
  let stage = attempt.stage;
  const sendHeartbeat = async (): Promise<void> => {
    const isCurrentAttempt = await recordHeartbeat(context, attempt, stage);
    if (!isCurrentAttempt) controller.abort();
  };
  const heartbeats = repeatTask(
    { name: 'heartbeat', intervalMs: HEARTBEAT_INTERVAL_MS, run: sendHeartbeat },
    context.logger,
    controller.signal
  );
  try {
    const result = await generateModel({
      ownerId: attempt.userId,
      photos: await readPhotos(context, attempt.buildId),
      quality: attempt.meshQuality,
      onStage: (nextStage) => {
        stage = nextStage;
      },
      signal: AbortSignal.any([controller.signal, shutdownSignal]),
    });
    return await storeModel(context, attempt.buildId, result);
  } finally {
    controller.abort();
    await heartbeats;
  }
}

export async function runAttempt(
  context: Context,
  attempt: Attempt,
  generateModel: ModelGenerator,
  shutdownSignal: AbortSignal
): Promise<void> {
  const logger = context.logger.child({ jobId: attempt.id, attempt: attempt.attempts });
  logger.info('Attempt started');
  try {
    const model = await produceModel(context, attempt, generateModel, shutdownSignal);
    await endAttempt(context, attempt, (transaction, job) => {
      logger.info('Attempt succeeded');
      return completeJob(context, transaction, job, model);
    });
  } catch (error) {
    await endAttempt(context, attempt, (transaction, job) => {
      if (error instanceof ReconstructionError) {
        logger.info({ code: error.code, angle: error.angle }, error.message);
        return failJob(context, transaction, job, error);
      }
      // A shutdown is not a failure of the job, so the attempt is not counted.
      if (shutdownSignal.aborted) return requeueJob(context, transaction, job, job.attempts - 1);
      logger.warn({ err: error }, 'Attempt failed');
      return failAttempt(context, transaction, job);
    });
  }
}
