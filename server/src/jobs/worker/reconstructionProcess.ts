import { ReconstructionError } from '../../reconstruction/ReconstructionError.js';
import { reconstructModel } from '../../reconstruction/reconstructModel.js';
import type {
  ReconstructionInput,
  ReconstructionResult,
  ReconstructionStage,
} from '../../reconstruction/types.js';
import { handleParentCall } from '../../shared/childProcess.js';

// The entry point of the child process that `reconstructInChildProcess` starts for one attempt.

/** A structured clone drops the class and the fields of a `ReconstructionError`. */
export type ReconstructionOutcome =
  { result: ReconstructionResult } | Pick<ReconstructionError, 'code' | 'angle' | 'message'>;

async function runReconstruction(
  input: ReconstructionInput,
  onStage: (stage: ReconstructionStage) => void
): Promise<ReconstructionOutcome> {
  try {
    return { result: await reconstructModel({ ...input, onStage }) };
  } catch (error) {
    if (!(error instanceof ReconstructionError)) throw error;
    return { code: error.code, angle: error.angle, message: error.message };
  }
}

handleParentCall(runReconstruction);
