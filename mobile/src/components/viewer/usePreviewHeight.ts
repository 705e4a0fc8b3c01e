import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height of Build detail's hero, including the status bar that it extends under. */
export function usePreviewHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.min(0.88 * width, 0.46 * height)) + useSafeAreaInsets().top;
}
