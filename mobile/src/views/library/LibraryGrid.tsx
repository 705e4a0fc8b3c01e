import { memo, useCallback, useEffect, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { BuildGrid } from '~/components/builds/BuildGrid';
import { DraftTile } from '~/components/drafts/DraftTile';
import { OwnBuildTile } from '~/components/library/OwnBuildTile';
import { useTabListRef } from '~/hooks/discover/useTabListRef';
import type { MyBuilds, MyBuildsProps } from '~/hooks/library/useMyBuilds';
import type { LibraryItem } from '~/utils/library/libraryItems';
import { LibraryEmptyView } from '~/views/library/LibraryEmptyView';
import { LibrarySummary } from '~/views/library/LibrarySummary';

const getItemId = ({ id }: LibraryItem): string => id;
const getItemKind = ({ kind }: LibraryItem): string => kind;

export function LibraryGrid({ myBuilds }: MyBuildsProps): ReactElement {
  const { filters, selectedIds, openItem, setSelected, setSheet } = myBuilds;
  const listRef = useTabListRef<LibraryItem>();
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [filters, listRef]
  );

  const renderTile = useCallback(
    (item: LibraryItem) => (
      <LibraryTile
        item={item}
        isSelected={selectedIds?.has(item.id)}
        openItem={openItem}
        setSelected={setSelected}
        setSheet={setSheet}
      />
    ),
    [openItem, selectedIds, setSelected, setSheet]
  );

  return (
    <BuildGrid
      ref={listRef}
      data={myBuilds.visibleItems}
      keyExtractor={getItemId}
      getItemType={getItemKind}
      renderTile={renderTile}
      isLoading={!myBuilds.hasSynced && !myBuilds.error}
      isRefreshing={myBuilds.isRefreshing}
      onRefresh={myBuilds.refresh}
      ListHeaderComponent={<LibrarySummary myBuilds={myBuilds} />}
      ListEmptyComponent={<LibraryEmptyView myBuilds={myBuilds} />}
    />
  );
}

type LibraryTileProps = Pick<MyBuilds, 'openItem' | 'setSelected' | 'setSheet'> & {
  item: LibraryItem;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
};

/** Items are recreated at every step of an upload, so they are compared by their fields. */
function areTilePropsEqual(
  { item: previousItem, ...previousProps }: LibraryTileProps,
  { item, ...props }: LibraryTileProps
): boolean {
  return shallowEqual(previousItem, item) && shallowEqual(previousProps, props);
}

const LibraryTile = memo(function LibraryTile({
  item,
  isSelected,
  openItem,
  setSelected,
  setSheet,
}: LibraryTileProps): ReactElement {
  const tileProps =
    isSelected === undefined
      ? {
          onPress: () => openItem(item),
          onOpenMenu: () => setSheet({ name: 'menu', itemIds: [item.id] }),
        }
      : { isSelected, onPress: () => setSelected([item.id], !isSelected) };

  return item.kind === 'draft' ? (
    <DraftTile draft={item} {...tileProps} />
  ) : (
    <OwnBuildTile build={item} {...tileProps} />
  );
}, areTilePropsEqual);
