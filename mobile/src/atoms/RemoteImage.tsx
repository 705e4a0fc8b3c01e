import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const FADE_DURATION_MS = 200;

type RemoteImageProps = Omit<ImageProps, 'source'> & {
  url: string;
  /** Accessibility label. Without it, the image is decorative. */
  label?: string;
};

export function RemoteImage({ url, label, ...imageProps }: RemoteImageProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  // The query of a media URL holds an access grant that changes; the path identifies the bytes.
  const [cacheKey] = url.split('?');

  return (
    <Image
      source={{ uri: url, cacheKey }}
      recyclingKey={cacheKey}
      cachePolicy="memory-disk"
      transition={isMotionReduced ? 0 : FADE_DURATION_MS}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      {...imageProps}
    />
  );
}
