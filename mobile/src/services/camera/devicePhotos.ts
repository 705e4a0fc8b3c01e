import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoService, SourcePhoto } from './PhotoService';
import { encodeJpeg } from './encodeJpeg';
import type { FileService } from '../files/FileService';

/**
 * Decodes with the operating system, which knows HEIC and applies the EXIF orientation. Resolves to
 * the URI of a temporary file, at most `maxSidePx` a side, that keeps any transparency.
 */
async function resizePhoto({ uri, mimeType }: SourcePhoto, maxSidePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const { width, height } = image;
    const scale = maxSidePx / Math.max(width, height);
    if (scale < 1) {
      context.resize({ width: Math.round(width * scale), height: Math.round(height * scale) });
      const fullSizeImage = image;
      image = await context.renderAsync();
      fullSizeImage.release();
    }
    // PNG is far slower to encode, and a JPEG source has no transparency to keep.
    const format = mimeType === 'image/jpeg' ? SaveFormat.JPEG : SaveFormat.PNG;
    return (await image.saveAsync({ format, compress: 1 })).uri;
  } finally {
    // A 48-megapixel bitmap takes about 190 MB, too much to leave to the garbage collector.
    image?.release();
    context.release();
  }
}

export function createDevicePhotos(files: FileService): PhotoService {
  return {
    async pickPhotos(maxCount) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
        shouldDownloadFromNetwork: true,
      });
      // Android's legacy picker ignores `selectionLimit`.
      return (assets ?? []).slice(0, maxCount);
    },

    async pickSquarePhoto() {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsEditing: true,
        aspect: [1, 1],
        shape: 'oval',
      });
      return assets?.[0] ?? null;
    },

    async convertToJpeg(source, maxSidePx) {
      const resizedUri = await resizePhoto(source, maxSidePx).finally(() =>
        files.deleteTemporaryFile(source.uri)
      );
      try {
        return encodeJpeg(await files.readBytes(resizedUri));
      } finally {
        await files.deleteTemporaryFile(resizedUri);
      }
    },
  };
}
