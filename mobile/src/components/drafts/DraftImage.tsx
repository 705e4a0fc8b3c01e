import type { ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RemoteImage } from '~/atoms/RemoteImage';
import { useDraftPhotoUri } from '~/hooks/drafts/useDraftPhotoUri';
import type { DraftPhoto } from '~/store/drafts/Draft';

type DraftImageProps = {
  photo: DraftPhoto | undefined;
  /** Accessibility label. Without it, the image is decorative. */
  label?: string;
  contentFit?: ImageContentFit;
};

/** Fills its parent. */
export function DraftImage({ photo, ...imageProps }: DraftImageProps): ReactElement | null {
  const uri = useDraftPhotoUri(photo);

  return uri === null ? null : (
    <RemoteImage url={uri} cachePolicy="memory" style={StyleSheet.absoluteFill} {...imageProps} />
  );
}
