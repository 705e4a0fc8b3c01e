import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';

import { darkTheme, lightTheme, type ColorScheme } from '~/styles/theme';

export type Appearance = 'system' | ColorScheme;

type AppThemeProviderProps = PropsWithChildren<{ appearance: Appearance }>;

/** Providers nest: `appearance="dark"` around camera and AR controls keeps them dark. */
export function AppThemeProvider({ appearance, children }: AppThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeProvider theme={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeProvider>
  );
}
