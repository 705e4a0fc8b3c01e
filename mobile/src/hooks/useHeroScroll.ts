import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { sizes } from '~/styles/theme';

export interface HeroScroll {
  /** The hero's bottom edge has scrolled under the header. */
  isCollapsed: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** `heroHeight` is in points and excludes the status bar. */
export function useHeroScroll(heroHeight: number): HeroScroll {
  const [isCollapsed, setIsCollapsed] = useState(false);

  return {
    isCollapsed,
    onScroll: ({ nativeEvent }) =>
      setIsCollapsed(nativeEvent.contentOffset.y > heroHeight - sizes.header),
  };
}
