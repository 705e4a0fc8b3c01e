import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { ListGroup } from '~/atoms/lists/ListGroup';
import { DeleteDraftSheet } from '~/components/drafts/DeleteDraftSheet';
import { DraftRow } from '~/components/drafts/DraftRow';
import { Sheet } from '~/components/overlays/Sheet';
import { useDraftSummaries } from '~/hooks/drafts/useDraftSummaries';
import { activeDraftChanged } from '~/store/drafts/draftsSlice';
import { useAppDispatch } from '~/store/hooks';

type DraftListSheetProps = { activeDraftId: string | undefined; onClose: () => void };

/** Switches the Capture tab to another draft or to a new build. */
export function DraftListSheet({ activeDraftId, onClose }: DraftListSheetProps): ReactElement {
  const { t } = useTranslation('capture');
  const dispatch = useAppDispatch();
  const drafts = useDraftSummaries();
  const [draftIdToDelete, setDraftIdToDelete] = useState<string | null>(null);
  const draftToDelete = drafts.find(({ id }) => id === draftIdToDelete);

  function switchDraft(draftId: string | null): void {
    onClose();
    dispatch(activeDraftChanged(draftId));
  }

  return (
    <>
      <Sheet isOpen title={t('drafts.title')} message={t('drafts.message')} onClose={onClose}>
        {drafts.length > 0 && (
          <ListGroup>
            {drafts.map((draft) => (
              <DraftRow
                key={draft.id}
                draft={draft}
                isActive={draft.id === activeDraftId}
                onOpen={() => switchDraft(draft.id)}
                onDelete={() => setDraftIdToDelete(draft.id)}
              />
            ))}
          </ListGroup>
        )}
        <Button
          variant="outlined"
          icon="plus"
          label={t('drafts.startNew')}
          onPress={() => switchDraft(null)}
        />
      </Sheet>
      {draftToDelete && (
        <DeleteDraftSheet draft={draftToDelete} onClose={() => setDraftIdToDelete(null)} />
      )}
    </>
  );
}
