import { api, type Builder, type SearchResults } from '~/store/api';
import type { AppThunk } from '~/store/types';
import { applyFollow } from '~/utils/profile/applyFollow';

import { followRequested, followSettled, selectPendingFollow } from './pendingFollowsSlice';

/**
 * Writes a confirmed follow into the cached responses, which are shown until they are refetched.
 * An entry whose last response was 404 has undefined data.
 */
const updateCachedFollow =
  (userId: string, isFollowing: boolean): AppThunk =>
  (dispatch, getState) => {
    const { selectCachedArgsForQuery, updateQueryData } = api.util;
    const updatePage = (page: { items: Builder[] } | SearchResults): void => {
      const builders = 'items' in page ? page.items : page.builders;
      const builder = builders.find(({ id }) => id === userId);
      if (builder) {
        builder.isFollowing = isFollowing;
      }
    };

    for (const args of selectCachedArgsForQuery(getState(), 'getProfile')) {
      dispatch(
        updateQueryData('getProfile', args, (profile) =>
          profile?.id === userId ? applyFollow(profile, isFollowing) : profile
        )
      );
    }
    for (const name of ['listFollowersPages', 'listFollowingPages', 'searchPages'] as const) {
      for (const args of selectCachedArgsForQuery(getState(), name)) {
        dispatch(updateQueryData(name, args, (data) => data?.pages.forEach(updatePage)));
      }
    }
    dispatch(updateQueryData('listSuggestedBuilders', undefined, updatePage));
  };

/**
 * Records the requested state at once, for the screens to show, and drops it if the request fails.
 * A builder has one request in flight at a time, so the last of several quick presses wins.
 */
export const changeFollow =
  (userId: string, isFollowing: boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const isRequestInFlight = selectPendingFollow(getState(), userId) !== undefined;
    dispatch(followRequested({ userId, isFollowing }));
    if (isRequestInFlight) {
      return;
    }
    try {
      await dispatch(sendFollow(userId, isFollowing));
    } finally {
      dispatch(followSettled(userId));
    }
  };

const sendFollow =
  (userId: string, isFollowing: boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { followUser, unfollowUser } = api.endpoints;
    const request = isFollowing
      ? dispatch(followUser.initiate({ body: { userId } }, { track: false }))
      : dispatch(unfollowUser.initiate({ userId }, { track: false }));
    await request.unwrap();
    dispatch(updateCachedFollow(userId, isFollowing));
    if (selectPendingFollow(getState(), userId) === !isFollowing) {
      await dispatch(sendFollow(userId, !isFollowing));
    }
  };
