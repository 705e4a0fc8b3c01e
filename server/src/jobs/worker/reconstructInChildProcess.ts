import { ReconstructionError } from '../../reconstruction/ReconstructionError.js';
import type { ReconstructionInput, ReconstructionResult } from '../../reconstruction/types.js';
import { callChildProcess, resolveEntryUrl } from '../../shared/childProcess.js';
import type { ReconstructionOutcome } from './reconstructionProcess.js';

const ENTRY_URL = resolveEntryUrl('reconstructionProcess', import.meta.url);

/** In the worker's own process, inference and meshing would delay its heartbeats. */
export async function reconstructInChildProcess({
  photos,
  quality,
  onStage,
  signal,
}: ReconstructionInput & { signal: AbortSignal }): Promise<ReconstructionResult> {
  const input: ReconstructionInput = { photos, quality };
  const outcome: ReconstructionOutcome = await callChildProcess(ENTRY_URL, input, {
    onProgress: onStage,
    signal,
  });
  if ('result' in outcome) return outcome.result;
  throw new ReconstructionError(outcome.code, outcome.angle, outcome.message);
}
