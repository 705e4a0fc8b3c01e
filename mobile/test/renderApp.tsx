import { waitFor } from '@testing-library/react-native';

import { RootNavigator } from '~/navigation/RootNavigator';

import type { FakeServices } from './fakeServices';
import { renderWithProviders } from './render';

// React Navigation's transitions run on timers, which would update state outside `act`.
jest.useFakeTimers();

/** Renders the real navigator. Open a screen with `act(() => navigation.navigate('Settings'))`. */
export function renderApp(services?: FakeServices) {
  return renderWithProviders(<RootNavigator />, services);
}

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

export function waitForRoutes({ navigation }: RenderedApp, expectedNames: string[]) {
  return waitFor(() =>
    expect(navigation.getRootState()?.routes.map(({ name }) => name)).toEqual(expectedNames)
  );
}
