import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '~/components/overlays/ConfirmSheet';
import { useDraftActions } from '~/hooks/drafts/useDraftActions';
import type { DraftSummary } from '~/hooks/drafts/useDraftSummaries';
import { useToast } from '~/hooks/useToast';

type DeleteDraftSheetProps = { draft: DraftSummary; onClose: () => void };

export function DeleteDraftSheet({ draft, onClose }: DeleteDraftSheetProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { showToast } = useToast();
  const { deleteDraft } = useDraftActions();

  function handleConfirm(): void {
    onClose();
    deleteDraft(draft.id);
    showToast({ message: t('drafts.deleted') });
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('drafts.deleteTitle')}
      message={t('drafts.deleteMessage', { title: draft.title })}
      confirmLabel={t('common:actions.delete')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
