import '~/i18n';

import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { AccountProvider } from '~/contexts/AccountContext';
import { ServicesContext } from '~/contexts/ServicesContext';
import type { Services } from '~/services/Services';
import type { AppStore } from '~/store/createAppStore';
import { useAppSelector } from '~/store/hooks';
import { selectAppearance } from '~/store/preferencesSlice';
import { AppThemeProvider } from '~/styles/AppThemeProvider';

type AppProvidersProps = PropsWithChildren<{ services: Services; store: AppStore }>;

export function AppProviders({ services, store, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <AccountProvider>
              <PreferredThemeProvider>{children}</PreferredThemeProvider>
            </AccountProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function PreferredThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useAppSelector(selectAppearance);

  return <AppThemeProvider appearance={appearance}>{children}</AppThemeProvider>;
}
