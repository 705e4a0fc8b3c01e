import {
  FilterMode,
  ImageFormat,
  type SkCanvas,
  type SkImage,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';

import type { JpegPhoto } from './PhotoService';

/** From 0 to 100. */
const JPEG_QUALITY = 80;

/**
 * A phone's Skia surface has no colour space, so drawing a Display P3 image on it directly would
 * skip the conversion and dull the colours. Skia renders a picture shader in sRGB for such a surface.
 */
function drawInSrgb(canvas: SkCanvas, image: SkImage): void {
  const recorder = Skia.PictureRecorder();
  recorder
    .beginRecording(Skia.XYWHRect(0, 0, image.width(), image.height()))
    .drawImage(image, 0, 0);
  const picture = recorder.finishRecordingAsPicture();
  const shader = picture.makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest);
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawPaint(paint);
  [paint, shader, picture, recorder].forEach((resource) => resource.dispose());
}

/** Re-encodes a JPEG or PNG as an sRGB JPEG without EXIF data. Transparent areas become white. */
export function encodeJpeg(encodedImage: Uint8Array<ArrayBuffer>): JpegPhoto {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(encodedImage));
  if (!image) {
    throw new Error(`Cannot decode encodedImage of ${encodedImage.length} bytes`);
  }
  const width = image.width();
  const height = image.height();
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Cannot allocate a ${width}x${height} surface`);
  }

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  drawInSrgb(canvas, image);
  const snapshot = surface.makeImageSnapshot();
  const bytes = new Uint8Array(snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY));
  [snapshot, surface, image].forEach((resource) => resource.dispose());
  return { bytes, width, height };
}
