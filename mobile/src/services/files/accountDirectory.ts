/**
 * The directory of `FileService.documents` for an account's own files, such as draft photos.
 * A sign-out deletes it; an expired session does not.
 */
export function getAccountDirectory(accountId: string): string {
  return `accounts/${accountId}`;
}
