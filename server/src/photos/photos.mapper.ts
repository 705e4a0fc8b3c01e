import type { Viewer } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { createMediaUrl } from '../media/mediaUrls.js';
import type { PhotoRow } from '../shared/database/tables/photos.js';
import type { Photo, UploadSlot } from './photos.schemas.js';

/** Omits the slots whose upload is unfinished. */
export function mapPhotos(context: Context, viewer: Viewer, slots: PhotoRow[]): Photo[] {
  return slots.flatMap(({ angle, imageKey, smallImageKey }) => {
    if (imageKey === null || smallImageKey === null) return [];
    return {
      angle,
      url: createMediaUrl(context, viewer, imageKey),
      smallUrl: createMediaUrl(context, viewer, smallImageKey),
    };
  });
}

export function mapUploadSlot(slot: PhotoRow): UploadSlot {
  const { angle, uploadId, receivedBytes, totalBytes } = slot;
  return { angle, uploadId, receivedBytes, totalBytes, isComplete: slot.imageKey !== null };
}
