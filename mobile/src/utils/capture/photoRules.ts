import type { Angle } from '~/store/api';

export const MIN_SHORT_SIDE_PX = 1024;
export const MAX_LONG_SIDE_PX = 2048;
const MAX_ASPECT_RATIO = 2;

type PhotoSize = { width: number; height: number };

/** Why a photo was not put into its slot. */
export type PhotoRefusal =
  | ({ reason: 'tooSmall' } & PhotoSize)
  | { reason: 'duplicate'; otherAngle: Angle }
  | { reason: 'tooWide' | 'unreadable' | 'notSaved' };

/** Checks the compressed size. Compression also makes a panorama too small, so its shape is first. */
export function checkPhotoSize({ width, height }: PhotoSize): PhotoRefusal | null {
  const shortSide = Math.min(width, height);
  if (Math.max(width, height) > shortSide * MAX_ASPECT_RATIO) {
    return { reason: 'tooWide' };
  }
  return shortSide < MIN_SHORT_SIDE_PX ? { reason: 'tooSmall', width, height } : null;
}
