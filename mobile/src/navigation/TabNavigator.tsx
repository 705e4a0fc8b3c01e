import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useOfflinePrefetch } from '~/hooks/app/useOfflinePrefetch';
import { useEntitlementSync } from '~/hooks/billing/useEntitlementSync';
import { useUploadQueue } from '~/hooks/drafts/useUploadQueue';
import { useCompletionBanner } from '~/hooks/library/useCompletionBanner';
import { useJobPolling } from '~/hooks/library/useJobPolling';
import { TabBar } from '~/navigation/TabBar';
import type { TabParamList } from '~/navigation/routes';
import { CaptureScreen } from '~/screens/capture/CaptureScreen';
import { ExploreScreen } from '~/screens/discover/ExploreScreen';
import { SearchScreen } from '~/screens/discover/SearchScreen';
import { MyBuildsScreen } from '~/screens/library/MyBuildsScreen';
import { OwnProfileScreen } from '~/screens/profile/OwnProfileScreen';

const Tab = createBottomTabNavigator<TabParamList>();

/** Stays mounted for as long as a user with a profile is signed in. */
export function TabNavigator(): ReactElement {
  useOfflinePrefetch();
  useEntitlementSync();
  useUploadQueue();
  useJobPolling();
  useCompletionBanner();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Capture" component={CaptureScreen} />
      <Tab.Screen name="MyBuilds" component={MyBuildsScreen} />
      <Tab.Screen name="OwnProfile" component={OwnProfileScreen} />
    </Tab.Navigator>
  );
}
