import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { captureTipsSeen, selectHasSeenCaptureTips } from '~/store/preferencesSlice';

export interface CaptureTips {
  isOpen: boolean;
  openTips: () => void;
  /** Cancels the pending action, as the back button does. */
  closeTips: () => void;
  finishTips: () => void;
  /** On first use, shows the tips and leaves `action` to `finishTips`. Later it runs at once. */
  runAfterTips: (action: () => void) => void;
}

export function useCaptureTips(): CaptureTips {
  const dispatch = useAppDispatch();
  const hasSeenTips = useAppSelector(selectHasSeenCaptureTips);
  const [request, setRequest] = useState<{ pendingAction?: () => void } | null>(null);

  function closeTips(): void {
    setRequest(null);
    dispatch(captureTipsSeen());
  }

  return {
    isOpen: request !== null,
    openTips: () => setRequest({}),
    closeTips,
    finishTips() {
      closeTips();
      request?.pendingAction?.();
    },
    runAfterTips: (action) => (hasSeenTips ? action() : setRequest({ pendingAction: action })),
  };
}
