const FALLBACK_NAME = 'Brickorbit model';
/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAX_CODE_POINT_COUNT = 60;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Keeps the letters and digits of any script, in a name that is valid on every file system. */
export function createExportFileName(title: string): string {
  const words = title.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}_-]*/gu) ?? [];
  const name = [...words.join(' ')].slice(0, MAX_CODE_POINT_COUNT).join('').trim();
  return `${name === '' || WINDOWS_DEVICE_NAME.test(name) ? FALLBACK_NAME : name}.glb`;
}
