import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PhotoStrip } from '~/components/buildDetail/PhotoStrip';
import type { Build } from '~/store/api';

type BuildPhotosProps = { build: Build; linkToken?: string };

/** The source photos that the viewer may see. Each opens the gallery. */
export function BuildPhotos({ build, linkToken }: BuildPhotosProps): ReactElement | null {
  const navigation = useNavigation();

  return build.photos.length === 0 ? null : (
    <PhotoStrip
      photos={build.photos}
      failedAngle={build.failure?.angle}
      onPress={(initialIndex) =>
        navigation.navigate('PhotoGallery', { buildId: build.id, linkToken, initialIndex })
      }
    />
  );
}
