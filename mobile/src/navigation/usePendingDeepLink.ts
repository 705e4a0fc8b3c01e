import { useEffect } from 'react';

import { type RootNavigation, useRootNavigation } from '~/hooks/app/useRootNavigation';
import { deepLinkOpened, selectPendingLink } from '~/store/deepLinkSlice';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import type { DeepLink } from '~/utils/parseDeepLink';

function openDeepLink(navigation: RootNavigation, link: DeepLink): void {
  switch (link.type) {
    case 'build':
      if (link.arScalePercent === undefined) {
        navigation.pushScreen('BuildDetail', { buildId: link.buildId });
      } else {
        navigation.pushScreen('SharedLink', {
          buildId: link.buildId,
          scalePercent: link.arScalePercent,
        });
      }
      break;
    case 'sharedBuild':
      navigation.pushScreen('SharedLink', {
        linkToken: link.token,
        scalePercent: link.arScalePercent,
      });
      break;
    case 'profile':
      navigation.pushScreen('Profile', { handle: link.handle });
      break;
    case 'collection':
      navigation.pushScreen('Collection', { collectionId: link.collectionId });
      break;
  }
}

/**
 * Opens a received link on top of the current screen. The link waits until `areTabsMounted`, which
 * follows sign-in and profile setup. Call it above the root stack, whose effects must run first.
 */
export function usePendingDeepLink(areTabsMounted: boolean): void {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const pendingLink = useAppSelector(selectPendingLink);

  useEffect(() => {
    if (pendingLink && areTabsMounted) {
      dispatch(deepLinkOpened());
      openDeepLink(navigation, pendingLink);
    }
  }, [areTabsMounted, dispatch, navigation, pendingLink]);
}
