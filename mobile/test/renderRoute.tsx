import { createStackNavigator } from '@react-navigation/stack';
import { act } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { addFocusGuard } from '~/navigation/addFocusGuard';
import type { RootStackParamList } from '~/navigation/routes';

import type { FakeServices } from './fakeServices';
import { renderWithProviders } from './render';

const Stack = createStackNavigator();
const ROUTE_NAMES = ['Tabs', 'BuildDetail', 'Viewer', 'Ar', 'SharedLink', 'Paywall'];

const EmptyScreen = () => null;

/** Opens `component` as the route `name`, in a stack whose other screens are empty. */
export async function renderRoute<Name extends keyof RootStackParamList>(
  name: Name,
  component: ComponentType,
  params: RootStackParamList[Name],
  services: FakeServices
) {
  const result = await renderWithProviders(
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: 'none' }}
      UNSTABLE_router={addFocusGuard}>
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
