import type { Reducer } from '@reduxjs/toolkit';
import { KEY_PREFIX, type PersistedState, persistReducer } from 'redux-persist';

import type { Services } from '~/services/Services';
import { addSliceBackup } from '~/services/storage/sliceBackups';

import { parseStoredSlice, type StoredFormat } from './parseStoredSlice';

interface PersistOptions<State> extends StoredFormat {
  /** The top-level fields to store. Defaults to all. */
  whitelist?: (keyof State & string)[];
  /**
   * Delays the launch when the stored value cannot be read, parsed or migrated. After `skip` the
   * slice starts with its initial state, and the value is backed up before the first write. Without
   * this option the value is overwritten.
   */
  waitForReadDecision?: () => Promise<'retry' | 'skip'>;
  onWriteEnd?: (result: { hasFailed: boolean }) => void;
}

/** Stores the slice under a key of its own, so that its size and version are independent. */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  { crashReporting, storage }: Services,
  { whitelist, waitForReadDecision, onWriteEnd, ...format }: PersistOptions<State>
): Reducer<State> {
  let isBackupPending = false;
  let lastWrite = Promise.resolve();

  async function getStoredState(): Promise<PersistedState> {
    try {
      return await parseStoredSlice(await storage.getItem(`${KEY_PREFIX}${slice.name}`), format);
    } catch (error) {
      crashReporting.reportError(error);
      const decision = await waitForReadDecision?.();
      isBackupPending = decision === 'skip';
      return decision === 'retry' ? getStoredState() : undefined;
    }
  }

  // redux-persist has a callback for a failed write, but none for a successful one.
  async function setItem(key: string, value: string): Promise<void> {
    try {
      if (isBackupPending) {
        await addSliceBackup(storage, slice.name, await storage.getItem(key));
        isBackupPending = false;
      }
      await storage.setItem(key, value);
      onWriteEnd?.({ hasFailed: false });
    } catch (error) {
      crashReporting.reportError(error);
      onWriteEnd?.({ hasFailed: true });
    }
  }

  const reducer = persistReducer(
    {
      key: slice.name,
      version: format.version,
      whitelist,
      // A write must not overtake one that is waiting for the backup.
      storage: {
        ...storage,
        setItem: (key: string, value: string) =>
          (lastWrite = lastWrite.then(() => setItem(key, value))),
      },
      getStoredState,
      // After a timeout redux-persist would overwrite the stored state with the initial state.
      timeout: 0,
    },
    slice.reducer
  );
  // The result also has a `_persist` field, which only redux-persist reads.
  return reducer as unknown as Reducer<State>;
}
