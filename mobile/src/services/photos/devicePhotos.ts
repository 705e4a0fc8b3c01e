import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { JpegPhoto, PhotoService } from './PhotoService';
import { encodeJpeg } from './encodeJpeg';
import { hasEndMarker, isJpeg } from './jpegMarkers';
import { listResizeSteps } from './resizeSteps';
import type { FileService } from '../files/FileService';

/**
 * Decodes with the operating system, which knows HEIC and applies the EXIF orientation. Resolves to
 * the URI of a temporary file in `format`, at most `maxSidePx` a side.
 */
async function resizePhoto(uri: string, maxSidePx: number, format: SaveFormat): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    for (const size of listResizeSteps(image, maxSidePx)) {
      const largerImage = image;
      image = await context.resize(size).renderAsync();
      largerImage.release();
    }
    return (await image.saveAsync({ format, compress: 1 })).uri;
  } finally {
    // A 48-megapixel bitmap takes about 190 MB, too much to leave to the garbage collector.
    image?.release();
    context.release();
  }
}

async function convertFile(files: FileService, uri: string, maxSidePx: number): Promise<JpegPhoto> {
  const sourceBytes = await files.readBytes(uri);
  // A decoder may accept a truncated JPEG and leave the missing part blank.
  if (isJpeg(sourceBytes) && !hasEndMarker(sourceBytes)) {
    throw new Error(`The JPEG of ${sourceBytes.length} bytes has no end marker`);
  }
  // PNG keeps transparency but is far slower to encode, and a JPEG has none to keep.
  const format = isJpeg(sourceBytes) ? SaveFormat.JPEG : SaveFormat.PNG;
  const resizedUri = await resizePhoto(uri, maxSidePx, format);
  try {
    return encodeJpeg(await files.readBytes(resizedUri));
  } finally {
    await files.deleteTemporaryFile(resizedUri);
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

    convertToJpeg: ({ uri }, maxSidePx) =>
      convertFile(files, uri, maxSidePx).finally(() => files.deleteTemporaryFile(uri)),
  };
}
