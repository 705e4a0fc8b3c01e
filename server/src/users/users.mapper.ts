import { getActivePlan } from '../billing/plans.js';
import type { Viewer } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { createMediaUrl } from '../media/mediaUrls.js';
import { type UserRow, users } from '../shared/database/tables/users.js';
import type { ProfileDetails, UserSummary } from './users.schemas.js';

export const USER_SUMMARY_COLUMNS = {
  id: users.id,
  handle: users.handle,
  displayName: users.displayName,
  avatarKey: users.avatarKey,
  profileColor: users.profileColor,
  plan: users.plan,
  planExpiresAt: users.planExpiresAt,
};

export type UserSummaryRow = Pick<UserRow, keyof typeof USER_SUMMARY_COLUMNS>;

/** `user` must have completed Profile setup, as every owner, follower and followee has. */
export function mapUserSummary(
  context: Context,
  viewer: Viewer,
  user: UserSummaryRow
): UserSummary {
  const { id, handle, displayName, avatarKey, profileColor } = user;
  if (handle === null || displayName === null) throw new Error(`User ${id} has no profile`);
  return {
    id,
    handle,
    displayName,
    avatarUrl: createMediaUrl(context, viewer, avatarKey),
    badge: getActivePlan(user, context.getCurrentTime()).badge,
    profileColor,
  };
}

export function mapProfileDetails(context: Context, viewer: Viewer, user: UserRow): ProfileDetails {
  const { bio, bannerPattern, favoriteThemes } = user;
  return { ...mapUserSummary(context, viewer, user), bio, bannerPattern, favoriteThemes };
}
