import { CommonActions, useNavigation } from '@react-navigation/native';

import type { RootStackParamList } from '~/navigation/routes';

/**
 * Returns a function that closes the screen under the top one if it is among `routeNames`. Call it
 * after removing that screen's content, so that Back does not lead to a not-found state.
 */
export function useClosePreviousScreen(routeNames: (keyof RootStackParamList)[]): () => void {
  const navigation = useNavigation();

  return () => {
    const previousRoute = navigation.getState()?.routes.at(-2);
    if (previousRoute && routeNames.some((name) => name === previousRoute.name)) {
      navigation.dispatch({ ...CommonActions.goBack(), source: previousRoute.key });
    }
  };
}
