import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { RootStackParamList } from '~/navigation/routes';
import type { Build } from '~/store/api';

import { createAccount, createBuild, createPlan } from '../factories';
import { createFakeServices, type FakeServices } from '../fakeServices';
import { renderWithProviders } from '../render';

const Stack = createStackNavigator();
const ROUTE_NAMES = ['Tabs', 'BuildDetail', 'Viewer', 'Ar', 'SharedLink', 'Paywall'];

const EmptyScreen = () => null;

/** Services whose server has `build` and whose account is on the Free or the Builder plan. */
export function createBuildServices(planId: 'free' | 'builder', build: Build = createBuild()) {
  const isPaid = planId === 'builder';
  const plan = createPlan({ id: planId, hasAr: isPaid, hasExport: isPaid });
  const services = createFakeServices({ account: createAccount({ plan }) });
  services.server.stubRoute(`GET /builds/${build.id}`, build);
  services.files.contents.set(String(build.modelUrl), new Uint8Array([1]));
  return services;
}

/** Opens `component` as the route `name`, in a stack whose other screens are empty. */
export async function renderRoute<Name extends keyof RootStackParamList>(
  name: Name,
  component: ComponentType,
  params: RootStackParamList[Name],
  services: FakeServices
) {
  const result = await renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
      {[...new Set([...ROUTE_NAMES, name])].map((routeName) => (
        <Stack.Screen
          key={routeName}
          name={routeName}
          component={routeName === name ? component : EmptyScreen}
        />
      ))}
    </Stack.Navigator>,
    services
  );
  await act(async () => result.navigation.dispatch({ type: 'PUSH', payload: { name, params } }));

  /** The routes above the tabs. */
  const getRoutes = () =>
    result.navigation
      .getRootState()
      ?.routes.slice(1)
      .map((route) => ({ name: route.name, ...route.params }));
  return { ...result, getRoutes };
}

/** Waits for the control, presses it and flushes the promises that the press started. */
export async function pressControl(name: string, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(async () => {});
}
