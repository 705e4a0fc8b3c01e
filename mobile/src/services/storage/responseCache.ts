import type { KeyValueStorage } from './KeyValueStorage';
import { createLruIndex } from './lruIndex';

/** Increment when a response type changes incompatibly. Older entries are then never read. */
const FORMAT_VERSION = 1;
// Lengths of JSON that is nearly all ASCII, chosen to stay under the limits of plainStorage.
const MAX_TOTAL_LENGTH = 3_000_000;
const MAX_ENTRY_LENGTH = 1_600_000;

/** API responses kept for offline use. The least recently saved are deleted above the limit. */
export interface ResponseCache {
  saveResponse(accountId: string, queryKey: string, response: unknown): Promise<void>;
  /** Resolves to undefined when no response is saved. */
  loadResponse(accountId: string, queryKey: string): Promise<unknown>;
  deleteResponse(accountId: string, queryKey: string): Promise<void>;
  /** Deletes every response in which one of `ids` occurs. */
  deleteResponsesContaining(ids: string[]): Promise<void>;
  deleteAllResponses(): Promise<void>;
}

function getStorageKey(accountId: string, queryKey: string): string {
  return `responseCache.v${FORMAT_VERSION}.${accountId}.${queryKey}`;
}

export function createResponseCache(storage: KeyValueStorage): ResponseCache {
  const index = createLruIndex({
    storage,
    storageKey: 'responseCache.index',
    maxTotalSize: MAX_TOTAL_LENGTH,
    deleteContent: (key) => storage.removeItem(key),
  });

  // Writes run one at a time, so that a deletion also covers a save that started before it.
  let lastWrite: Promise<unknown> = Promise.resolve();
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = lastWrite.then(write);
    lastWrite = Promise.allSettled([result]);
    return result;
  }

  return {
    saveResponse: (accountId, queryKey, response) =>
      enqueueWrite(async () => {
        const key = getStorageKey(accountId, queryKey);
        const json = JSON.stringify(response);
        if (json.length > MAX_ENTRY_LENGTH) {
          await index.deleteEntries([key]);
          return;
        }
        await index.recordUse(key, json.length);
        await storage.setItem(key, json);
      }),

    async loadResponse(accountId, queryKey) {
      const json = await storage.getItem(getStorageKey(accountId, queryKey));
      return json === null ? undefined : JSON.parse(json);
    },

    deleteResponse: (accountId, queryKey) =>
      enqueueWrite(() => index.deleteEntries([getStorageKey(accountId, queryKey)])),

    deleteResponsesContaining: (ids) =>
      enqueueWrite(async () => {
        const matchingKeys: string[] = [];
        for (const key of await index.listKeys()) {
          const json = await storage.getItem(key);
          if (ids.some((id) => json?.includes(id))) {
            matchingKeys.push(key);
          }
        }
        await index.deleteEntries(matchingKeys);
      }),

    deleteAllResponses: () => enqueueWrite(async () => index.deleteEntries(await index.listKeys())),
  };
}
