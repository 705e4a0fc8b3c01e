import { useCallback, useEffect, useReducer, useRef, useState, type Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComposedGesture } from 'react-native-gesture-handler';

import { useServices } from '~/contexts/ServicesContext';
import { useArGesture } from '~/hooks/ar/useArGesture';
import { useHaptics } from '~/hooks/useHaptics';
import { useReportFailure } from '~/hooks/useReportFailure';
import type { ArSceneHandle, ArSceneProps } from '~/services/ar/ArService';
import { LIFE_SIZE_PERCENT } from '~/utils/ar/arScale';
import {
  createArSession,
  reduceArSession,
  type ArAction,
  type ArSession,
} from '~/utils/ar/arSession';

export interface ArSessionControls {
  session: ArSession;
  dispatch: Dispatch<ArAction>;
  gesture: ComposedGesture;
  sceneProps: Omit<ArSceneProps, 'modelUri' | 'onFailure'>;
  isTakingPhoto: boolean;
  /** Captures the scene and opens the system share sheet with it. */
  sharePhoto: () => void;
}

function useArHaptics({ isPlaced, scalePercent }: ArSession): void {
  const playHaptic = useHaptics();
  const isLifeSize = scalePercent === LIFE_SIZE_PERCENT;
  const wasLifeSizeRef = useRef(isLifeSize);

  useEffect(() => {
    if (isPlaced) {
      playHaptic('mediumImpact');
    }
  }, [isPlaced, playHaptic]);

  useEffect(() => {
    if (isLifeSize && !wasLifeSizeRef.current) {
      playHaptic('selection');
    }
    wasLifeSizeRef.current = isLifeSize;
  }, [isLifeSize, playHaptic]);
}

export function useArSession(initialScalePercent = LIFE_SIZE_PERCENT): ArSessionControls {
  const { t } = useTranslation('ar');
  const { crashReporting, files, sharing } = useServices();
  const reportFailure = useReportFailure();
  const playHaptic = useHaptics();
  const [session, dispatch] = useReducer(reduceArSession, initialScalePercent, createArSession);
  const [isTakingPhoto, setIsTakingPhoto] = useState(false);
  const sceneRef = useRef<ArSceneHandle>(null);
  useArHaptics(session);

  const moveModelBy = useCallback(
    (deltaX: number, deltaY: number) =>
      sceneRef.current?.moveModelBy(deltaX, deltaY).catch(crashReporting.reportError),
    [crashReporting]
  );

  async function sharePhoto(): Promise<void> {
    if (!sceneRef.current) {
      return;
    }
    setIsTakingPhoto(true);
    playHaptic('lightImpact');
    try {
      const uri = await sceneRef.current.capturePhoto();
      await sharing
        .shareFile({ uri, fileName: t('photoFileName'), mimeType: 'image/jpeg' })
        .finally(() => files.deleteTemporaryFile(uri));
    } catch (error) {
      reportFailure(error, t('photoFailed'));
    }
    setIsTakingPhoto(false);
  }

  return {
    session,
    dispatch,
    gesture: useArGesture(session.isPlaced, dispatch, moveModelBy),
    sceneProps: {
      ref: sceneRef,
      isPlaced: session.isPlaced,
      modelScale: session.scalePercent / LIFE_SIZE_PERCENT,
      modelYaw: session.yaw,
      onModelLoad: () => dispatch({ type: 'modelLoaded' }),
      onTrackingChange: ({ nativeEvent }) =>
        dispatch({ type: 'trackingChanged', trackingState: nativeEvent.state }),
      onSurfaceChange: ({ nativeEvent }) =>
        dispatch({ type: 'surfaceChanged', hasSurface: nativeEvent.hasSurface }),
    },
    isTakingPhoto,
    sharePhoto,
  };
}
