import type { ViewStyle } from 'react-native';

import { FOOTER_FADE_HEIGHT } from '~/components/layout/FooterFade';
import { useBottomInset } from '~/components/layout/useBottomInset';
import { spacing } from '~/styles/theme';

/** Content container style of a scrolling screen. With a footer, the footer takes the inset. */
export function useContentStyle(hasFooter: boolean): ViewStyle {
  const bottomInset = useBottomInset();

  return {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingBottom: hasFooter ? FOOTER_FADE_HEIGHT : spacing.lg + bottomInset,
  };
}
