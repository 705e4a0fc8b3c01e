import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from 'styled-components/native';

/** Forwards all props: on Android, ScrollView injects `style` and `children` into this element. */
export function AppRefreshControl(props: RefreshControlProps): ReactElement {
  const { colors } = useTheme();

  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      {...props}
    />
  );
}
