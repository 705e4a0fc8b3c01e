import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTheme } from 'styled-components/native';

/** Colours the native root view, which shows behind screen transitions and the keyboard. */
export function useRootViewColor(): void {
  const { background } = useTheme().colors;

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
}
