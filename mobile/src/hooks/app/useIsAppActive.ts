import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// The state can be unknown at launch, which counts as active.
const isAppActive = (): boolean => !['background', 'inactive'].includes(AppState.currentState);

/** False in the background and under a system prompt or the app switcher. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppActive);
}
