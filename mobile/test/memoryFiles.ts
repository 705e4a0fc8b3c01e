import type { FileService, FileStore } from '~/services/files/FileService';

export interface MemoryFiles extends FileService {
  /** Content by URI. Add an entry to make a URI importable or a URL downloadable. */
  contents: Map<string, Uint8Array<ArrayBuffer>>;
}

export function createMemoryFiles(): MemoryFiles {
  const contents = new Map<string, Uint8Array<ArrayBuffer>>();

  async function readBytes(uri: string) {
    const bytes = contents.get(uri);
    if (!bytes) {
      throw new Error(`No content at ${uri}`);
    }
    return bytes;
  }

  function createFileStore(rootName: string): FileStore {
    const toUri = (name: string) => `file:///${rootName}/${name}`;

    async function copyFile(sourceUri: string, name: string) {
      contents.set(toUri(name), await readBytes(sourceUri));
    }

    return {
      importFile: copyFile,
      async writeFile(name, bytes) {
        contents.set(toUri(name), bytes);
      },
      downloadFile: jest.fn(copyFile),
      getUri: async (name) => toUri(name),
      getSize: async (name) => contents.get(toUri(name))?.length ?? null,
      readChunk: async (name, offset, length) =>
        (await readBytes(toUri(name))).slice(offset, offset + length),
      async deleteFile(name) {
        contents.delete(toUri(name));
      },
      async deleteDirectory(name) {
        const uris = [...contents.keys()].filter((uri) => uri.startsWith(`${toUri(name)}/`));
        uris.forEach((uri) => contents.delete(uri));
      },
    };
  }

  return {
    contents,
    documents: createFileStore('documents'),
    cache: createFileStore('cache'),
    readBytes,
    async deleteTemporaryFile(uri) {
      contents.delete(uri);
    },
    cacheImage: jest.fn(async (_url: string) => {}),
    clearImageCache: jest.fn(async () => {}),
  };
}
