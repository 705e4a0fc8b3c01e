import type { ReactElement } from 'react';

import { useRouteHandle } from '~/hooks/profile/useRouteHandle';
import type { RootScreenProps } from '~/navigation/routes';
import { ProfileView } from '~/views/profile/ProfileView';

export function ProfileScreen({ navigation, route }: RootScreenProps<'Profile'>): ReactElement {
  const { handle, isOwn } = useRouteHandle(route.params.handle);

  return <ProfileView key={handle} handle={handle} isOwn={isOwn} onBack={navigation.goBack} />;
}
