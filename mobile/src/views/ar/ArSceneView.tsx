import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { styled } from 'styled-components/native';

import { ArBottomBar } from '~/components/ar/ArBottomBar';
import { ArCoaching } from '~/components/ar/ArCoaching';
import { ArScaleSheet } from '~/components/ar/ArScaleSheet';
import { ArTopBar } from '~/components/ar/ArTopBar';
import { BuildShareSheet } from '~/components/sharing/BuildShareSheet';
import { useServices } from '~/contexts/ServicesContext';
import { useArSession } from '~/hooks/ar/useArSession';
import type { ArFailure } from '~/services/ar/ArService';
import type { Build } from '~/store/api';
import { getCoachingTopic } from '~/utils/ar/arSession';

type ArSceneViewProps = {
  build: Build;
  linkToken?: string;
  modelUri: string;
  initialScalePercent?: number;
  onFailure: (failure: ArFailure) => void;
  onClose: () => void;
};

export function ArSceneView({
  build,
  linkToken,
  modelUri,
  initialScalePercent,
  onFailure,
  onClose,
}: ArSceneViewProps): ReactElement {
  const { t } = useTranslation('ar');
  const { SceneView } = useServices().ar;
  const controls = useArSession(initialScalePercent);
  const [openSheetName, setOpenSheetName] = useState<'scale' | 'share' | null>(null);
  const { session, dispatch } = controls;
  const coachingTopic = getCoachingTopic(session);

  return (
    <Container>
      <SceneView
        {...controls.sceneProps}
        modelUri={modelUri}
        onFailure={({ nativeEvent }) => onFailure(nativeEvent)}
        style={StyleSheet.absoluteFill}
      />
      {/* This layer takes every touch, so the native view needs no gesture handling. */}
      <GestureDetector gesture={controls.gesture}>
        <View
          accessible
          role="img"
          aria-label={t('sceneLabel', { title: build.title })}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      {coachingTopic && <ArCoaching topic={coachingTopic} />}
      <ArTopBar
        scalePercent={session.scalePercent}
        canReset={session.isPlaced}
        onClose={onClose}
        onOpenScale={() => setOpenSheetName('scale')}
        onReset={() => dispatch({ type: 'resetRequested' })}
      />
      <ArBottomBar controls={controls} onShareLink={() => setOpenSheetName('share')} />
      <ArScaleSheet
        isOpen={openSheetName === 'scale'}
        scalePercent={session.scalePercent}
        heightCm={build.dimensions?.heightCm}
        onSelect={(scalePercent) => dispatch({ type: 'scaleSelected', scalePercent })}
        onClose={() => setOpenSheetName(null)}
      />
      <BuildShareSheet
        isOpen={openSheetName === 'share'}
        build={build}
        linkToken={linkToken}
        scalePercent={session.scalePercent}
        onClose={() => setOpenSheetName(null)}
      />
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  justify-content: space-between;
`;
