import { useCallback } from 'react';

import { useServices } from '~/contexts/ServicesContext';
import { useAccount } from '~/hooks/useAccount';
import type { DownloadOptions } from '~/services/files/FileService';

/** Resolves to the local URI of the model at `url`. A cached model needs no connection. */
export type DownloadModel = (url: string, options?: DownloadOptions) => Promise<string>;

export function useModelDownload(): DownloadModel {
  const { modelCache } = useServices();
  const accountId = useAccount().id;

  return useCallback(
    (url, options) => modelCache.getModelUri(accountId, url, options),
    [accountId, modelCache]
  );
}
