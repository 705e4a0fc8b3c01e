import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsAppActive } from '~/hooks/app/useIsAppActive';
import { useDraftActions } from '~/hooks/drafts/useDraftActions';
import { useIsOnline } from '~/hooks/useIsOnline';
import { useToast } from '~/hooks/useToast';
import type { SubmittedDraft } from '~/store/drafts/Draft';
import { selectHasQueuedWork } from '~/store/drafts/draftSelectors';
import { runUploadQueue } from '~/store/drafts/uploadQueue';
import {
  queueRetryRequested,
  selectIsQueueRunning,
  selectQueueFailureCount,
} from '~/store/drafts/uploadQueueSlice';
import { useAppDispatch, useAppSelector } from '~/store/hooks';

const MAX_RETRY_DELAY_MS = 60_000;

/** 0, 1, 3, 7 seconds and so on. */
function getRetryDelayMs(failureCount: number): number {
  return Math.min(1000 * (2 ** failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Runs the upload queue whenever it has work and a connection. `TabNavigator` calls it once. */
export function useUploadQueue(): void {
  const { t } = useTranslation('capture');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { continueDraft } = useDraftActions();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const hasWork = useAppSelector(selectHasQueuedWork);
  const isRunning = useAppSelector(selectIsQueueRunning);
  const failureCount = useAppSelector(selectQueueFailureCount);

  const announceProblem = useEffectEvent(({ id, submission: { title } }: SubmittedDraft) =>
    showToast({
      tone: 'error',
      message: t('drafts.notSent', { title }),
      action: { label: t('drafts.open'), onPress: () => continueDraft(id) },
    })
  );

  useEffect(() => {
    if (isAppActive) {
      dispatch(queueRetryRequested());
    }
  }, [dispatch, isAppActive]);

  useEffect(() => {
    if (!hasWork || !isOnline || isRunning) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(runUploadQueue((draft) => announceProblem(draft))),
      getRetryDelayMs(failureCount)
    );
    return () => clearTimeout(timer);
  }, [dispatch, failureCount, hasWork, isOnline, isRunning]);
}
