import type { KeyValueStorage } from '~/services/storage/KeyValueStorage';

export function createMemoryStorage(initialItems: Record<string, string> = {}): KeyValueStorage {
  const items = new Map(Object.entries(initialItems));

  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
