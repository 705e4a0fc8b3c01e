import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { OrbitController } from '~/viewer/OrbitController';

const DRAG_THRESHOLD_POINTS = 3;
const DOUBLE_TAP_RADIUS_POINTS = 24;

function createViewerGesture(orbit: OrbitController): ComposedGesture {
  // Fingers rarely lift together, and the one that remains after a pinch must not spin the model.
  // The flag is boxed because the worklets Babel plugin copies variables that callbacks capture.
  const touches = { isMultiple: false };

  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(DRAG_THRESHOLD_POINTS)
    .onBegin(() => {
      touches.isMultiple = false;
      orbit.setTouched(true);
    })
    .onChange(({ numberOfPointers, changeX, changeY }) => {
      touches.isMultiple ||= numberOfPointers > 1;
      if (touches.isMultiple) {
        orbit.panBy(changeX, changeY);
      } else {
        orbit.rotateBy(changeX, changeY);
      }
    })
    .onEnd(({ velocityX, velocityY }) => {
      if (!touches.isMultiple) {
        orbit.startInertia(velocityX, velocityY);
      }
    })
    .onFinalize(() => orbit.setTouched(false));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      orbit.zoomBy(scaleChange, { x: focalX, y: focalY })
    );

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_RADIUS_POINTS)
    .onStart(() => orbit.resetPose());

  return Gesture.Simultaneous(drag, pinch, doubleTap);
}

/** Gestures of a full-screen canvas: drag to rotate, pinch, two-finger pan, double tap to reset. */
export function useViewerGesture(orbit: OrbitController): ComposedGesture {
  return useMemo(() => createViewerGesture(orbit), [orbit]);
}
