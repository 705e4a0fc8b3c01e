import { createStackNavigator } from '@react-navigation/stack';
import { act } from '@testing-library/react-native';

import { addFocusGuard } from '~/navigation/addFocusGuard';
import type { RootStackParamList } from '~/navigation/routes';
import { BuildDetailsFormScreen } from '~/screens/capture/BuildDetailsFormScreen';
import { CameraScreen } from '~/screens/capture/CameraScreen';
import { CaptureScreen } from '~/screens/capture/CaptureScreen';
import type { Account, Angle } from '~/store/api';
import type { Draft } from '~/store/drafts/Draft';
import { selectDrafts } from '~/store/drafts/draftSelectors';
import { draftCreated } from '~/store/drafts/draftsSlice';
import { captureTipsSeen } from '~/store/preferencesSlice';

import { createDraft, createDraftPhoto, stubUploadRoutes } from './draftFactories';
import { createAccount, createPlan } from './factories';
import { createFakeServices } from './fakeServices';
import { renderWithProviders } from './render';

const Stack = createStackNavigator<RootStackParamList>();

interface CaptureOptions {
  account?: Account;
  /** Opens the draft `draft-1` with a photo in each of these slots. */
  filledAngles?: Angle[];
  draft?: Partial<Draft>;
  hasSeenTips?: boolean;
}

export function createPaidAccount(id: 'builder' | 'master', remaining = 2) {
  const [maxPhotoCount, limit] = id === 'master' ? [4, 15] : [3, 8];
  return createAccount({
    plan: createPlan({ id, maxPhotoCount }),
    // Noon, so that the date is the same in the time zone of any test machine.
    quota: { limit, remaining, period: 'month', resetsAt: '2026-02-01T12:00:00' },
  });
}

/** Renders the three capture screens in a stack whose `Tabs` route is the Capture tab. */
export async function renderCapture({
  account,
  filledAngles,
  draft,
  hasSeenTips = true,
}: CaptureOptions = {}) {
  const services = createFakeServices({ account });
  services.server.stubRoute('GET /collections', { items: [] });
  services.server.stubRoute('GET /themes', { items: [] });
  stubUploadRoutes(services);
  const { navigation, store } = await renderWithProviders(
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: 'none' }}
      UNSTABLE_router={addFocusGuard}>
      <Stack.Screen name="Tabs" component={CaptureScreen} />
      <Stack.Screen name="Camera" component={CameraScreen} />
      <Stack.Screen name="BuildDetailsForm" component={BuildDetailsFormScreen} />
      <Stack.Screen name="Paywall">{() => null}</Stack.Screen>
    </Stack.Navigator>,
    services
  );
  await act(async () => {
    if (hasSeenTips) {
      store.dispatch(captureTipsSeen());
    }
    if (filledAngles) {
      const photos = Object.fromEntries(
        filledAngles.map((angle) => [angle, createDraftPhoto(services, angle)])
      );
      store.dispatch(draftCreated(createDraft({ photos, ...draft })));
    }
  });
  return {
    services,
    getRoute: () => navigation.getCurrentRoute(),
    getDraft: () => selectDrafts(store.getState())[0],
  };
}
