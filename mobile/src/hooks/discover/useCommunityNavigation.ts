import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { RootStackParamList, TabParamList } from '~/navigation/routes';
import type { SetThemeSlug } from '~/styles/setThemes';

interface CommunityNavigation {
  openBuild: (buildId: string) => void;
  openViewer: (buildId: string) => void;
  openProfile: (handle: string) => void;
  openFollowList: (params: RootStackParamList['FollowList']) => void;
  openCollection: (collectionId: string) => void;
  openSetTheme: (slug: SetThemeSlug) => void;
  openTab: (name: keyof TabParamList) => void;
}

/** Pushes each screen, so that Back retraces a path through several builds and profiles. */
export function useCommunityNavigation(): CommunityNavigation {
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();

  // The second press of a double tap arrives after the screen has lost focus.
  const pushScreen: typeof navigation.push = (...pushArguments) => {
    if (navigation.isFocused()) {
      navigation.push(...pushArguments);
    }
  };

  return {
    openBuild: (buildId) => pushScreen('BuildDetail', { buildId }),
    openViewer: (buildId) => navigation.navigate('Viewer', { buildId }),
    openProfile: (handle) => pushScreen('Profile', { handle }),
    openFollowList: (params) => pushScreen('FollowList', params),
    openCollection: (collectionId) => pushScreen('Collection', { collectionId }),
    openSetTheme: (slug) => pushScreen('SetTheme', { slug }),
    openTab: (screen) => navigation.popTo('Tabs', { screen }),
  };
}
