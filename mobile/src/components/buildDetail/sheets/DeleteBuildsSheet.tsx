import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationSheet } from '~/components/overlays/MutationSheet';
import { Notice } from '~/components/states/Notice';
import { useDraftActions } from '~/hooks/drafts/useDraftActions';
import { useDeleteBuildsMutation } from '~/store/api';
import { hasLiveJob } from '~/utils/build/buildStatus';
import { splitItemIds, type LibraryItem } from '~/utils/library/libraryItems';

type DeleteBuildsSheetProps = { items: LibraryItem[]; onClose: () => void; onDeleted: () => void };

export function DeleteBuildsSheet({
  items,
  onClose,
  onDeleted,
}: DeleteBuildsSheetProps): ReactElement {
  const { t } = useTranslation(['build', 'common']);
  const [deleteBuilds] = useDeleteBuildsMutation();
  const { deleteDraft } = useDraftActions();
  const { buildIds, draftIds } = splitItemIds(items);
  const count = items.length;

  async function deleteItems(): Promise<void> {
    if (buildIds.length > 0) {
      await deleteBuilds({ body: { buildIds } }).unwrap();
    }
    draftIds.forEach((draftId) => deleteDraft(draftId));
  }

  return (
    <MutationSheet
      isDestructive
      title={t('delete.title', { count })}
      message={t('delete.message', { count, title: items[0]?.title ?? '' })}
      confirmLabel={t('common:actions.delete')}
      confirmIcon="trash-can-outline"
      requiresConnection={buildIds.length > 0}
      successMessage={t('delete.done', { count })}
      onSubmit={deleteItems}
      onSuccess={onDeleted}
      onClose={onClose}>
      {items.some(({ status }) => status === 'ready') && (
        <Notice icon="information-outline" message={t('delete.noRefundNote')} />
      )}
      {items.some((item) => item.kind === 'build' && hasLiveJob(item)) && (
        <Notice icon="backup-restore" tone="success" message={t('delete.refundNote')} />
      )}
    </MutationSheet>
  );
}
