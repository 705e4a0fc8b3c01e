import type { Readable } from 'node:stream';

/** Byte offsets, both inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds immutable files under keys that the server generates. */
export interface MediaStore {
  writeFile(key: string, data: Buffer): Promise<void>;
  /** Rejects when the file does not exist. */
  getFileSize(key: string): Promise<number>;
  /** Rejects when the file does not exist. */
  openFile(key: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds when the file does not exist. */
  deleteFile(key: string): Promise<void>;
}
