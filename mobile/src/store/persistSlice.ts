import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, type MigrationManifest, persistReducer } from 'redux-persist';

import type { Services } from '~/services/Services';

interface PersistOptions<State> {
  /**
   * Increment it, and add a migration, when a stored field changes its name or type. A new
   * top-level field needs neither: it starts with its initial value.
   */
  version: number;
  /** Keyed by the version that each one produces. Keep every migration that has been released. */
  migrations?: MigrationManifest;
  /** The top-level fields to store. Defaults to all. */
  whitelist?: (keyof State & string)[];
  /**
   * Resolves when a failed read is to be repeated, which delays the launch until then. Without it
   * the slice starts with its initial state, and that overwrites the stored one.
   */
  waitForReadRetry?: () => Promise<void>;
  onWriteEnd?: (result: { hasFailed: boolean }) => void;
}

/** Stores the slice under a key of its own, so that its size and version are independent. */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  { crashReporting, storage }: Services,
  { migrations = {}, waitForReadRetry, onWriteEnd, ...options }: PersistOptions<State>
): Reducer<State> {
  async function getItem(key: string): Promise<string | null> {
    try {
      return await storage.getItem(key);
    } catch (error) {
      crashReporting.reportError(error);
      if (!waitForReadRetry) {
        return null;
      }
      await waitForReadRetry();
      return getItem(key);
    }
  }

  // redux-persist has a callback for a failed write, but none for a successful one.
  async function setItem(key: string, value: string): Promise<void> {
    try {
      await storage.setItem(key, value);
      onWriteEnd?.({ hasFailed: false });
    } catch (error) {
      crashReporting.reportError(error);
      onWriteEnd?.({ hasFailed: true });
    }
  }

  const reducer = persistReducer(
    {
      ...options,
      key: slice.name,
      storage: { ...storage, getItem, setItem },
      migrate: createMigrate(migrations),
      // After a timeout redux-persist would overwrite the stored state with the initial state.
      timeout: 0,
    },
    slice.reducer
  );
  // The result also has a `_persist` field, which only redux-persist reads.
  return reducer as unknown as Reducer<State>;
}
