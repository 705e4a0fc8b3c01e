import fastq from 'fastq';

import type { ResizedModel } from '../../reconstruction/modelFiles/resizeModel.js';
import { callChildProcess, resolveEntryUrl } from '../../shared/childProcess.js';
import { ApiError } from '../../shared/errors/ApiError.js';
import { MS_PER_MINUTE } from '../../shared/time.js';
import type { ResizeInput } from './resizeProcess.js';

const ENTRY_URL = resolveEntryUrl('resizeProcess', import.meta.url);
const TIMEOUT_MS = MS_PER_MINUTE;
const CONCURRENCY = 1;

/** Each waiting call holds a GLB in memory, and must end within the app's request timeout. */
export const MAX_QUEUE_LENGTH = 4;

function runResizeProcess(input: ResizeInput): Promise<ResizedModel> {
  return callChildProcess(ENTRY_URL, input, { signal: AbortSignal.timeout(TIMEOUT_MS) });
}

const queue = fastq.promise(runResizeProcess, CONCURRENCY);

/** Writing the model files would block the API's event loop. */
export async function resizeInChildProcess(input: ResizeInput): Promise<ResizedModel> {
  if (queue.length() >= MAX_QUEUE_LENGTH) {
    throw new ApiError('service_unavailable', `The resize queue holds ${MAX_QUEUE_LENGTH} models`);
  }
  return queue.push(input);
}
