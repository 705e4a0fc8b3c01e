/** The directory of `FileService.cache` that holds the copy of the last shared file. */
export const SHARED_FILE_DIRECTORY = 'shared';

export interface SharedLink {
  url: string;
  title: string;
}

export interface SharedFile {
  /** Local URI of the content. */
  uri: string;
  /** The name that the recipient sees, with its extension and without a path separator. */
  fileName: string;
  mimeType: string;
}

/** The system share sheet. Both methods resolve whether or not the user picks a recipient. */
export interface SharingService {
  shareLink(link: SharedLink): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
