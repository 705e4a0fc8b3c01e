import axios from 'axios';

import type { FileService, FileStore } from '~/services/files/FileService';

import { addOfflineControl } from '../fakeNetwork';

/** Keeps files in Cache Storage, so that they survive a reload as they survive an app restart. */
function createFileStore(cacheName: string): FileStore {
  const objectUrls = new Map<string, string>();
  const getUrl = (name: string): string => `${location.origin}/${encodeURIComponent(name)}`;

  async function findBlob(name: string): Promise<Blob | undefined> {
    const response = await caches.match(getUrl(name), { cacheName });
    return response?.blob();
  }

  async function readBlob(name: string): Promise<Blob> {
    const blob = await findBlob(name);
    if (!blob) {
      throw new Error(`File ${name} does not exist in ${cacheName}`);
    }
    return blob;
  }

  async function writeBlob(name: string, blob: Blob): Promise<void> {
    const cache = await caches.open(cacheName);
    await cache.put(getUrl(name), new Response(blob));
    objectUrls.delete(getUrl(name));
  }

  async function deleteMatchingFiles(isMatch: (url: string) => boolean): Promise<void> {
    const cache = await caches.open(cacheName);
    for (const { url } of await cache.keys()) {
      if (isMatch(url)) {
        objectUrls.delete(url);
        await cache.delete(url);
      }
    }
  }

  return {
    async importFile(sourceUri, name) {
      const response = await fetch(sourceUri);
      await writeBlob(name, await response.blob());
    },

    writeFile: (name, bytes) => writeBlob(name, new Blob([bytes])),

    async downloadFile(url, name, { onProgress, signal } = {}) {
      const response = await axios.get<Blob>(url, {
        adapter: addOfflineControl(axios.getAdapter('xhr')),
        responseType: 'blob',
        signal,
        onDownloadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      });
      await writeBlob(name, response.data);
    },

    async getUri(name) {
      const objectUrl = objectUrls.get(getUrl(name)) ?? URL.createObjectURL(await readBlob(name));
      objectUrls.set(getUrl(name), objectUrl);
      return objectUrl;
    },

    getSize: async (name) => (await findBlob(name))?.size ?? null,

    async readChunk(name, offset, length) {
      const blob = await readBlob(name);
      return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
    },

    deleteFile: (name) => deleteMatchingFiles((url) => url === getUrl(name)),
    deleteDirectory: (name) => deleteMatchingFiles((url) => url.startsWith(getUrl(`${name}/`))),
  };
}

export const previewFiles: FileService = {
  documents: createFileStore('documents'),
  cache: createFileStore('cache'),
  async readBytes(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  // Images are in the browser's HTTP cache, which a page does not control.
  cacheImage: async () => {},
  clearImageCache: async () => {},
};
