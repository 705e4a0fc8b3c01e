import { GestureHandlerRefContext } from '@react-navigation/stack';
import { useContext, useMemo, type ComponentType, type RefObject } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { OrbitController } from '~/viewer/OrbitController';

// Both lie below the distance at which a scroll view takes the touch.
const ACTIVATION_OFFSET_POINTS = 6;
const FAILURE_OFFSET_POINTS = 7;

/** Rotates on a horizontal drag and leaves a vertical one to the enclosing scroll view. */
export function usePreviewGesture(orbit: OrbitController): PanGesture {
  // The stack provides an object ref, but types it as any kind of ref.
  const backGestureRef = useContext(GestureHandlerRefContext) as RefObject<ComponentType> | null;

  return useMemo(() => {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_OFFSET_POINTS, ACTIVATION_OFFSET_POINTS])
      .failOffsetY([-FAILURE_OFFSET_POINTS, FAILURE_OFFSET_POINTS])
      .onBegin(() => orbit.setTouched(true))
      .onStart(() => orbit.setTurntable(false))
      .onChange(({ changeX }) => orbit.rotateBy(changeX, 0))
      .onEnd(({ velocityX }) => orbit.startInertia(velocityX, 0))
      .onFinalize(() => orbit.setTouched(false));
    return backGestureRef ? drag.blocksExternalGesture(backGestureRef) : drag;
  }, [backGestureRef, orbit]);
}
