import type { KeyValueStorage } from './KeyValueStorage';

/** Serialized JSON contains no line break, and splitting, unlike parsing, cannot fail. */
const SEPARATOR = '\n';

const getBackupKey = (sliceName: string): string => `backup:${sliceName}`;

/** The stored values of the slice that a launch could not open, oldest first. */
export async function listSliceBackups(
  storage: KeyValueStorage,
  sliceName: string
): Promise<string[]> {
  const text = await storage.getItem(getBackupKey(sliceName));
  return text ? text.split(SEPARATOR) : [];
}

export async function addSliceBackup(
  storage: KeyValueStorage,
  sliceName: string,
  storedValue: string | null
): Promise<void> {
  if (storedValue) {
    const backups = await listSliceBackups(storage, sliceName);
    await storage.setItem(getBackupKey(sliceName), [...backups, storedValue].join(SEPARATOR));
  }
}

export async function removeSliceBackups(
  storage: KeyValueStorage,
  sliceName: string,
  shouldRemove: (backup: string) => boolean
): Promise<void> {
  const backups = await listSliceBackups(storage, sliceName);
  const remainingBackups = backups.filter((backup) => !shouldRemove(backup));
  await (remainingBackups.length > 0
    ? storage.setItem(getBackupKey(sliceName), remainingBackups.join(SEPARATOR))
    : storage.removeItem(getBackupKey(sliceName)));
}
