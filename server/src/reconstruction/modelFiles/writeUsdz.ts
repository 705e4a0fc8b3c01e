import { type Zippable, zipSync } from 'fflate';

import type { EncodedModel } from './encodedModel.js';
import { BASE_COLOR_PATH, formatUsda, NORMAL_MAP_PATH } from './formatUsda.js';

const DATA_ALIGNMENT_BYTES = 64;
const LOCAL_HEADER_BYTES = 30;
const EXTRA_FIELD_HEADER_BYTES = 4;
/** The zip extra field that OpenUSD's own writer uses for padding. */
const PADDING_FIELD_ID = 0x1986;

/** USDZ is an uncompressed zip with the root layer first and each file's data 64-byte aligned. */
export function writeUsdz(model: EncodedModel): Buffer {
  const files = new Map<string, Uint8Array>([
    ['model.usda', Buffer.from(formatUsda(model))],
    [BASE_COLOR_PATH, model.baseColor],
  ]);
  if (model.normalMap) {
    files.set(NORMAL_MAP_PATH, model.normalMap.image);
  }

  const entries: Zippable = {};
  let offset = 0;
  for (const [path, data] of files) {
    const headerEnd = offset + LOCAL_HEADER_BYTES + path.length + EXTRA_FIELD_HEADER_BYTES;
    const dataOffset = Math.ceil(headerEnd / DATA_ALIGNMENT_BYTES) * DATA_ALIGNMENT_BYTES;
    const padding = new Uint8Array(dataOffset - headerEnd);
    entries[path] = [data, { extra: { [PADDING_FIELD_ID]: padding } }];
    offset = dataOffset + data.length;
  }
  return Buffer.from(zipSync(entries, { level: 0 }));
}
