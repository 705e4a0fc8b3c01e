import { useIsFocused } from '@react-navigation/native';
import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsAppActive } from '~/hooks/app/useIsAppActive';
import { ModelStage, type GuideMidpoints } from '~/viewer/ModelStage';
import type { OrbitController } from '~/viewer/OrbitController';
import type { Viewport } from '~/viewer/orbitCamera';
import type { Model } from '~/viewer/parseModel';

export interface ModelStageProps extends Viewport {
  model: Model;
  orbit: OrbitController;
  /** Shows the dimension guides in this colour. */
  guideColor?: string;
  onGuidesMove?: (midpoints: GuideMidpoints) => void;
  onFirstFrame?: () => void;
  onError: (error: unknown) => void;
}

interface GlViewHandlers {
  onContextCreate: (gl: ExpoWebGLRenderingContext) => void;
  onLayout: () => void;
}

/** Keeps one ModelStage per GL context. Android creates a new context whenever its surface returns. */
export function useModelStage(props: ModelStageProps): GlViewHandlers {
  const { model, orbit, width, height, topInset, bottomInset, guideColor } = props;
  const [gl, setGl] = useState<ExpoWebGLRenderingContext | null>(null);
  const stageRef = useRef<ModelStage>(null);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isPaused = !isFocused || !isAppActive;

  const handleError = useEffectEvent(props.onError);
  const handleFirstFrame = useEffectEvent(() => props.onFirstFrame?.());
  const handleGuidesMove = useEffectEvent((points: GuideMidpoints) => props.onGuidesMove?.(points));
  const applySettings = useEffectEvent(() => {
    stageRef.current?.setPaused(isPaused);
    stageRef.current?.setGuideColor(guideColor ?? null);
  });

  useEffect(() => {
    if (!gl) {
      return undefined;
    }
    stageRef.current = new ModelStage({
      gl,
      model,
      orbit,
      viewport: { width, height, topInset, bottomInset },
      onFirstFrame: () => handleFirstFrame(),
      onGuidesMove: (midpoints) => handleGuidesMove(midpoints),
      onError: (error) => handleError(error),
    });
    applySettings();
    return () => {
      stageRef.current?.dispose();
      stageRef.current = null;
    };
  }, [gl, model, orbit, width, height, topInset, bottomInset]);

  useEffect(() => applySettings(), [isPaused, guideColor]);

  // A layout pass can clear the drawing buffer.
  return { onContextCreate: setGl, onLayout: () => stageRef.current?.requestFrame() };
}
