import { RootNavigator } from '~/navigation/RootNavigator';

import type { FakeServices } from './fakeServices';
import { renderWithProviders } from './render';

/** Renders the real navigator. Open a screen with `act(() => navigation.navigate('Settings'))`. */
export function renderApp(services?: FakeServices) {
  return renderWithProviders(<RootNavigator />, services);
}
