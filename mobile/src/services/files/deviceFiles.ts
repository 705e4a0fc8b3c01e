import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { createImageSource } from '~/utils/imageSource';

import type { FileService, FileStore } from './FileService';

/** The fixed size of Android's image cache. The default on iOS has no limit. */
const MAX_IMAGE_CACHE_BYTES = 250 * 1024 * 1024;

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

function createFileStore(rootDirectory: Directory): FileStore {
  const getFile = (name: string): File => new File(rootDirectory, name);

  function prepareDestination(name: string): File {
    const file = getFile(name);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    async importFile(sourceUri, name) {
      await new File(sourceUri).copy(prepareDestination(name), { overwrite: true });
    },

    writeFile: async (name, bytes) => prepareDestination(name).write(bytes),

    async downloadFile(url, name, { onProgress, signal } = {}) {
      // Android leaves a partial file behind when a download fails.
      const temporaryName = `${randomUUID()}.download`;
      try {
        const file = await File.downloadFileAsync(url, new File(Paths.cache, temporaryName), {
          signal,
          onProgress: ({ bytesWritten, totalBytes }) => {
            if (totalBytes > 0) {
              onProgress?.(bytesWritten / totalBytes);
            }
          },
        });
        await file.move(prepareDestination(name), { overwrite: true });
      } finally {
        deleteIfExists(new File(Paths.cache, temporaryName));
      }
    },

    getUri: async (name) => getFile(name).uri,

    async getSize(name) {
      const file = getFile(name);
      return file.exists ? file.size : null;
    },

    async readChunk(name, offset, length) {
      const handle = getFile(name).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },

    deleteFile: async (name) => deleteIfExists(getFile(name)),
    deleteDirectory: async (name) => deleteIfExists(new Directory(rootDirectory, name)),
  };
}

export function createDeviceFiles(): FileService {
  if (Platform.OS === 'ios') {
    Image.configureCache({ maxDiskSize: MAX_IMAGE_CACHE_BYTES });
  }
  return {
    documents: createFileStore(Paths.document),
    cache: createFileStore(Paths.cache),
    readBytes: (uri) => new File(uri).bytes(),
    async deleteTemporaryFile(uri) {
      if (uri.startsWith(Paths.cache.uri)) {
        deleteIfExists(new File(uri));
      }
    },
    async cacheImage(url) {
      const source = createImageSource(url);
      // `Image.prefetch` takes no cache key, so its entry would expire with the URL's grant.
      if ((await Image.getCachePathAsync(source.cacheKey)) === null) {
        (await Image.loadAsync(source)).release();
      }
    },
    async clearImageCache() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
