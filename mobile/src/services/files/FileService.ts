export interface DownloadOptions {
  /** Receives the downloaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/**
 * Files under one root directory, addressed by a relative name such as `accounts/ID/front.jpg`.
 * Persist names, never URIs: iOS moves the app's container when the app is updated.
 */
export interface FileStore {
  /** Copies the file at `sourceUri` to `name`, replacing any file of that name. */
  importFile(sourceUri: string, name: string): Promise<void>;
  /** Replaces any file of that name. */
  writeFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Downloads `url` to `name`. A failed or aborted download leaves no file of that name. */
  downloadFile(url: string, name: string, options?: DownloadOptions): Promise<void>;
  /** Returns a URI for images and native modules, valid until the app restarts. */
  getUri(name: string): Promise<string>;
  /** Returns the size in bytes, or null when the file does not exist. */
  getSize(name: string): Promise<number | null>;
  /** Reads at most `length` bytes from `offset`. The result owns its whole backing buffer. */
  readChunk(name: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Does nothing when the file does not exist. */
  deleteFile(name: string): Promise<void>;
  /** Deletes recursively, and does nothing when the directory does not exist. */
  deleteDirectory(name: string): Promise<void>;
}

export interface FileService {
  /** Kept until the app deletes them. */
  documents: FileStore;
  /** The operating system may delete these when storage is low. */
  cache: FileStore;
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Deletes a file that a native module wrote to the cache. Any other URI is left alone. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Downloads `url` into the disk cache that RemoteImage reads, unless it is there already. */
  cacheImage(url: string): Promise<void>;
  /** Removes every remote image from memory and disk. */
  clearImageCache(): Promise<void>;
}
