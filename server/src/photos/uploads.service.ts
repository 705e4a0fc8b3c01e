import { and, eq } from 'drizzle-orm';

import { getOwnedBuild } from '../builds/buildQueries.js';
import type { Context } from '../context.js';
import { photoChunks, type PhotoRow, photos } from '../shared/database/tables/photos.js';
import { runUserTransaction, type Transaction } from '../shared/database/transaction.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { assertJpegSignature } from './decodeJpeg.js';
import { normalizePhoto } from './normalizePhoto.js';
import { mapUploadSlot } from './photos.mapper.js';
import type { ChunkQuery, UploadProgress } from './photos.schemas.js';
import { type StoredPhoto, storePhoto } from './photos.service.js';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export interface Chunk extends ChunkQuery {
  userId: string;
  buildId: string;
  data: Buffer;
}

function validateChunk({ offset, totalBytes, data }: Chunk): void {
  if (totalBytes > MAX_PHOTO_BYTES) {
    throw new ApiError('photo_too_large', `totalBytes ${totalBytes} exceeds ${MAX_PHOTO_BYTES}`);
  }
  if (data.length === 0 || offset + data.length > totalBytes) {
    throw new ApiError(
      'invalid_request',
      `A chunk of ${data.length} bytes at offset ${offset} is empty or exceeds totalBytes ${totalBytes}`
    );
  }
  if (offset === 0) assertJpegSignature(data);
}

function createOffsetError(receivedBytes: number): ApiError {
  return new ApiError('upload_offset_mismatch', `Expected offset ${receivedBytes}`, {
    receivedBytes,
  });
}

function isSameFile(slot: PhotoRow, chunk: Chunk): boolean {
  return slot.uploadId === chunk.uploadId && slot.totalBytes === chunk.totalBytes;
}

async function getOpenSlot(
  transaction: Transaction,
  { userId, buildId, angle }: Chunk
): Promise<PhotoRow> {
  const build = await getOwnedBuild(transaction, userId, buildId);
  if (build.status !== 'uploading') {
    throw new ApiError('upload_closed', `A build with status ${build.status} accepts no photos`);
  }
  const [slot] = await transaction
    .select()
    .from(photos)
    .where(and(eq(photos.buildId, buildId), eq(photos.angle, angle)));
  if (!slot)
    throw new ApiError('invalid_request', `angle ${angle} is not one of the build's angles`);
  return slot;
}

/** Deletes the slot's staged chunks and applies `changes`. */
async function rewriteSlot(
  transaction: Transaction,
  slotId: string,
  changes: Partial<PhotoRow>
): Promise<PhotoRow> {
  await transaction.delete(photoChunks).where(eq(photoChunks.photoId, slotId));
  const [slot] = await transaction
    .update(photos)
    .set(changes)
    .where(eq(photos.id, slotId))
    .returning();
  return slot;
}

/** Returns the slot that `chunk` continues. The first chunk of another file empties the slot. */
async function prepareSlot(transaction: Transaction, chunk: Chunk): Promise<PhotoRow> {
  const slot = await getOpenSlot(transaction, chunk);
  const expectedOffset = isSameFile(slot, chunk) ? slot.receivedBytes : 0;
  if (chunk.offset !== expectedOffset) throw createOffsetError(expectedOffset);
  if (isSameFile(slot, chunk)) return slot;
  return rewriteSlot(transaction, slot.id, {
    uploadId: chunk.uploadId,
    totalBytes: chunk.totalBytes,
    receivedBytes: 0,
    imageKey: null,
    smallImageKey: null,
    imageHash: null,
  });
}

function stageChunk({ database }: Context, chunk: Chunk): Promise<UploadProgress> {
  return runUserTransaction(database, chunk.userId, async (transaction) => {
    const slot = await prepareSlot(transaction, chunk);
    const receivedBytes = chunk.offset + chunk.data.length;
    await transaction
      .insert(photoChunks)
      .values({ photoId: slot.id, byteOffset: chunk.offset, data: chunk.data });
    await transaction.update(photos).set({ receivedBytes }).where(eq(photos.id, slot.id));
    return { receivedBytes, isComplete: false };
  });
}

function assembleFile({ database }: Context, lastChunk: Chunk): Promise<Buffer> {
  return runUserTransaction(database, lastChunk.userId, async (transaction) => {
    const slot = await prepareSlot(transaction, lastChunk);
    const stagedChunks = await transaction
      .select()
      .from(photoChunks)
      .where(eq(photoChunks.photoId, slot.id))
      .orderBy(photoChunks.byteOffset);
    return Buffer.concat([...stagedChunks, lastChunk].map(({ data }) => data));
  });
}

function fillSlot({ database }: Context, lastChunk: Chunk, photo: StoredPhoto): Promise<PhotoRow> {
  return runUserTransaction(database, lastChunk.userId, async (transaction) => {
    const slot = await getOpenSlot(transaction, lastChunk);
    if (!isSameFile(slot, lastChunk)) throw createOffsetError(0);
    return rewriteSlot(transaction, slot.id, { ...photo, receivedBytes: slot.totalBytes });
  });
}

/**
 * The last chunk counts as received only once the photo is stored, so after any failure the client
 * sends it again. Decoding and storing run outside the transactions, to hold no connection.
 */
export async function uploadPhotoChunk(context: Context, chunk: Chunk): Promise<UploadProgress> {
  validateChunk(chunk);
  if (chunk.offset + chunk.data.length < chunk.totalBytes) return stageChunk(context, chunk);
  const photo = await normalizePhoto(await assembleFile(context, chunk));
  const storedPhoto = await storePhoto(context, chunk.buildId, photo);
  return mapUploadSlot(await fillSlot(context, chunk, storedPhoto));
}
