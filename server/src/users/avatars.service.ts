import { eq } from 'drizzle-orm';

import type { Context } from '../context.js';
import { storeMedia } from '../media/media.service.js';
import { decodeJpeg } from '../photos/decodeJpeg.js';
import { type UserRow, users } from '../shared/database/tables/users.js';

const AVATAR_SIDE_PX = 512;
const MAX_DECODED_SIDE_PX = 2048;

/** Stores the central square of `jpeg`, upright and without metadata. */
export async function saveAvatar(context: Context, userId: string, jpeg: Buffer): Promise<UserRow> {
  const { image, width, height } = await decodeJpeg(jpeg, MAX_DECODED_SIDE_PX);
  const side = Math.min(AVATAR_SIDE_PX, width, height);
  const webp = await image.resize(side, side).webp().toBuffer();
  return setAvatarKey(context, userId, await storeMedia(context, 'avatar', userId, webp));
}

/** A trigger queues the previous file for deletion. */
export async function setAvatarKey(
  { database }: Context,
  userId: string,
  avatarKey: string | null
): Promise<UserRow> {
  const [user] = await database
    .update(users)
    .set({ avatarKey })
    .where(eq(users.id, userId))
    .returning();
  return user;
}
