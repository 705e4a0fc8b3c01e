import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';
import { styled } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Fill } from '~/atoms/Flex';
import { RemoteImage } from '~/atoms/RemoteImage';
import { PhotoStrip } from '~/components/buildDetail/PhotoStrip';
import { ScreenFooter } from '~/components/layout/ScreenFooter';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import type { BuildPhoto } from '~/store/api';
import { spacing } from '~/styles/theme';

const MAX_ZOOM = 4;
/** A vertical drag of this many points closes the gallery. Reduced motion reports no release. */
const CLOSE_DISTANCE = 160;
/** A thumbnail and its gap, in points. */
const THUMBNAIL_PITCH = 62;

type Size = { width: number; height: number };

type PhotoGalleryViewProps = { photos: BuildPhoto[]; initialIndex: number; onClose: () => void };

export function PhotoGalleryView({
  photos,
  initialIndex,
  onClose,
}: PhotoGalleryViewProps): ReactElement {
  const { t } = useTranslation(['build', 'common']);
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [stageSize, setStageSize] = useState<Size>({ width: 0, height: 0 });
  const angle = photos[index]?.angle ?? 'front';

  const renderPhoto = useCallback(
    (photo: BuildPhoto) => <FittedPhoto photo={photo} stageSize={stageSize} />,
    [stageSize]
  );

  const handleVerticalPull = ({ translateY }: VerticalPullOptions): void => {
    'worklet';
    if (Math.abs(translateY) > CLOSE_DISTANCE) {
      scheduleOnRN(onClose);
    }
  };

  return (
    <>
      <ScreenHeader
        backKind="close"
        title={t('photos.title', {
          angle: t(`common:angles.${angle}`),
          position: index + 1,
          total: photos.length,
        })}
        onBack={onClose}
      />
      <Fill onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}>
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          gap={spacing.lg}
          maxScale={MAX_ZOOM}
          keyExtractor={(photo) => photo.angle}
          renderItem={renderPhoto}
          onIndexChange={setIndex}
          onVerticalPull={handleVerticalPull}
        />
      </Fill>
      <Footer>
        <View style={{ width: photos.length * THUMBNAIL_PITCH }}>
          <PhotoStrip
            photos={photos}
            columnCount={photos.length}
            selectedIndex={index}
            onPress={(pressedIndex) => galleryRef.current?.setIndex(pressedIndex)}
          />
        </View>
        <AppText variant="caption" color="textMuted">
          {t('photos.hint')}
        </AppText>
      </Footer>
    </>
  );
}

type FittedPhotoProps = { photo: BuildPhoto; stageSize: Size };

/** Has the photo's own proportions, which bound the panning. The small copy shows first, and offline. */
function FittedPhoto({ photo, stageSize }: FittedPhotoProps): ReactElement {
  const { t } = useTranslation(['build', 'common']);
  const [aspectRatio, setAspectRatio] = useState(1);

  return (
    <View
      accessible
      role="img"
      aria-label={t('photos.label', { angle: t(`common:angles.${photo.angle}`) })}
      style={fitContainer(aspectRatio, stageSize)}>
      {[photo.smallUrl, photo.url].map((url, layerIndex) => (
        <RemoteImage
          key={layerIndex}
          url={url}
          contentFit="contain"
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      ))}
    </View>
  );
}

const Footer = styled(ScreenFooter)`
  align-items: center;
`;
