import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { sizes } from '~/styles/theme';

const FADE_TIMING = { duration: 150 };

type HeroHeaderProps = {
  /** Shown only while `isCollapsed`. */
  title?: string;
  isCollapsed: boolean;
  onBack?: () => void;
  backKind?: 'back' | 'close';
  actions?: ReactNode;
};

/** Floats over a hero, and turns opaque so that scrolled content stays clear of the status bar. */
export function HeroHeader({ title, isCollapsed, ...headerProps }: HeroHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 1 : 0, FADE_TIMING),
  }));

  return (
    <>
      <Bar style={[{ height: insets.top + sizes.header }, fadeStyle]} $isOpaque={isCollapsed} />
      <ScreenHeader isOverlay title={isCollapsed ? title : undefined} {...headerProps} />
    </>
  );
}

const Bar = styled(Animated.View)<{ $isOpaque: boolean }>`
  position: absolute;
  top: 0;
  right: 0;
  left: 0;
  z-index: 1;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.background};
  pointer-events: ${({ $isOpaque }) => ($isOpaque ? 'auto' : 'none')};
`;
