import type { KeyValueStorage } from './KeyValueStorage';

/** The persisted bookkeeping of a size-limited cache that evicts its least recently used entries. */
export interface LruIndex {
  /** Marks `key` as most recently used, then evicts other entries until the total size fits. */
  recordUse(key: string, size: number): Promise<void>;
  listKeys(): Promise<string[]>;
  deleteEntries(keys: string[]): Promise<void>;
}

interface LruIndexOptions {
  storage: KeyValueStorage;
  storageKey: string;
  /** In the unit of the sizes passed to `recordUse`. */
  maxTotalSize: number;
  deleteContent: (key: string) => Promise<void>;
}

export function createLruIndex({
  storage,
  storageKey,
  maxTotalSize,
  deleteContent,
}: LruIndexOptions): LruIndex {
  /** Size by key, ordered from least to most recently used. */
  let sizesPromise: Promise<Map<string, number>> | undefined;

  function loadSizes(): Promise<Map<string, number>> {
    sizesPromise ??= storage.getItem(storageKey).then((json) => new Map(JSON.parse(json ?? '[]')));
    return sizesPromise;
  }

  async function deleteEntries(keys: string[]): Promise<void> {
    const sizes = await loadSizes();
    keys.forEach((key) => sizes.delete(key));
    await Promise.all(keys.map((key) => deleteContent(key)));
    await storage.setItem(storageKey, JSON.stringify([...sizes]));
  }

  async function recordUse(key: string, size: number): Promise<void> {
    const sizes = await loadSizes();
    sizes.delete(key);
    sizes.set(key, size);

    let totalSize = [...sizes.values()].reduce((sum, entrySize) => sum + entrySize, 0);
    const evictedKeys: string[] = [];
    for (const [entryKey, entrySize] of sizes) {
      if (totalSize <= maxTotalSize || entryKey === key) {
        break;
      }
      evictedKeys.push(entryKey);
      totalSize -= entrySize;
    }
    await deleteEntries(evictedKeys);
  }

  return { recordUse, deleteEntries, listKeys: async () => [...(await loadSizes()).keys()] };
}
