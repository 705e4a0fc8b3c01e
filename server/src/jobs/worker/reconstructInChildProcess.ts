import { fork } from 'node:child_process';
import { extname } from 'node:path';

import { ReconstructionError } from '../../reconstruction/ReconstructionError.js';
import type { ReconstructionInput, ReconstructionResult } from '../../reconstruction/types.js';
import type { ProcessMessage, ProcessRequest } from './processMessages.js';

// `.ts` under tsx, whose loader the child inherits, and `.js` in dist/.
const ENTRY_URL = new URL(`reconstructionProcess${extname(import.meta.url)}`, import.meta.url);

/**
 * Inference and meshing block the event loop and may crash in native code. In a process of their
 * own they delay no heartbeat, stop at once when `signal` aborts, and return all their memory.
 */
export function reconstructInChildProcess(
  { photos, quality, onStage, signal }: ReconstructionInput & { signal: AbortSignal },
  entryUrl = ENTRY_URL
): Promise<ReconstructionResult> {
  const child = fork(entryUrl, {
    env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
    serialization: 'advanced',
    signal,
    killSignal: 'SIGKILL',
  });
  return new Promise<ReconstructionResult>((resolve, reject) => {
    child.on('message', (message: ProcessMessage) => {
      switch (message.type) {
        case 'stage':
          return onStage?.(message.stage);
        case 'result':
          return resolve(message.result);
        case 'photoError':
          return reject(new ReconstructionError(message.code, message.angle, message.message));
        case 'internalError':
          return reject(message.error);
      }
    });
    child.on('error', reject);
    child.on('exit', (exitCode, exitSignal) => {
      reject(
        new Error(`The reconstruction process ended with ${exitSignal ?? `exit code ${exitCode}`}`)
      );
    });
    child.send({ photos, quality } satisfies ProcessRequest);
  }).finally(() => child.kill('SIGKILL'));
}
