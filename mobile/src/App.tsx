import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { useTheme } from 'styled-components/native';

import { AppProviders } from '~/AppProviders';
import { useDeviceEvents } from '~/hooks/app/useDeviceEvents';
import { useNativeTheme } from '~/hooks/app/useNativeTheme';
import { AppNavigationContainer } from '~/navigation/AppNavigationContainer';
import { RootNavigator } from '~/navigation/RootNavigator';
import { DraftReadErrorScreen } from '~/screens/capture/DraftReadErrorScreen';
import type { Services } from '~/services/Services';
import { createAppStore } from '~/store/createAppStore';
import { selectHasDraftReadFailed } from '~/store/drafts/draftSelectors';
import { useAppSelector } from '~/store/hooks';
import { selectSessionStatus } from '~/store/sessionSlice';
import { useAppFonts } from '~/styles/useAppFonts';
import { ErrorBoundary } from '~/views/app/ErrorBoundary';

type AppProps = { services: Services };

export function App({ services }: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(services));

  return (
    <AppProviders services={services} store={store}>
      <AppContent services={services} />
    </AppProviders>
  );
}

function AppContent({ services }: AppProps): ReactElement | null {
  const { scheme } = useTheme();
  const areFontsReady = useAppFonts();
  const sessionStatus = useAppSelector(selectSessionStatus);
  const hasDraftReadFailed = useAppSelector(selectHasDraftReadFailed);
  const isReady = areFontsReady && (sessionStatus !== 'restoring' || hasDraftReadFailed);
  useDeviceEvents();
  useNativeTheme();

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary onError={services.crashReporting.reportError}>
        {hasDraftReadFailed ? (
          <DraftReadErrorScreen />
        ) : (
          <AppNavigationContainer>
            <RootNavigator />
          </AppNavigationContainer>
        )}
      </ErrorBoundary>
    </>
  );
}
