import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface DiscardConfirmation {
  /** Spread these onto `DiscardChangesSheet`. */
  discardSheetProps: { isOpen: boolean; onClose: () => void; onConfirm: () => void };
  /** Call it after a save or a deletion, just before navigating away. */
  skipConfirmation: () => void;
}

/** Asks before the screen is closed, by a button, a swipe or Android's back button. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSkippedRef = useRef(false);

  // Dispatching an action that was already prevented once completes it.
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isSkippedRef.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  function confirmDiscard(): void {
    setBlockedAction(null);
    if (blockedAction) {
      // `source` defaults to this screen, whose actions `addFocusGuard` ignores while it is covered.
      navigation.dispatch({ source: undefined, ...blockedAction });
    }
  }

  return {
    discardSheetProps: {
      isOpen: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onConfirm: confirmDiscard,
    },
    skipConfirmation: () => {
      isSkippedRef.current = true;
    },
  };
}
