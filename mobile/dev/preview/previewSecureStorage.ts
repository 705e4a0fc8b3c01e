import type { KeyValueStorage } from '~/services/storage/KeyValueStorage';

import { SECURE_KEY_PREFIX } from './storageKeys';

export const previewSecureStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
};
