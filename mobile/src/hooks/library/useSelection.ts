import { useCallback, useMemo, useState } from 'react';

import type { Collection } from '~/store/api';
import type { LibraryItem } from '~/utils/library/libraryItems';

interface SelectionState {
  /** Null outside selection mode. The selection is kept while the filters change. */
  selectedIds: ReadonlySet<string> | null;
  /** Set when the user is choosing the builds for this collection. */
  targetCollection?: Collection;
}

export interface Selection extends SelectionState {
  selectedItems: LibraryItem[];
  startSelection: (ids: string[], targetCollection?: Collection) => void;
  endSelection: () => void;
  setSelected: (ids: string[], isSelected: boolean) => void;
}

export function useSelection(items: LibraryItem[]): Selection {
  const [state, setState] = useState<SelectionState>({ selectedIds: null });

  const selectedItems = useMemo(
    () => items.filter(({ id }) => state.selectedIds?.has(id)),
    [items, state.selectedIds]
  );
  const startSelection = useCallback(
    (ids: string[], targetCollection?: Collection) =>
      setState({ selectedIds: new Set(ids), targetCollection }),
    []
  );
  const endSelection = useCallback(() => setState({ selectedIds: null }), []);
  const setSelected = useCallback((ids: string[], isSelected: boolean) => {
    setState((previousState) => {
      const selectedIds = new Set(previousState.selectedIds);
      ids.forEach((id) => (isSelected ? selectedIds.add(id) : selectedIds.delete(id)));
      return { ...previousState, selectedIds };
    });
  }, []);

  return { ...state, selectedItems, startSelection, endSelection, setSelected };
}
