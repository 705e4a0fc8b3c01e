import { setupListeners } from '@reduxjs/toolkit/query';
import * as Linking from 'expo-linking';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '~/contexts/ServicesContext';
import { deepLinkReceived } from '~/store/deepLinkSlice';
import { draftReadRetryRequested, draftWriteRetryRequested } from '~/store/drafts/draftsSlice';
import { useAppDispatch } from '~/store/hooks';
import { connectivityChanged } from '~/store/networkSlice';
import { parseDeepLink } from '~/utils/parseDeepLink';

/** Forwards connectivity, foreground and link events to the store. `App` calls it once. */
export function useDeviceEvents(): void {
  const { network } = useServices();
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
        let wasOnline = true;
        const unsubscribeNetwork = network.subscribe((isOnline) => {
          // Every `onOnline` refetches the mounted queries, so only changes are forwarded.
          if (isOnline !== wasOnline) {
            wasOnline = isOnline;
            dispatch(connectivityChanged(isOnline));
            dispatch(isOnline ? onOnline() : onOffline());
          }
        });
        const appStateSubscription = AppState.addEventListener('change', (appState) => {
          dispatch(appState === 'active' ? onFocus() : onFocusLost());
          dispatch(draftReadRetryRequested());
          dispatch(draftWriteRetryRequested());
        });
        return () => {
          unsubscribeNetwork();
          appStateSubscription.remove();
        };
      }),
    [dispatch, network]
  );

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const link = url === null ? null : parseDeepLink(url);
      if (link) {
        dispatch(deepLinkReceived(link));
      }
    }
    void Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, [dispatch]);
}
