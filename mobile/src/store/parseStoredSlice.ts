import { createMigrate, type MigrationManifest, type PersistedState } from 'redux-persist';

export interface StoredFormat {
  /**
   * Increment it, and add a migration, when a stored field changes its name or type. A new
   * top-level field needs neither: it starts with its initial value.
   */
  version: number;
  /** Keyed by the version that each one produces. Keep every migration that has been released. */
  migrations?: MigrationManifest;
}

/** Rejects when `storedValue` is invalid JSON or a migration throws. */
export async function parseStoredSlice(
  storedValue: string | null,
  { version, migrations = {} }: StoredFormat
): Promise<PersistedState> {
  if (!storedValue) {
    return undefined;
  }
  // redux-persist serializes each field, and then the object of those strings.
  const fields = Object.entries<string>(JSON.parse(storedValue));
  const state = Object.fromEntries(fields.map(([name, json]) => [name, JSON.parse(json)]));
  return createMigrate(migrations)(state as PersistedState, version);
}
