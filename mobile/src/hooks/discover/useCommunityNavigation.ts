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

  return {
    openBuild: (buildId) => navigation.push('BuildDetail', { buildId }),
    openViewer: (buildId) => navigation.navigate('Viewer', { buildId }),
    openProfile: (handle) => navigation.push('Profile', { handle }),
    openFollowList: (params) => navigation.push('FollowList', params),
    openCollection: (collectionId) => navigation.push('Collection', { collectionId }),
    openSetTheme: (slug) => navigation.push('SetTheme', { slug }),
    openTab: (screen) => navigation.popTo('Tabs', { screen }),
  };
}
