import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { DataTexture, LinearFilter, LinearMipmapLinearFilter } from 'three';

/**
 * Decodes a JPEG or PNG with Skia, because a phone has neither binary Blobs nor a DOM image decoder.
 * Takes a whole buffer: native `Skia.Data.fromBytes` ignores a view's offset and length.
 */
export function decodeTexture(encodedImage: ArrayBuffer): DataTexture {
  const data = Skia.Data.fromBytes(new Uint8Array(encodedImage));
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) {
    throw new Error(`Cannot decode a texture of ${encodedImage.byteLength} bytes`);
  }
  const width = image.width();
  const height = image.height();
  const pixels = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  if (!pixels) {
    throw new Error(`Cannot read the pixels of a ${width}x${height} texture`);
  }

  const texture = new DataTexture(pixels, width, height);
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  // three clamps the value to what the context supports.
  texture.anisotropy = 4;
  texture.needsUpdate = true;
  return texture;
}
