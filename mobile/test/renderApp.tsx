import { RootNavigator } from '~/navigation/RootNavigator';

import type { FakeServices } from './fakeServices';
import { renderWithProviders } from './render';

// React Navigation's transitions run on timers, which would update state outside `act`.
jest.useFakeTimers();

/** Renders the real navigator. Open a screen with `act(() => navigation.navigate('Settings'))`. */
export function renderApp(services?: FakeServices) {
  return renderWithProviders(<RootNavigator />, services);
}
