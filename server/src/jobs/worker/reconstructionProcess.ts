import { ReconstructionError } from '../../reconstruction/ReconstructionError.js';
import { reconstructModel } from '../../reconstruction/reconstructModel.js';
import type { ProcessMessage, ProcessRequest } from './processMessages.js';

// The entry point of the child process that `reconstructInChildProcess` starts for one attempt.

function sendMessage(message: ProcessMessage): void {
  process.send?.(message);
}

function describeError(error: unknown): ProcessMessage {
  if (!(error instanceof ReconstructionError)) return { type: 'internalError', error };
  return { type: 'photoError', code: error.code, angle: error.angle, message: error.message };
}

// The channel closes when the worker dies.
process.once('disconnect', () => process.exit(1));

process.once('message', async (request: ProcessRequest) => {
  try {
    const result = await reconstructModel({
      ...request,
      onStage: (stage) => sendMessage({ type: 'stage', stage }),
    });
    sendMessage({ type: 'result', result });
  } catch (error) {
    sendMessage(describeError(error));
  }
});
