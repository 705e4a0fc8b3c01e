import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/** A repeated `NAVIGATE` needs no guard, because it reuses the top screen. */
const GUARDED_ACTION_TYPES = ['GO_BACK', 'POP_TO', 'PUSH', 'REPLACE'];

function shouldIgnoreAction(
  { routes, index }: NavigationState,
  { type, source }: NavigationAction
): boolean {
  return (
    GUARDED_ACTION_TYPES.includes(type) && source !== undefined && source !== routes[index]?.key
  );
}

/**
 * Makes a stack ignore navigation from a screen that is covered or closed: the second press of a
 * double tap, or the end of a request that the user did not wait for. Android's back button and
 * `useRootNavigation` act without a `source` screen, and always apply.
 */
export function addFocusGuard<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>
): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) =>
      shouldIgnoreAction(state, action) ? state : router.getStateForAction(state, action, options),
  };
}
