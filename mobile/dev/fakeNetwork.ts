import { type AxiosAdapter, AxiosError } from 'axios';

import type { NetworkService } from '~/services/network/NetworkService';

import { getPreviewControls, subscribeToPreviewControls } from './previewControls';

export const fakeNetwork: NetworkService = {
  subscribe(listener) {
    listener(getPreviewControls().isOnline);
    return subscribeToPreviewControls(({ isOnline }) => listener(isOnline));
  },
  // The control is always up to date.
  checkConnection() {},
};

/** Wraps `adapter` so that its requests fail while the `isOnline` control is false. */
export function addOfflineControl(adapter: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    if (!getPreviewControls().isOnline) {
      throw new AxiosError('The isOnline control is false', AxiosError.ERR_NETWORK, config);
    }
    return adapter(config);
  };
}
