import { useTranslation } from 'react-i18next';

import type { SheetAction } from '~/components/overlays/ActionSheet';
import { useDraftActions } from '~/hooks/drafts/useDraftActions';
import type { DraftStatus, DraftSummary } from '~/hooks/drafts/useDraftSummaries';
import { useIsOnline } from '~/hooks/useIsOnline';
import { uploadStopped } from '~/store/drafts/draftsSlice';
import { queueRetryRequested } from '~/store/drafts/uploadQueueSlice';
import { useAppDispatch } from '~/store/hooks';

/** The menu rows that depend on the draft's status. */
export function useDraftMenuActions({ id: draftId, status }: DraftSummary): SheetAction[] {
  const { t } = useTranslation('capture');
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { continueDraft } = useDraftActions();

  const continueAction: SheetAction = {
    label: t('drafts.continue'),
    icon: 'pencil-outline',
    onPress: () => continueDraft(draftId),
  };
  const retryAction: SheetAction = {
    label: t('drafts.retryNow'),
    icon: 'refresh',
    isDisabled: !isOnline,
    onPress: () => dispatch(queueRetryRequested()),
  };
  const stopAction: SheetAction = {
    label: t('drafts.stop'),
    description: t('drafts.stopDescription'),
    icon: 'stop-circle-outline',
    onPress: () => dispatch(uploadStopped({ draftId, problem: null })),
  };
  const actions: Record<DraftStatus, SheetAction[]> = {
    draft: [continueAction],
    problem: [continueAction],
    uploading: [stopAction],
    waiting: [retryAction, stopAction],
  };
  return actions[status];
}
