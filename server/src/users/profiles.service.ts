import type { BuildSummary } from '../builds/builds.schemas.js';
import type { Viewer } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { getFollowSummary } from '../follows/followQueries.js';
import type { Page } from '../shared/http/pagination.js';
import type { ThemedPageQuery } from '../themes/themes.schemas.js';
import {
  countProfileBuilds,
  listPinnedBuilds,
  listProfileBuilds,
} from './profileBuilds.service.js';
import type { Profile } from './profiles.schemas.js';
import { mapProfileDetails } from './users.mapper.js';
import { getVisibleUser } from './users.service.js';

export async function getProfile(
  context: Context,
  viewer: Viewer,
  handle: string
): Promise<Profile> {
  const user = await getVisibleUser(context, viewer, handle);
  const [pinnedBuilds, buildTotals, followSummary] = await Promise.all([
    listPinnedBuilds(context, viewer, user),
    countProfileBuilds(context, viewer, user.id),
    getFollowSummary(context, viewer, user.id),
  ]);
  return {
    ...mapProfileDetails(context, viewer, user),
    ...buildTotals,
    ...followSummary,
    pinnedBuilds,
    isOwn: user.id === viewer.userId,
    shareUrl: `${context.config.PUBLIC_URL}/u/${user.handle}`,
  };
}

export async function listUserBuilds(
  context: Context,
  viewer: Viewer,
  handle: string,
  query: ThemedPageQuery
): Promise<Page<BuildSummary>> {
  const user = await getVisibleUser(context, viewer, handle);
  return listProfileBuilds(context, viewer, user.id, query);
}
