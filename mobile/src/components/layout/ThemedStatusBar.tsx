import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

/** Matches the status bar to a nested theme while the enclosing screen is focused. */
export function ThemedStatusBar(): ReactElement | null {
  const { scheme } = useTheme();

  return useIsFocused() ? <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} /> : null;
}
