import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 660;

/** True on the smallest phones and in split screen. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
