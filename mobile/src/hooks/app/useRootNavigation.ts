import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useMemo } from 'react';

import type { RootStackParamList, TabParamList } from '~/navigation/routes';

export interface RootNavigation {
  pushScreen<Name extends keyof RootStackParamList>(
    name: Name,
    params: RootStackParamList[Name]
  ): void;
  /** Closes every screen above the tabs. */
  openTab(name: keyof TabParamList): void;
  getCurrentParams(): object | undefined;
}

/** Navigates from whichever screen is on top, as a link or a toast must. Its identity is stable. */
export function useRootNavigation(): RootNavigation {
  const container = useContext(NavigationContainerRefContext);
  if (!container) {
    throw new Error('useRootNavigation requires a NavigationContainer ancestor');
  }
  return useMemo(
    () => ({
      pushScreen: (name, params) => container.dispatch(StackActions.push(name, params)),
      openTab: (screen) => container.dispatch(StackActions.popTo('Tabs', { screen })),
      getCurrentParams: () => container.getCurrentRoute()?.params,
    }),
    [container]
  );
}
