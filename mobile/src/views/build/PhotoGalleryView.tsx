import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';
import { styled, useTheme } from 'styled-components/native';

import { AppText } from '~/atoms/AppText';
import { Fill } from '~/atoms/Flex';
import { Icon } from '~/atoms/Icon';
import { RemoteImage } from '~/atoms/RemoteImage';
import { PhotoStrip } from '~/components/buildDetail/PhotoStrip';
import { ScreenFooter } from '~/components/layout/ScreenFooter';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { HEADER_NOTICE_STYLE } from '~/components/states/Notice';
import { RetryNote } from '~/components/states/RetryNote';
import type { Angle, BuildPhoto } from '~/store/api';
import { spacing } from '~/styles/theme';

const MAX_ZOOM = 4;
/** A vertical drag of this many points closes the gallery. Reduced motion reports no release. */
const CLOSE_DISTANCE = 160;
/** A thumbnail and its gap, in points. */
const THUMBNAIL_PITCH = 62;

type Size = { width: number; height: number };

type LoadResult = 'loaded' | 'failed';

type PhotoGalleryViewProps = {
  photos: BuildPhoto[];
  initialIndex: number;
  /** Requests `photos` again, since their signed URLs may have expired. */
  onRefresh: () => void;
  onClose: () => void;
};

export function PhotoGalleryView({
  photos,
  initialIndex,
  onRefresh,
  onClose,
}: PhotoGalleryViewProps): ReactElement {
  const { t } = useTranslation(['build', 'common']);
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [stageSize, setStageSize] = useState<Size>({ width: 0, height: 0 });
  const [loadResults, setLoadResults] = useState<Partial<Record<Angle, LoadResult>>>({});
  const [retryCount, setRetryCount] = useState(0);
  const angle = photos[index]?.angle ?? 'front';

  // Not memoized: Gallery renders a changed item only when `renderItem` has changed too.
  const renderPhoto = (photo: BuildPhoto): ReactElement => (
    <FittedPhoto
      key={retryCount}
      photo={photo}
      stageSize={stageSize}
      loadResult={loadResults[photo.angle]}
      onLoadEnd={(result) => setLoadResults((results) => ({ ...results, [photo.angle]: result }))}
    />
  );

  function handleRetry(): void {
    setLoadResults({});
    setRetryCount(retryCount + 1);
    onRefresh();
  }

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
      {loadResults[angle] === 'failed' && (
        <RetryNote
          message={t('photos.loadFailed')}
          onRetry={handleRetry}
          style={HEADER_NOTICE_STYLE}
        />
      )}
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

type FittedPhotoProps = {
  photo: BuildPhoto;
  stageSize: Size;
  /** Of the full-size image. Undefined while it loads. */
  loadResult?: LoadResult;
  onLoadEnd: (result: LoadResult) => void;
};

/** Has the photo's own proportions, which bound the panning. The small copy shows first, and offline. */
function FittedPhoto({ photo, stageSize, loadResult, onLoadEnd }: FittedPhotoProps): ReactElement {
  const { t } = useTranslation(['build', 'common']);
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState(1);

  return (
    <View
      accessible
      role="img"
      aria-label={t('photos.label', { angle: t(`common:angles.${photo.angle}`) })}
      style={fitContainer(aspectRatio, stageSize)}>
      <Placeholder style={StyleSheet.absoluteFill}>
        {!loadResult && <ActivityIndicator color={colors.accent} />}
        {loadResult === 'failed' && <Icon name="image-off-outline" size={48} color="textMuted" />}
      </Placeholder>
      {[photo.smallUrl, photo.url].map((url, layerIndex) => (
        <RemoteImage
          key={layerIndex}
          url={url}
          contentFit="contain"
          allowDownscaling={false}
          style={StyleSheet.absoluteFill}
          onLoad={({ source }) => {
            setAspectRatio(source.width / source.height);
            if (url === photo.url) {
              onLoadEnd('loaded');
            }
          }}
          onError={url === photo.url ? () => onLoadEnd('failed') : undefined}
        />
      ))}
    </View>
  );
}

const Placeholder = styled.View`
  align-items: center;
  justify-content: center;
`;

const Footer = styled(ScreenFooter)`
  align-items: center;
`;
