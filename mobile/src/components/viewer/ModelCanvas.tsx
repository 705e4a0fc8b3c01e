import { GLView } from 'expo-gl';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import {
  GestureDetector,
  type ComposedGesture,
  type GestureType,
} from 'react-native-gesture-handler';

import { useIsAppActive } from '~/hooks/app/useIsAppActive';
import { useModelStage, type ModelStageProps } from '~/hooks/viewer/useModelStage';
import type { OrbitController } from '~/viewer/OrbitController';

/** What a screen reader offers in place of the gestures. */
const ORBIT_ACTIONS = [
  { name: 'turnLeft', applyTo: (orbit: OrbitController) => orbit.rotateBy(-90, 0) },
  { name: 'turnRight', applyTo: (orbit: OrbitController) => orbit.rotateBy(90, 0) },
  { name: 'zoomIn', applyTo: (orbit: OrbitController) => orbit.zoomBy(1.5) },
  { name: 'zoomOut', applyTo: (orbit: OrbitController) => orbit.zoomBy(1 / 1.5) },
] as const;

type ModelCanvasProps = Omit<ModelStageProps, 'width' | 'height'> & {
  title: string;
  gesture: ComposedGesture | GestureType;
  /** `pan-y` lets an enclosing page scroll. */
  touchAction?: 'pan-y';
};

/** Fills its parent and draws the model over whatever lies behind it. */
export function ModelCanvas({
  title,
  gesture,
  touchAction,
  ...stageProps
}: ModelCanvasProps): ReactElement {
  const { t } = useTranslation('viewer');
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const isAppActive = useIsAppActive();
  // Mounting a GLView issues GL commands, which iOS forbids in the background.
  const [hasAppBeenActive, setHasAppBeenActive] = useState(isAppActive);
  if (isAppActive && !hasAppBeenActive) {
    setHasAppBeenActive(true);
  }

  return (
    <GestureDetector gesture={gesture} touchAction={touchAction}>
      <View
        accessible
        role="img"
        aria-label={t('model.label', { title })}
        accessibilityActions={ORBIT_ACTIONS.map(({ name }) => ({
          name,
          label: t(`model.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          ORBIT_ACTIONS.find(({ name }) => name === nativeEvent.actionName)?.applyTo(
            stageProps.orbit
          )
        }
        onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
        style={StyleSheet.absoluteFill}>
        {hasAppBeenActive && layout && layout.width > 0 && (
          // expo-gl fixes the drawing buffer's size at creation, so a new size needs a new view.
          <StageView
            key={`${layout.width}x${layout.height}`}
            width={layout.width}
            height={layout.height}
            {...stageProps}
          />
        )}
      </View>
    </GestureDetector>
  );
}

function StageView(props: ModelStageProps): ReactElement {
  return <GLView style={StyleSheet.absoluteFill} {...useModelStage(props)} />;
}
