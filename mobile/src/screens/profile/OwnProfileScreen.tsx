import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { useOwnProfile } from '~/hooks/useAccount';
import { api } from '~/store/api';
import { ProfileView } from '~/views/profile/ProfileView';

const MAX_COUNT_AGE_SECONDS = 60;

export function OwnProfileScreen(): ReactElement {
  const { handle } = useOwnProfile();
  // A tab stays mounted, and other users change its follower count.
  const prefetchProfile = api.usePrefetch('getProfile', { ifOlderThan: MAX_COUNT_AGE_SECONDS });
  useFocusEffect(
    useCallback(() => {
      void prefetchProfile({ handle });
    }, [handle, prefetchProfile])
  );

  return <ProfileView key={handle} isOwn handle={handle} />;
}
