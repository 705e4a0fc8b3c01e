import type { ResizedModel } from '../../reconstruction/modelFiles/resizeModel.js';
import { callChildProcess, resolveEntryUrl } from '../../shared/childProcess.js';
import { MS_PER_MINUTE } from '../../shared/time.js';
import type { ResizeInput } from './resizeProcess.js';

const ENTRY_URL = resolveEntryUrl('resizeProcess', import.meta.url);
const TIMEOUT_MS = MS_PER_MINUTE;

let previousCall: Promise<unknown> = Promise.resolve();

/**
 * Writing the model files would block the API's event loop. Calls run one at a time, which bounds
 * the memory of concurrent requests.
 */
export function resizeInChildProcess(input: ResizeInput): Promise<ResizedModel> {
  const call = previousCall.then(() =>
    callChildProcess<ResizedModel>(ENTRY_URL, input, { signal: AbortSignal.timeout(TIMEOUT_MS) })
  );
  previousCall = Promise.allSettled([call]);
  return call;
}
