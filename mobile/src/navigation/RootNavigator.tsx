import {
  createStackNavigator,
  type StackNavigationOptions,
  TransitionPresets,
} from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { useSessionStage } from '~/hooks/session/useSessionStage';
import { TabNavigator } from '~/navigation/TabNavigator';
import { addFocusGuard } from '~/navigation/addFocusGuard';
import type { RootStackParamList } from '~/navigation/routes';
import { usePendingDeepLink } from '~/navigation/usePendingDeepLink';
import { ArScreen } from '~/screens/ar/ArScreen';
import { AccountLoadingScreen } from '~/screens/auth/AccountLoadingScreen';
import { SignInScreen } from '~/screens/auth/SignInScreen';
import { PaywallScreen } from '~/screens/billing/PaywallScreen';
import { BuildDetailScreen } from '~/screens/build/BuildDetailScreen';
import { EditBuildScreen } from '~/screens/build/EditBuildScreen';
import { PhotoGalleryScreen } from '~/screens/build/PhotoGalleryScreen';
import { BuildDetailsFormScreen } from '~/screens/capture/BuildDetailsFormScreen';
import { CameraScreen } from '~/screens/capture/CameraScreen';
import { SetThemeScreen } from '~/screens/discover/SetThemeScreen';
import { CollectionEditorScreen } from '~/screens/library/CollectionEditorScreen';
import { ModerationQueueScreen } from '~/screens/moderation/ModerationQueueScreen';
import { CollectionScreen } from '~/screens/profile/CollectionScreen';
import { EditProfileScreen } from '~/screens/profile/EditProfileScreen';
import { FollowListScreen } from '~/screens/profile/FollowListScreen';
import { ProfileScreen } from '~/screens/profile/ProfileScreen';
import { ProfileSetupScreen } from '~/screens/profile/ProfileSetupScreen';
import { AboutScreen } from '~/screens/settings/AboutScreen';
import { BlockedBuildersScreen } from '~/screens/settings/BlockedBuildersScreen';
import { LicensesScreen } from '~/screens/settings/LicensesScreen';
import { SettingsScreen } from '~/screens/settings/SettingsScreen';
import { SharedLinkScreen } from '~/screens/sharing/SharedLinkScreen';
import { ViewerScreen } from '~/screens/viewer/ViewerScreen';

const Stack = createStackNavigator<RootStackParamList>();

/** Every screen draws its own header, and scrolls inside a card of the window's size. */
const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
/**
 * Unlike `animation: 'fade'`, the preset runs only where the stack animates by default. A push
 * without animation would stop a running fade, and leave the tabs transparent.
 */
const STAGE_OPTIONS: StackNavigationOptions = TransitionPresets.ModalFadeTransition;
const MODAL_OPTIONS: StackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
/** For screens with drag gestures of their own, which must never navigate back. */
const FULL_SCREEN_OPTIONS: StackNavigationOptions = { animation: 'fade', gestureEnabled: false };

/** Only the routes of the current session stage exist, so a stage change also navigates. */
export function RootNavigator(): ReactElement {
  const stage = useSessionStage();
  usePendingDeepLink(stage === 'ready');

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} UNSTABLE_router={addFocusGuard}>
      <Stack.Group screenOptions={STAGE_OPTIONS}>
        {stage === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {stage === 'loadingAccount' && (
          <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />
        )}
        {stage === 'profileSetup' && (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
        {stage === 'ready' && <Stack.Screen name="Tabs" component={TabNavigator} />}
      </Stack.Group>
      {stage === 'ready' && (
        <>
          <Stack.Screen name="BuildDetailsForm" component={BuildDetailsFormScreen} />
          <Stack.Screen name="BuildDetail" component={BuildDetailScreen} />
          <Stack.Screen name="SharedLink" component={SharedLinkScreen} />
          <Stack.Screen name="EditBuild" component={EditBuildScreen} />
          <Stack.Screen name="CollectionEditor" component={CollectionEditorScreen} />
          <Stack.Screen name="Collection" component={CollectionScreen} />
          <Stack.Screen name="SetTheme" component={SetThemeScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="FollowList" component={FollowListScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="BlockedBuilders" component={BlockedBuildersScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
          <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
          <Stack.Group screenOptions={MODAL_OPTIONS}>
            <Stack.Screen name="Camera" component={CameraScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
          <Stack.Group screenOptions={FULL_SCREEN_OPTIONS}>
            <Stack.Screen name="Viewer" component={ViewerScreen} />
            <Stack.Screen name="Ar" component={ArScreen} />
            <Stack.Screen name="PhotoGallery" component={PhotoGalleryScreen} />
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}
