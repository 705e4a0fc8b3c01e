import { useMemo } from 'react';

import { useRootNavigation } from '~/hooks/app/useRootNavigation';
import type { Build } from '~/store/api';
import { openDraft, startRetake } from '~/store/drafts/draftThunks';
import { draftDeleted, draftMoved } from '~/store/drafts/draftsSlice';
import { useAppDispatch } from '~/store/hooks';

/** All of these work offline. */
interface DraftActions {
  /** Opens the draft in the Capture tab, and stops its upload if it has one. */
  continueDraft: (draftId: string) => void;
  /** Opens Capture with the build's details. The build is deleted once the new job exists. */
  retakePhotos: (failedBuild: Build) => void;
  deleteDraft: (draftId: string) => void;
  moveDrafts: (draftIds: string[], collectionId: string | null) => void;
}

export function useDraftActions(): DraftActions {
  const dispatch = useAppDispatch();
  const { openTab } = useRootNavigation();

  return useMemo(
    () => ({
      continueDraft(draftId) {
        dispatch(openDraft(draftId));
        openTab('Capture');
      },
      retakePhotos(failedBuild) {
        dispatch(startRetake(failedBuild));
        openTab('Capture');
      },
      deleteDraft: (draftId) => dispatch(draftDeleted({ draftId })),
      moveDrafts: (draftIds, collectionId) =>
        draftIds.forEach((draftId) => dispatch(draftMoved({ draftId, collectionId }))),
    }),
    [dispatch, openTab]
  );
}
