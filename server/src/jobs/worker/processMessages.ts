import type { ReconstructionErrorCode } from '../../reconstruction/ReconstructionError.js';
import type {
  PhotoAngle,
  ReconstructionInput,
  ReconstructionResult,
  ReconstructionStage,
} from '../../reconstruction/types.js';

/** The worker's only message to a reconstruction process. */
export type ProcessRequest = Omit<ReconstructionInput, 'onStage'>;

/** A reconstruction process sends its stages and then one of the other messages. */
export type ProcessMessage =
  | { type: 'stage'; stage: ReconstructionStage }
  | { type: 'result'; result: ReconstructionResult }
  | { type: 'photoError'; code: ReconstructionErrorCode; angle: PhotoAngle | null; message: string }
  | { type: 'internalError'; error: unknown };
