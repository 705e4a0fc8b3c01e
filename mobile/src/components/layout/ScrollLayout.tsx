import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { AppRefreshControl } from '~/atoms/lists/AppRefreshControl';
import { ScreenFooter } from '~/components/layout/ScreenFooter';
import { useContentStyle } from '~/components/layout/useContentStyle';

type ScrollLayoutProps = ScrollViewProps & {
  ref?: Ref<ScrollView>;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  onRefresh?: () => void;
  isRefreshing?: boolean;
};

/** Scrolling body of a screen without text inputs. */
export function ScrollLayout({
  footer,
  onRefresh,
  isRefreshing = false,
  contentContainerStyle,
  ...scrollProps
}: ScrollLayoutProps): ReactElement {
  const hasFooter = Boolean(footer);
  const contentStyle = useContentStyle(hasFooter);

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, contentContainerStyle]}
        refreshControl={
          onRefresh && <AppRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
        }
        {...scrollProps}
      />
      {hasFooter && <ScreenFooter>{footer}</ScreenFooter>}
    </>
  );
}
