import type { Profile } from '~/store/api';

/** Returns `profile` with the viewer's follow added or removed, follower count included. */
export function applyFollow(profile: Profile, isFollowing: boolean): Profile {
  const countChange = Number(isFollowing) - Number(profile.isFollowing);
  return { ...profile, isFollowing, followerCount: profile.followerCount + countChange };
}
