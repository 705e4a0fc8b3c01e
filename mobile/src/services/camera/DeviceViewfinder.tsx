import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { ViewfinderProps } from './CameraService';

export function DeviceViewfinder({
  ref,
  isTorchOn,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) {
        throw new Error('takePhoto was called on an unmounted CameraView');
      }
      return cameraRef.current.takePictureAsync({ quality: 1 });
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      // The app is locked to portrait, but a photo taken sideways must still be upright.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
