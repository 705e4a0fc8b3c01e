import { Appearance } from 'react-native';

import type { AppearanceService } from './AppearanceService';

export const deviceAppearance: AppearanceService = {
  setNativeAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
};
