import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionPickerSheet } from '~/components/library/CollectionPickerSheet';
import { useMoveBuilds } from '~/hooks/build/useMoveBuilds';
import type { LibraryItem } from '~/utils/library/libraryItems';

type MoveBuildsSheetProps = { items: LibraryItem[]; onClose: () => void; onMoved?: () => void };

export function MoveBuildsSheet({ items, onClose, onMoved }: MoveBuildsSheetProps): ReactElement {
  const { t } = useTranslation('build');
  const { moveBuilds } = useMoveBuilds();
  const collectionIds = [...new Set(items.map(({ collectionId }) => collectionId))];

  return (
    <CollectionPickerSheet
      isOpen
      title={t('move.title', { count: items.length })}
      selectedId={collectionIds.length === 1 ? collectionIds[0] : undefined}
      onClose={onClose}
      onSelect={async (collection) => {
        if (await moveBuilds(items, collection)) {
          onMoved?.();
        }
      }}
    />
  );
}
