import type { Appearance } from '~/styles/AppThemeProvider';

export interface AppearanceService {
  /** Applies to what the system draws for the app: the keyboard, pickers and the share sheet. */
  setNativeAppearance(appearance: Appearance): void;
}
