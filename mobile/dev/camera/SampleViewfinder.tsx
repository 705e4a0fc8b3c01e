import { useRoute } from '@react-navigation/native';
import { Image } from 'expo-image';
import { type ReactElement, useImperativeHandle, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { styled } from 'styled-components/native';

import { OverlayPill } from '~/components/viewer/OverlayPill';
import { useServices } from '~/contexts/ServicesContext';
import type { RootScreenProps } from '~/navigation/routes';
import type { ViewfinderProps } from '~/services/camera/CameraService';
import { PITCH_RANGES } from '~/utils/capture/tilt';

import {
  getPreviewControls,
  setPreviewControls,
  subscribeToPreviewControls,
} from '../previewControls';

/** Shows and takes the dev server's sample photo of the angle that the Camera screen asks for. */
export function SampleViewfinder({ ref, onReady, onError }: ViewfinderProps): ReactElement {
  const { angle } = useRoute<RootScreenProps<'Camera'>['route']>().params;
  const controls = useSyncExternalStore(subscribeToPreviewControls, getPreviewControls);
  const samplesUrl = `${useServices().api.baseUrl}/dev/samples`;
  const uri = `${samplesUrl}/${controls.cameraSample}/${angle}.jpg`;

  useImperativeHandle(ref, () => ({ takePhoto: async () => ({ uri }) }));

  function handleLoad(): void {
    if (controls.isCameraBroken) {
      onError();
      return;
    }
    if (controls.cameraPitchDegrees !== null) {
      const { min, max } = PITCH_RANGES[angle];
      setPreviewControls({ cameraPitchDegrees: (min + max) / 2 });
    }
    onReady();
  }

  async function selectNextSample(): Promise<void> {
    const response = await fetch(samplesUrl);
    const { items }: { items: { name: string }[] } = await response.json();
    const index = items.findIndex(({ name }) => name === controls.cameraSample);
    setPreviewControls({ cameraSample: items[(index + 1) % items.length]?.name });
  }

  return (
    <Container>
      <Image
        accessibilityLabel=""
        source={{ uri }}
        style={StyleSheet.absoluteFill}
        onLoad={handleLoad}
        onError={onError}
      />
      {angle === 'front' && (
        <OverlayPill icon="shuffle-variant" label="Another sample" onPress={selectNextSample} />
      )}
    </Container>
  );
}

const Container = styled.View`
  position: absolute;
  inset: 0;
  align-items: center;
  padding-top: 12px;
`;
