import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTheme } from 'styled-components/native';

import { useServices } from '~/contexts/ServicesContext';
import { useAppSelector } from '~/store/hooks';
import { selectAppearance } from '~/store/preferencesSlice';

/** Themes the system's controls, and the root view that shows behind transitions and the keyboard. */
export function useNativeTheme(): void {
  const { appearance } = useServices();
  const preferredAppearance = useAppSelector(selectAppearance);
  const { background } = useTheme().colors;

  useEffect(() => {
    appearance.setNativeAppearance(preferredAppearance);
  }, [appearance, preferredAppearance]);

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
}
