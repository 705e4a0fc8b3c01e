import { useTranslation } from 'react-i18next';

import { useDraftActions } from '~/hooks/drafts/useDraftActions';
import { useErrorMessage } from '~/hooks/useErrorMessage';
import { useToast } from '~/hooks/useToast';
import { useMoveBuildsMutation, type Collection } from '~/store/api';
import { splitItemIds, type LibraryItem } from '~/utils/library/libraryItems';

interface BuildMove {
  /** A null `collection` means Unsorted. Shows the result, and resolves to whether it succeeded. */
  moveBuilds: (items: LibraryItem[], collection: Collection | null) => Promise<boolean>;
  isMoving: boolean;
}

export function useMoveBuilds(): BuildMove {
  const { t } = useTranslation(['build', 'library']);
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const { moveDrafts } = useDraftActions();
  const [sendMove, { isLoading }] = useMoveBuildsMutation();

  return {
    isMoving: isLoading,
    async moveBuilds(items, collection) {
      const { buildIds, draftIds } = splitItemIds(items);
      const collectionId = collection?.id ?? null;
      if (buildIds.length > 0) {
        const { error } = await sendMove({ body: { buildIds, collectionId } });
        if (error) {
          showToast({ tone: 'error', message: getErrorMessage(error) });
          return false;
        }
      }
      moveDrafts(draftIds, collectionId);
      const name = collection?.name ?? t('library:collection.unsorted');
      showToast({ message: t('move.done', { count: items.length, name }) });
      return true;
    },
  };
}
