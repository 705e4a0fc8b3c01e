import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { useIsOnline } from '~/hooks/useIsOnline';
import { api } from '~/store/api';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { selectLiveJobBuildIds } from '~/store/library/librarySlice';
import { BUILD_POLLING_INTERVAL_MS } from '~/utils/build/buildStatus';

const subscriptionOptions = {
  pollingInterval: BUILD_POLLING_INTERVAL_MS,
  skipPollingIfUnfocused: true,
};

/** Polls each build that has a live job, and no list. Build detail shares the same query. */
export function useJobPolling(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const buildIds = useAppSelector(selectLiveJobBuildIds, shallowEqual);

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    const subscriptions = buildIds.map((id) =>
      dispatch(api.endpoints.getBuild.initiate({ id }, { subscriptionOptions }))
    );
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [buildIds, dispatch, isOnline]);
}
