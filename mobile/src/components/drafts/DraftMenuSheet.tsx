import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDraftSheet } from '~/components/drafts/DeleteDraftSheet';
import { ActionSheet } from '~/components/overlays/ActionSheet';
import { useDraftMenuActions } from '~/hooks/drafts/useDraftMenuActions';
import { type DraftSummary, useDraftSummaries } from '~/hooks/drafts/useDraftSummaries';

type DraftMenuSheetProps = { draftId: string | null; onClose: () => void };

/** Keep it mounted: the confirmation of Delete opens after the menu has closed. */
export function DraftMenuSheet({ draftId, onClose }: DraftMenuSheetProps): ReactElement {
  const drafts = useDraftSummaries();
  const [draftIdToDelete, setDraftIdToDelete] = useState<string | null>(null);
  const draft = drafts.find(({ id }) => id === draftId);
  const draftToDelete = drafts.find(({ id }) => id === draftIdToDelete);

  return (
    <>
      {draft && (
        <Menu draft={draft} onDelete={() => setDraftIdToDelete(draft.id)} onClose={onClose} />
      )}
      {draftToDelete && (
        <DeleteDraftSheet draft={draftToDelete} onClose={() => setDraftIdToDelete(null)} />
      )}
    </>
  );
}

type MenuProps = { draft: DraftSummary; onDelete: () => void; onClose: () => void };

function Menu({ draft, onDelete, onClose }: MenuProps): ReactElement {
  const { t } = useTranslation('capture');
  const actions = useDraftMenuActions(draft);

  return (
    <ActionSheet
      isOpen
      title={draft.title}
      message={draft.statusText}
      actions={[
        ...actions,
        {
          label: t('drafts.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
      onClose={onClose}
    />
  );
}
