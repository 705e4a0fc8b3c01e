import { createHash } from 'node:crypto';

import { and, eq, notInArray } from 'drizzle-orm';

import type { Context } from '../context.js';
import { readMedia, storeMedia } from '../media/media.service.js';
import { type InputPhoto, PHOTO_ANGLES, type PhotoAngle } from '../reconstruction/types.js';
import type { Queryable } from '../shared/database/database.js';
import { type PhotoRow, photos } from '../shared/database/tables/photos.js';
import { ApiError } from '../shared/errors/ApiError.js';
import type { NormalizedPhoto } from './normalizePhoto.js';

export type StoredPhoto = Pick<PhotoRow, 'imageKey' | 'smallImageKey' | 'imageHash'>;

export async function storePhoto(
  context: Context,
  buildId: string,
  { image, smallImage }: NormalizedPhoto
): Promise<StoredPhoto> {
  return {
    imageKey: await storeMedia(context, 'photo', buildId, image),
    smallImageKey: await storeMedia(context, 'photo', buildId, smallImage),
    imageHash: createHash('sha256').update(image).digest('hex'),
  };
}

export function listPhotoSlots(database: Queryable, buildId: string): Promise<PhotoRow[]> {
  return database.select().from(photos).where(eq(photos.buildId, buildId)).orderBy(photos.order);
}

/** Adds an empty slot for each new angle and drops the slots of unlisted angles. */
export async function setPhotoSlots(
  database: Queryable,
  buildId: string,
  angles: PhotoAngle[]
): Promise<void> {
  await database
    .delete(photos)
    .where(and(eq(photos.buildId, buildId), notInArray(photos.angle, angles)));
  await database
    .insert(photos)
    .values(angles.map((angle) => ({ buildId, angle, order: PHOTO_ANGLES.indexOf(angle) })))
    .onConflictDoNothing();
}

/** Duplicates are refused here and not at upload, where a swap of two slots has one for a moment. */
export function assertPhotosReady(slots: PhotoRow[]): void {
  for (const slot of slots) {
    if (slot.imageKey === null) {
      throw new ApiError('photos_incomplete', `The upload of angle ${slot.angle} is unfinished`);
    }
    const original = slots.find(
      (other) => other.order < slot.order && other.imageHash === slot.imageHash
    );
    if (original) {
      throw new ApiError(
        'photo_duplicate',
        `Angles ${original.angle} and ${slot.angle} hold the same photo`,
        {
          fields: { [slot.angle]: `duplicates ${original.angle}` },
        }
      );
    }
  }
}

export async function readPhotos(context: Context, buildId: string): Promise<InputPhoto[]> {
  const slots = await listPhotoSlots(context.database, buildId);
  return Promise.all(
    slots.map(async ({ angle, imageKey }) => {
      if (imageKey === null) throw new Error(`Build ${buildId} has no photo of angle ${angle}`);
      return { angle, image: await readMedia(context, imageKey) };
    })
  );
}
