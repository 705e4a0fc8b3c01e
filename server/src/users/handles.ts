export const HANDLE_MIN_LENGTH = 3;
export const HANDLE_MAX_LENGTH = 20;
export const HANDLE_PATTERN = /^[a-z0-9_]+$/;

const RESERVED_NAMES = new Set([
  'abuse',
  'admin',
  'administrator',
  'anonymous',
  'api',
  'billing',
  'deleted',
  'everyone',
  'help',
  'legal',
  'mod',
  'moderation',
  'moderator',
  'null',
  'official',
  'privacy',
  'root',
  'security',
  'staff',
  'support',
  'system',
  'team',
  'undefined',
]);

/** Converts typed text such as " @Mira_Builds " to the stored form, `mira_builds`. */
export function normalizeHandle(text: string): string {
  return text.normalize('NFKC').trim().replace(/^@/, '').toLowerCase();
}

/** Matches handles that could be mistaken for the operator, also in forms such as `_admin1`. */
export function isReservedHandle(handle: string): boolean {
  const letters = handle.replace(/[\d_]/g, '');
  return RESERVED_NAMES.has(letters) || letters.includes('brickorbit');
}
