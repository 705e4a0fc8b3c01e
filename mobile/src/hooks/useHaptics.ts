import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { useCallback } from 'react';

import { useServices } from '~/contexts/ServicesContext';

const HAPTICS = {
  selection: () => selectionAsync(),
  lightImpact: () => impactAsync(ImpactFeedbackStyle.Light),
  mediumImpact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Returns a stable function that plays a haptic. A failure goes only to crash reporting. */
export function useHaptics(): (name: keyof typeof HAPTICS) => void {
  const { crashReporting } = useServices();

  return useCallback(
    (name) => {
      HAPTICS[name]().catch(crashReporting.reportError);
    },
    [crashReporting]
  );
}
