import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Angle } from '~/store/api';
import type { SetThemeSlug } from '~/styles/setThemes';

export type PaywallReason = 'quota' | 'ar' | 'export' | 'photos' | 'upgrade';

export type BuildParams = {
  buildId: string;
  /** The token of the unlisted link through which the build was opened. */
  linkToken?: string;
};

export type TabParamList = {
  Explore: undefined;
  Search: undefined;
  Capture: undefined;
  MyBuilds: undefined;
  OwnProfile: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  AccountLoading: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  /** Fills the active draft. `angle` follows the slot that is being photographed. */
  Camera: { angle: Angle };
  BuildDetailsForm: { draftId: string };
  Paywall: { reason: PaywallReason };

  BuildDetail: BuildParams;
  /** Resolves an unlisted link, or one shared from AR at `scalePercent`, and then replaces itself. */
  SharedLink: { buildId?: string; linkToken?: string; scalePercent?: number };
  EditBuild: { buildId: string };
  PhotoGallery: BuildParams & { initialIndex: number };
  Viewer: BuildParams;
  Ar: BuildParams & { scalePercent?: number };

  /** Creates a collection when there is no `collectionId`. */
  CollectionEditor: { collectionId?: string };
  Collection: { collectionId: string };
  SetTheme: { slug: SetThemeSlug };

  Profile: { handle: string };
  EditProfile: undefined;
  FollowList: { handle: string; list: 'followers' | 'following' };

  Settings: undefined;
  BlockedBuilders: undefined;
  About: undefined;
  Licenses: undefined;
  ModerationQueue: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
