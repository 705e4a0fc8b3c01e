import { useEffect } from 'react';

import type { RootScreenProps } from '~/navigation/routes';
import { deepLinkOpened, selectPendingLink } from '~/store/deepLinkSlice';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import type { DeepLink } from '~/utils/parseDeepLink';

type RootNavigation = RootScreenProps<'Tabs'>['navigation'];

function openDeepLink(navigation: RootNavigation, link: DeepLink): void {
  switch (link.type) {
    case 'build':
      if (link.arScalePercent === undefined) {
        navigation.push('BuildDetail', { buildId: link.buildId });
      } else {
        navigation.push('SharedLink', { buildId: link.buildId, scalePercent: link.arScalePercent });
      }
      break;
    case 'sharedBuild':
      navigation.push('SharedLink', { linkToken: link.token, scalePercent: link.arScalePercent });
      break;
    case 'profile':
      navigation.push('Profile', { handle: link.handle });
      break;
    case 'collection':
      navigation.push('Collection', { collectionId: link.collectionId });
      break;
  }
}

/**
 * Opens a received link on top of the current screen. The tab navigator calls this, so a link waits
 * until sign-in and profile setup are complete, and always has the tabs underneath it.
 */
export function usePendingDeepLink(navigation: RootNavigation): void {
  const dispatch = useAppDispatch();
  const pendingLink = useAppSelector(selectPendingLink);

  useEffect(() => {
    if (pendingLink) {
      dispatch(deepLinkOpened());
      openDeepLink(navigation, pendingLink);
    }
  }, [dispatch, navigation, pendingLink]);
}
