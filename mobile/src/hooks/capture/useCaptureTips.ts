import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { captureTipsSeen, selectHasSeenCaptureTips } from '~/store/preferencesSlice';

export interface CaptureTips {
  isOpen: boolean;
  openTips: () => void;
  closeTips: () => void;
  /** On first use, shows the tips and runs `action` when they close. Later it runs at once. */
  runAfterTips: (action: () => void) => void;
}

export function useCaptureTips(): CaptureTips {
  const dispatch = useAppDispatch();
  const hasSeenTips = useAppSelector(selectHasSeenCaptureTips);
  const [request, setRequest] = useState<{ pendingAction?: () => void } | null>(null);

  return {
    isOpen: request !== null,
    openTips: () => setRequest({}),
    closeTips() {
      setRequest(null);
      dispatch(captureTipsSeen());
      request?.pendingAction?.();
    },
    runAfterTips: (action) => (hasSeenTips ? action() : setRequest({ pendingAction: action })),
  };
}
