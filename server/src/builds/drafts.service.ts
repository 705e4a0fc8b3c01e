import { and, eq, lt } from 'drizzle-orm';

import { assertCollectionOwned } from '../collections/collections.service.js';
import type { Context } from '../context.js';
import { mapUploadSlot } from '../photos/photos.mapper.js';
import { listPhotoSlots, setPhotoSlots } from '../photos/photos.service.js';
import { assertModelAllowed } from '../quotas/quotas.service.js';
import { builds } from '../shared/database/tables/builds.js';
import type { UserRow } from '../shared/database/tables/users.js';
import { runUserTransaction, type Transaction } from '../shared/database/transaction.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { addMilliseconds, MS_PER_DAY } from '../shared/time.js';
import { getOwnedBuild } from './buildQueries.js';
import type { BuildUpload, CreateBuildInput } from './builds.schemas.js';
import { clearEmptyTexts } from './builds.service.js';
import { assertBuildIdNeverPublished } from './publishedBuildIds.js';

// A draft is a build with status `uploading`.

const MAX_DRAFT_COUNT = 20;
const DRAFT_LIFETIME_MS = 7 * MS_PER_DAY;
const EMPTY_DETAILS = { description: null, pieceCount: null, setNumber: null, collectionId: null };

async function assertWithinDraftLimit(transaction: Transaction, userId: string): Promise<void> {
  const draftCount = await transaction.$count(
    builds,
    and(eq(builds.ownerId, userId), eq(builds.status, 'uploading'))
  );
  if (draftCount > MAX_DRAFT_COUNT) {
    throw new ApiError(
      'upload_limit_reached',
      `A user has at most ${MAX_DRAFT_COUNT} builds with status uploading`
    );
  }
}

/**
 * Creates the draft or replaces its details and angles, and reports where each upload resumes.
 * A build that already has a job is left as it is. A failed check rolls the insertion back.
 */
export function saveDraft(
  { database, getCurrentTime }: Context,
  user: UserRow,
  { id, angles, ...details }: CreateBuildInput
): Promise<BuildUpload> {
  return runUserTransaction(database, user.id, async (transaction) => {
    const { title, theme } = details;
    await transaction
      .insert(builds)
      .values({ id, ownerId: user.id, title, theme, createdAt: getCurrentTime() })
      .onConflictDoNothing();
    const { status } = await getOwnedBuild(transaction, user.id, id);
    if (status === 'uploading') {
      await assertBuildIdNeverPublished(transaction, id);
      await assertModelAllowed(transaction, user, angles.length, getCurrentTime());
      await assertWithinDraftLimit(transaction, user.id);
      await assertCollectionOwned(transaction, user.id, details.collectionId);
      await transaction
        .update(builds)
        .set(clearEmptyTexts({ ...EMPTY_DETAILS, ...details }))
        .where(eq(builds.id, id));
      await setPhotoSlots(transaction, id, angles);
    }
    return { id, status, uploads: (await listPhotoSlots(transaction, id)).map(mapUploadSlot) };
  });
}

export async function deleteExpiredDrafts({ database, getCurrentTime }: Context): Promise<void> {
  const isExpired = and(
    eq(builds.status, 'uploading'),
    lt(builds.createdAt, addMilliseconds(getCurrentTime(), -DRAFT_LIFETIME_MS))
  );
  const owners = await database
    .selectDistinct({ id: builds.ownerId })
    .from(builds)
    .where(isExpired);
  for (const owner of owners) {
    await runUserTransaction(database, owner.id, (transaction) =>
      transaction.delete(builds).where(and(eq(builds.ownerId, owner.id), isExpired))
    );
  }
}
