import { randomBytes } from 'node:crypto';

export const MEDIA_FORMATS = {
  avatar: { extension: 'webp', contentType: 'image/webp' },
  photo: { extension: 'jpg', contentType: 'image/jpeg' },
  thumbnail: { extension: 'webp', contentType: 'image/webp' },
  model: { extension: 'glb', contentType: 'model/gltf-binary' },
  usdz: { extension: 'usdz', contentType: 'model/vnd.usdz+zip' },
} as const;

export type MediaKind = keyof typeof MEDIA_FORMATS;

export interface MediaFile {
  key: string;
  kind: MediaKind;
  /** The user of an avatar, or the build of any other file. */
  recordId: string;
}

const KEY_PATTERN = /^(\w+)\/\w{2}\/([\da-f-]{36})_\w+\.\w+$/;

/** Returns a new key each time. The two-character prefix limits the entries of a directory. */
export function createMediaKey(kind: MediaKind, recordId: string): string {
  const version = randomBytes(8).toString('hex');
  return `${kind}/${recordId.slice(0, 2)}/${recordId}_${version}.${MEDIA_FORMATS[kind].extension}`;
}

export function parseMediaKey(key: string): MediaFile | null {
  const match = KEY_PATTERN.exec(key);
  if (!match || !Object.hasOwn(MEDIA_FORMATS, match[1])) return null;
  return { key, kind: match[1] as MediaKind, recordId: match[2] };
}
