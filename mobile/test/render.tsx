import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from '~/AppProviders';
import { OverlayProvider } from '~/components/overlays/OverlayProvider';
import { useDeviceEvents } from '~/hooks/app/useDeviceEvents';
import type { RootStackParamList } from '~/navigation/routes';

import { createFakeServices, type FakeServices } from './fakeServices';
import { startStore } from './startStore';

function DeviceEvents() {
  useDeviceEvents();
  return null;
}

async function createEnvironment(services: FakeServices) {
  const store = await startStore(services);
  const navigation = createNavigationContainerRef<RootStackParamList>();
  const wrapper = ({ children }: PropsWithChildren) => (
    <AppProviders services={services} store={store}>
      <DeviceEvents />
      <NavigationContainer ref={navigation}>
        <OverlayProvider>{children}</OverlayProvider>
      </NavigationContainer>
    </AppProviders>
  );
  return { wrapper, services, store, navigation };
}

/** Renders a view or a component under every provider of the app. */
export async function renderWithProviders(element: ReactElement, services = createFakeServices()) {
  const { wrapper, ...environment } = await createEnvironment(services);
  const result = render(element, { wrapper });
  await act(async () => {});
  return { ...result, ...environment };
}

export async function renderHookWithProviders<Result>(
  useHook: () => Result,
  services = createFakeServices()
) {
  const { wrapper, ...environment } = await createEnvironment(services);
  return { ...renderHook(useHook, { wrapper }), ...environment };
}
