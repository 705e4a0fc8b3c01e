import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useTheme } from 'styled-components/native';

import { OverlayProvider } from '~/components/overlays/OverlayProvider';
import { useServices } from '~/contexts/ServicesContext';
import type { RootStackParamList } from '~/navigation/routes';
import type { AppTheme } from '~/styles/theme';

export function AppNavigationContainer({ children }: PropsWithChildren): ReactElement {
  const { crashReporting } = useServices();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  // Only the name is recorded: parameters hold handles and link tokens.
  function recordCurrentRoute(): void {
    const route = navigationRef.getCurrentRoute();
    if (route) {
      crashReporting.recordNavigation(route.name);
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={recordCurrentRoute}
      onStateChange={recordCurrentRoute}>
      <OverlayProvider>{children}</OverlayProvider>
    </NavigationContainer>
  );
}

function createNavigationTheme({ scheme, colors }: AppTheme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
