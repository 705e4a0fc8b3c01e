import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { Skeleton, SkeletonGroup } from '~/atoms/Skeleton';
import { TILE_ASPECT_RATIO } from '~/components/builds/BuildTile';
import { PagedList, type PagedListProps } from '~/components/layout/PagedList';
import { radii, spacing } from '~/styles/theme';

const COLUMN_COUNT = 2;
const HALF_GUTTER = spacing.md / 2;
const SKELETON_TILE_COUNT = 6;

type BuildGridProps<Item> = Omit<
  PagedListProps<Item>,
  'renderItem' | 'numColumns' | 'extraData'
> & {
  renderTile: (item: Item) => ReactElement;
  /** Shows the skeleton instead of `ListEmptyComponent` while `data` is empty. */
  isLoading?: boolean;
};

/** The cells carry the screen margin, so the header and the empty state span the full width. */
export function BuildGrid<Item>({
  renderTile,
  isLoading = false,
  ListEmptyComponent,
  ...listProps
}: BuildGridProps<Item>): ReactElement {
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => (
      <Cell $isFirstColumn={index % COLUMN_COUNT === 0}>{renderTile(item)}</Cell>
    ),
    [renderTile]
  );

  return (
    <PagedList
      {...listProps}
      numColumns={COLUMN_COUNT}
      renderItem={renderItem}
      // FlashList does not render a cell again for a new index, on which its padding depends.
      extraData={listProps.data}
      ListEmptyComponent={isLoading ? BuildGridSkeleton : ListEmptyComponent}
    />
  );
}

export function BuildGridSkeleton(): ReactElement {
  return (
    <SkeletonGrid>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <SkeletonCell key={index} $isFirstColumn={index % COLUMN_COUNT === 0}>
          <Skeleton aspectRatio={TILE_ASPECT_RATIO} radius={radii.card} />
          <Skeleton width="75%" height={16} />
          <Skeleton width="45%" height={14} />
        </SkeletonCell>
      ))}
    </SkeletonGrid>
  );
}

const Cell = styled.View<{ $isFirstColumn: boolean }>`
  padding-left: ${({ $isFirstColumn }) => ($isFirstColumn ? spacing.screen : HALF_GUTTER)}px;
  padding-right: ${({ $isFirstColumn }) => ($isFirstColumn ? HALF_GUTTER : spacing.screen)}px;
  padding-bottom: ${spacing.md}px;
`;

const SkeletonCell = styled(Cell)`
  gap: ${spacing.sm}px;
  width: ${100 / COLUMN_COUNT}%;
`;

const SkeletonGrid = styled(SkeletonGroup)`
  flex-flow: row wrap;
`;
