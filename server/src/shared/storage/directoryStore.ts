import { mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { MediaStore } from './MediaStore.js';

export function createDirectoryStore(rootDirectory: string): MediaStore {
  const getPath = (key: string): string => join(rootDirectory, key);
  return {
    async writeFile(key, data) {
      await mkdir(dirname(getPath(key)), { recursive: true });
      await writeFile(getPath(key), data, { flush: true });
    },
    async getFileSize(key) {
      return (await stat(getPath(key))).size;
    },
    async openFile(key, range) {
      return (await open(getPath(key))).createReadStream(range);
    },
    deleteFile(key) {
      return rm(getPath(key), { force: true });
    },
  };
}
