import type { ReconstructionInput, ReconstructionResult } from '../../reconstruction/types.js';

export interface GenerationRequest extends ReconstructionInput {
  ownerId: string;
  /** Aborting it stops the work and rejects the promise. */
  signal: AbortSignal;
}

/** Rejects with a `ReconstructionError` when the photos are the cause. */
export type ModelGenerator = (request: GenerationRequest) => Promise<ReconstructionResult>;
