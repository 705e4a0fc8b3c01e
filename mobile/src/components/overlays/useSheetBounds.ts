import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '~/styles/theme';

type SheetBounds = { topInset: number; maxHeight: number };

/**
 * Bounds with which an open BottomSheetModal follows a window resize (split screen, foldables).
 * The modal ignores a change of `topInset`, so that value is fixed on mount. After a resize it also
 * ignores a move to offset 0 of its container, so `maxHeight` stays below the container's height.
 */
export function useSheetBounds(): SheetBounds {
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [topInset] = useState(insets.top);
  const topMargin = Math.max(insets.top + spacing.xxl, topInset + 1);

  return { topInset, maxHeight: windowHeight - topMargin };
}
