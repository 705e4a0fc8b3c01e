import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

import type { NetworkService } from './NetworkService';

const CHECK_TIMEOUT_MS = 10_000;
const RETRY_INTERVAL_MS = 5000;

/** A captive portal answers with status 200 and its own page. */
function isServerReachable(apiUrl: string, signal: AbortSignal): Promise<boolean> {
  return axios.get(`${apiUrl}/health/live`, { signal, timeout: CHECK_TIMEOUT_MS }).then(
    ({ status }) => status === 204,
    () => false
  );
}

/** "Online" means that the server at `apiUrl` answers. NetInfo only signals when to check. */
export function createDeviceNetwork(apiUrl: string): NetworkService {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  let pendingCheck: AbortController | null = null;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  async function restartCheck(): Promise<void> {
    clearTimeout(retryTimeoutId);
    pendingCheck?.abort();
    pendingCheck = new AbortController();
    const { signal } = pendingCheck;
    const isReachable = await isServerReachable(apiUrl, signal);
    if (signal.aborted) {
      return;
    }
    pendingCheck = null;
    if (!isReachable) {
      retryTimeoutId = setTimeout(restartCheck, RETRY_INTERVAL_MS);
    }
    if (isReachable !== isOnline) {
      isOnline = isReachable;
      listeners.forEach((listener) => listener(isOnline));
    }
  }

  // NetInfo's own check requests a third party's host by default, resets its result on every
  // refresh, and on Android is overwritten by the system's test for internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(restartCheck);

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    checkConnection() {
      if (pendingCheck === null) {
        void restartCheck();
      }
    },
  };
}
