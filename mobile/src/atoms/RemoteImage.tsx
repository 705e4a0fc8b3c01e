import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { createImageSource } from '~/utils/imageSource';

const FADE_DURATION_MS = 200;

type RemoteImageProps = Omit<ImageProps, 'source'> & {
  url: string;
  /** Accessibility label. Without it, the image is decorative. */
  label?: string;
};

export function RemoteImage({ url, label, ...imageProps }: RemoteImageProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const source = createImageSource(url);

  return (
    <Image
      source={source}
      recyclingKey={source.cacheKey}
      cachePolicy="memory-disk"
      transition={isMotionReduced ? 0 : FADE_DURATION_MS}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      {...imageProps}
    />
  );
}
