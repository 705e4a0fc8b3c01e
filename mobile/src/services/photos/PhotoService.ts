/** A temporary file from the camera or the gallery, in any format. */
export interface SourcePhoto {
  uri: string;
}

/** Upright, opaque sRGB without EXIF data. */
export interface JpegPhoto {
  /** Owns its whole backing buffer. */
  bytes: Uint8Array<ArrayBuffer>;
  width: number;
  height: number;
}

export interface PhotoService {
  /** Opens the system's photo picker, which needs no permission. Cancelling gives no photos. */
  pickPhotos(maxCount: number): Promise<SourcePhoto[]>;
  /** The same picker for one photo, followed by the system's crop step. Null when cancelled. */
  pickSquarePhoto(): Promise<SourcePhoto | null>;
  /**
   * Reduces the long side to `maxSidePx`, and never enlarges. It deletes `source`, and rejects when
   * it is truncated or the phone cannot decode it.
   */
  convertToJpeg(source: SourcePhoto, maxSidePx: number): Promise<JpegPhoto>;
}
