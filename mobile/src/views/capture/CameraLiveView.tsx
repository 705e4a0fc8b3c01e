import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { Button } from '~/atoms/Button';
import { Row } from '~/atoms/Flex';
import { IconButton } from '~/atoms/IconButton';
import { ShutterButton } from '~/atoms/ShutterButton';
import { AngleGuide } from '~/components/capture/AngleGuide';
import { RefusalNotice } from '~/components/capture/RefusalNotice';
import { FramingCorners } from '~/components/capture/camera/FramingCorners';
import { SavedPhotoButton } from '~/components/capture/camera/SavedPhotoButton';
import { TiltIndicator } from '~/components/capture/camera/TiltIndicator';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import { useServices } from '~/contexts/ServicesContext';
import type { CameraScreenState } from '~/hooks/capture/useCameraScreen';
import { palette, spacing } from '~/styles/theme';
import { findMissingAngle } from '~/utils/capture/photoSlots';

/** Height over width of a phone's photo. On iOS a shorter viewfinder also crops the photo. */
const PHOTO_HEIGHT_RATIO = 4 / 3;

type CameraLiveViewProps = { camera: CameraScreenState; onClose: () => void };

export function CameraLiveView({ camera, onClose }: CameraLiveViewProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { Viewfinder } = useServices().camera;
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const { angle, isBusy, savedAngle, slots, viewfinderProps } = camera;

  return (
    <Container style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScreenHeader
        backKind="close"
        title={t('camera.title', {
          angle: t(`common:angles.${angle}`),
          position: slots.angles.indexOf(angle) + 1,
          total: slots.angles.length,
        })}
        actions={
          <IconButton
            icon={viewfinderProps.isTorchOn ? 'flash' : 'flash-off'}
            label={t('camera.torch')}
            isSelected={viewfinderProps.isTorchOn}
            onPress={camera.toggleTorch}
          />
        }
        onBack={onClose}
      />
      <ImageArea style={{ height: windowWidth * PHOTO_HEIGHT_RATIO }}>
        {camera.status !== 'checking' && <Viewfinder {...viewfinderProps} />}
        <FramingCorners />
        {camera.status === 'ready' && <TiltIndicator angle={angle} />}
        {slots.refusals.map((refusal) => (
          <RefusalNotice key={refusal.angle} refusal={refusal} />
        ))}
        {savedAngle && !isBusy && (
          <SavedPhotoButton
            angle={savedAngle}
            photo={slots.photos[savedAngle]}
            onRetake={() => camera.retakePhoto(savedAngle)}
          />
        )}
      </ImageArea>
      <Controls>
        <AngleGuide angle={angle} />
        <Row>
          <Side>
            <IconButton
              icon="image-multiple-outline"
              label={t('slots.pick')}
              isDisabled={isBusy}
              onPress={camera.pickPhotos}
            />
          </Side>
          <ShutterButton
            label={t('slots.take')}
            isBusy={isBusy || camera.status !== 'ready'}
            onPress={camera.takePhoto}
          />
          <Side>
            {!findMissingAngle(slots.photos) && (
              <Button
                isCompact
                variant="text"
                label={t('common:actions.done')}
                isDisabled={isBusy}
                onPress={onClose}
              />
            )}
          </Side>
        </Row>
      </Controls>
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  background-color: ${palette.black};
`;

const ImageArea = styled.View`
  flex-shrink: 1;
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px;
  overflow: hidden;
`;

const Controls = styled.View`
  flex-grow: 1;
  justify-content: space-evenly;
  gap: ${spacing.xs}px;
  padding: ${spacing.xs}px ${spacing.screen}px ${spacing.sm}px;
`;

const Side = styled.View`
  flex: 1;
  align-items: center;
`;
