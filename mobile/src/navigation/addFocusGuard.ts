import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/** A repeated `NAVIGATE` needs no guard, because it reuses the top screen. */
const IGNORED_ACTION_TYPES = ['POP_TO', 'PUSH', 'REPLACE'];

/**
 * Protects the top screen of a stack from one that is covered or closed: from the second press of a
 * double tap, or the end of a request that the user did not wait for. Such a screen can only close
 * itself. Android's back button and `useRootNavigation` act without a `source`, and always apply.
 */
export function addFocusGuard<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const { type, source } = action;
      const isUnfocused = source !== undefined && source !== state.routes[state.index]?.key;
      if (isUnfocused && type === 'GO_BACK') {
        // With a `target` the stack removes the `source` route, or returns null if it is closed.
        return router.getStateForAction(state, { ...action, target: state.key }, options) ?? state;
      }
      if (isUnfocused && IGNORED_ACTION_TYPES.includes(type)) {
        return state;
      }
      return router.getStateForAction(state, action, options);
    },
  };
}
