import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { NewCollectionSheet } from '~/components/library/NewCollectionSheet';
import { ActionSheet, type SheetAction } from '~/components/overlays/ActionSheet';
import { OfflineBanner } from '~/components/states/OfflineBanner';
import { RetryNote } from '~/components/states/RetryNote';
import { useIsOnline } from '~/hooks/useIsOnline';
import { useQueryState } from '~/hooks/useQueryState';
import { type Collection, useListCollectionsQuery } from '~/store/api';
import { COLLECTION_ICONS } from '~/styles/collectionIcons';

type CollectionPickerSheetProps = {
  isOpen: boolean;
  title?: string;
  /** Null selects Unsorted; undefined selects nothing. */
  selectedId: string | null | undefined;
  /** Receives null for Unsorted. Called after `onClose`. */
  onSelect: (collection: Collection | null) => void;
  onClose: () => void;
};

/** Picks one of the user's collections, or creates one and picks it. */
export function CollectionPickerSheet({
  isOpen,
  title,
  selectedId,
  onSelect,
  onClose,
}: CollectionPickerSheetProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const isOnline = useIsOnline();
  const { data, error, refresh } = useQueryState(useListCollectionsQuery());
  const [isCreating, setIsCreating] = useState(false);

  const createOption = (collection: Collection | null): SheetAction => ({
    label: collection?.name ?? t('collection.unsorted'),
    description: collection
      ? t('collection.summary', {
          visibility: t(`collection.${collection.visibility}`),
          builds: t('common:counts.builds', { count: collection.buildCount }),
        })
      : undefined,
    icon: COLLECTION_ICONS[collection?.visibility ?? 'unsorted'],
    isSelected: selectedId === (collection?.id ?? null),
    onPress: () => onSelect(collection),
  });

  function handleCreated(collection: Collection): void {
    setIsCreating(false);
    onClose();
    onSelect(collection);
  }

  if (isOpen && isCreating) {
    return <NewCollectionSheet onCreated={handleCreated} onClose={() => setIsCreating(false)} />;
  }
  return (
    <ActionSheet
      isOpen={isOpen}
      title={title ?? t('collection.pickerTitle')}
      actions={[null, ...(data?.items ?? [])].map(createOption)}
      onClose={onClose}>
      {!isOnline && <OfflineBanner />}
      {isOnline && error && <RetryNote onRetry={refresh} />}
      <Button
        variant="outlined"
        icon="folder-plus-outline"
        label={t('collection.newTitle')}
        isDisabled={!isOnline}
        onPress={() => setIsCreating(true)}
      />
    </ActionSheet>
  );
}
