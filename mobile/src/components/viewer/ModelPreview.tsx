import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { RemoteImage } from '~/atoms/RemoteImage';
import { BuildBackdrop } from '~/components/builds/BuildBackdrop';
import { ModelCanvas } from '~/components/viewer/ModelCanvas';
import { OverlayPill } from '~/components/viewer/OverlayPill';
import { usePreviewHeight } from '~/components/viewer/usePreviewHeight';
import { useIsOnline } from '~/hooks/useIsOnline';
import { useIsScreenVisible } from '~/hooks/viewer/useIsScreenVisible';
import { useModel } from '~/hooks/viewer/useModel';
import { useOrbit } from '~/hooks/viewer/useOrbit';
import { usePreviewGesture } from '~/hooks/viewer/usePreviewGesture';
import type { Build } from '~/store/api';
import { getSetThemeStyle } from '~/styles/setThemes';
import { sizes, spacing } from '~/styles/theme';

type ModelPreviewProps = { build: Build; linkToken?: string };

/** The hero of Build detail. It holds the model and a GL context only while its screen is visible. */
export function ModelPreview({ build, linkToken }: ModelPreviewProps): ReactElement {
  const { t } = useTranslation('viewer');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const height = usePreviewHeight();
  const isScreenVisible = useIsScreenVisible();
  const modelOpacity = useSharedValue(0);
  const thumbnailStyle = useAnimatedStyle(() => ({ opacity: 1 - modelOpacity.get() }));

  return (
    <BuildBackdrop
      color={getSetThemeStyle(build.theme).color}
      hasFloorShadow={false}
      style={{ height, paddingTop: insets.top }}>
      <Stage>
        {build.thumbnailUrl !== null && (
          <Animated.View style={[StyleSheet.absoluteFill, thumbnailStyle]}>
            <Thumbnail url={build.thumbnailUrl} contentFit="contain" />
          </Animated.View>
        )}
        {isScreenVisible && <LiveModel build={build} opacity={modelOpacity} />}
        <Corner style={{ right: spacing.screen }}>
          <OverlayPill
            icon="arrow-expand"
            label={t('preview.openViewer')}
            onPress={() => navigation.navigate('Viewer', { buildId: build.id, linkToken })}
          />
        </Corner>
      </Stage>
    </BuildBackdrop>
  );
}

type LiveModelProps = { build: Build; opacity: SharedValue<number> };

function LiveModel({ build, opacity }: LiveModelProps): ReactElement {
  const { t } = useTranslation('viewer');
  const isOnline = useIsOnline();
  const isMotionReduced = useReducedMotion();
  const model = useModel(build.id, build.modelUrl);
  const orbit = useOrbit();
  const gesture = usePreviewGesture(orbit);
  const canvasStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => orbit.setTurntable(!isMotionReduced), [isMotionReduced, orbit]);
  // The thumbnail returns whenever the canvas is removed.
  useEffect(() => () => opacity.set(0), [model.status, opacity]);

  if (model.status === 'ready') {
    return (
      <Animated.View style={[StyleSheet.absoluteFill, canvasStyle]}>
        <ModelCanvas
          title={build.title}
          model={model.content}
          orbit={orbit}
          gesture={gesture}
          touchAction="pan-y"
          topInset={0}
          bottomInset={spacing.lg}
          onFirstFrame={() => opacity.set(withTiming(1))}
          onError={model.rejectContent}
        />
      </Animated.View>
    );
  }
  return (
    <Corner style={{ left: spacing.screen }}>
      {model.status === 'failed' && isOnline && (
        <OverlayPill icon="refresh" label={t('preview.retry')} onPress={model.retry} />
      )}
      {model.status === 'loading' && model.progress > 0 && (
        <OverlayPill
          icon="cube-outline"
          label={t('preview.downloading', { percent: Math.round(model.progress * 100) })}
        />
      )}
    </Corner>
  );
}

const Stage = styled.View`
  flex: 1;
`;

const Thumbnail = styled(RemoteImage)`
  flex: 1;
  margin: ${spacing.xxl}px;
`;

const Corner = styled.View`
  position: absolute;
  bottom: ${spacing.sm}px;
  justify-content: center;
  min-height: ${sizes.target}px;
`;
