import type { PhotoAngle } from './types.js';

export const RECONSTRUCTION_ERROR_CODES = [
  'no_build_found',
  'build_too_small',
  'build_out_of_frame',
  'photo_too_dark',
  'photo_too_blurry',
  'different_builds',
  'reconstruction_failed',
] as const;
export type ReconstructionErrorCode = (typeof RECONSTRUCTION_ERROR_CODES)[number];

/** A failure caused by the photos. It is deterministic, so a retry with the same photos fails too. */
export class ReconstructionError extends Error {
  override readonly name = 'ReconstructionError';

  constructor(
    readonly code: ReconstructionErrorCode,
    /** The photo to retake, or null if no single photo is the cause. */
    readonly angle: PhotoAngle | null,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
  }
}
