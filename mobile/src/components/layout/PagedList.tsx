import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Keyboard } from 'react-native';

import { AppRefreshControl } from '~/atoms/lists/AppRefreshControl';
import { ListCell } from '~/components/layout/ListCell';
import { useBottomInset } from '~/components/layout/useBottomInset';
import { PagingFooter, type PagingFooterProps } from '~/components/states/PagingFooter';
import { spacing } from '~/styles/theme';

export type PagedListProps<Item> = Omit<
  FlashListProps<Item>,
  'refreshing' | 'onRefresh' | 'onEndReached'
> &
  PagingFooterProps & {
    ref?: Ref<FlashListRef<Item>>;
    onRefresh?: () => void;
    isRefreshing?: boolean;
  };

/** A FlashList with pull to refresh, a paging footer and the bottom inset. It has no side margins. */
export function PagedList<Item>({
  onRefresh,
  isRefreshing = false,
  onLoadMore,
  isLoadingMore,
  hasLoadMoreError,
  progressViewOffset,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();

  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      // FlashList's default anchors the first visible item, which hides items inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset + spacing.sm }}
      refreshControl={
        onRefresh && (
          <AppRefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            progressViewOffset={progressViewOffset}
          />
        )
      }
      onEndReached={isLoadingMore || hasLoadMoreError ? undefined : onLoadMore}
      onEndReachedThreshold={1}
      ListFooterComponent={
        <PagingFooter
          isLoadingMore={isLoadingMore}
          hasLoadMoreError={hasLoadMoreError}
          onLoadMore={onLoadMore}
        />
      }
      {...listProps}
    />
  );
}
