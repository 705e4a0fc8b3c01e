import { inputLimits } from '~/store/api';

const { minLength, maxLength, pattern } = inputLimits.Handle;
const HANDLE_PATTERN = new RegExp(pattern);

/** " @Mira_Builds " becomes `mira_builds`, the form that the server stores. */
export function normalizeHandle(text: string): string {
  return text.normalize('NFKC').trim().replace(/^@/, '').toLowerCase();
}

/** `handle` must be normalized. */
export function isValidHandle(handle: string): boolean {
  return handle.length >= minLength && handle.length <= maxLength && HANDLE_PATTERN.test(handle);
}
