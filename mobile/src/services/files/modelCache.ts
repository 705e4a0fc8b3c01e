import type { DownloadOptions, FileStore } from './FileService';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { createLruIndex } from '../storage/lruIndex';

const DIRECTORY_NAME = 'models';
const DEFAULT_MAX_BYTES = 300 * 1024 * 1024;

/** Downloaded GLB and USDZ files. The least recently used are deleted above the size limit. */
export interface ModelCache {
  /** Returns the local URI of the model at `url`, downloading it only when it is not cached. */
  getModelUri(accountId: string, url: string, options?: DownloadOptions): Promise<string>;
  deleteBuildModels(buildId: string): Promise<void>;
  deleteAllModels(): Promise<void>;
}

interface ModelCacheOptions {
  fileStore: FileStore;
  storage: KeyValueStorage;
  maxBytes?: number;
}

/** A model URL's path holds the build id and identifies the bytes; its query is a changing grant. */
function getFileName(accountId: string, url: string): string {
  return `${DIRECTORY_NAME}/${accountId}/${new URL(url).pathname.replace(/[^\w.-]/g, '_')}`;
}

export function createModelCache({
  fileStore,
  storage,
  maxBytes = DEFAULT_MAX_BYTES,
}: ModelCacheOptions): ModelCache {
  const index = createLruIndex({
    storage,
    storageKey: 'modelCache.index',
    maxTotalSize: maxBytes,
    deleteContent: (fileName) => fileStore.deleteFile(fileName),
  });

  return {
    async getModelUri(accountId, url, options) {
      const fileName = getFileName(accountId, url);
      // The file decides, not the index: the operating system can delete cached files.
      if ((await fileStore.getSize(fileName)) === null) {
        await fileStore.downloadFile(url, fileName, options);
      }
      const byteCount = (await fileStore.getSize(fileName)) ?? 0;
      // A full phone cannot write the index, but can show the model. The next write includes it.
      await Promise.allSettled([index.recordUse(fileName, byteCount)]);
      return fileStore.getUri(fileName);
    },

    async deleteBuildModels(buildId) {
      const fileNames = await index.listKeys();
      await index.deleteEntries(fileNames.filter((fileName) => fileName.includes(buildId)));
    },

    async deleteAllModels() {
      await index.deleteEntries(await index.listKeys());
      await fileStore.deleteDirectory(DIRECTORY_NAME);
    },
  };
}
