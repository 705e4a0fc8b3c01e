import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { useCallback, useEffect, useReducer, useRef, useState, type Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComposedGesture } from 'react-native-gesture-handler';

import { useServices } from '~/contexts/ServicesContext';
import { useArGesture } from '~/hooks/ar/useArGesture';
import { useToast } from '~/hooks/useToast';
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
  const { crashReporting } = useServices();
  const isLifeSize = scalePercent === LIFE_SIZE_PERCENT;
  const wasLifeSizeRef = useRef(isLifeSize);

  useEffect(() => {
    if (isPlaced) {
      impactAsync(ImpactFeedbackStyle.Medium).catch(crashReporting.reportError);
    }
  }, [crashReporting, isPlaced]);

  useEffect(() => {
    if (isLifeSize && !wasLifeSizeRef.current) {
      selectionAsync().catch(crashReporting.reportError);
    }
    wasLifeSizeRef.current = isLifeSize;
  }, [crashReporting, isLifeSize]);
}

export function useArSession(initialScalePercent = LIFE_SIZE_PERCENT): ArSessionControls {
  const { t } = useTranslation('ar');
  const { crashReporting, sharing } = useServices();
  const { showToast } = useToast();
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
    impactAsync(ImpactFeedbackStyle.Light).catch(crashReporting.reportError);
    try {
      const uri = await sceneRef.current.capturePhoto();
      await sharing.shareFile({ uri, fileName: t('photoFileName'), mimeType: 'image/jpeg' });
    } catch (error) {
      crashReporting.reportError(error);
      showToast({ tone: 'error', message: t('photoFailed') });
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
