import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '~/store/sessionSlice';

/** The requested `isFollowing` by user id, while the server has not confirmed it. */
type PendingFollowsState = Partial<Record<string, boolean>>;

const initialState: PendingFollowsState = {};

export const pendingFollowsSlice = createSlice({
  name: 'pendingFollows',
  initialState,
  reducers: {
    followRequested(state, { payload }: PayloadAction<{ userId: string; isFollowing: boolean }>) {
      state[payload.userId] = payload.isFollowing;
    },
    followSettled(state, { payload: userId }: PayloadAction<string>) {
      delete state[userId];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: { selectPendingFollow: (state, userId: string) => state[userId] },
});

export const { followRequested, followSettled } = pendingFollowsSlice.actions;
export const { selectPendingFollow } = pendingFollowsSlice.selectors;
