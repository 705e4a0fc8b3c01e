import { useMemo, type Dispatch } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { ArAction } from '~/utils/ar/arSession';

/** A tap places the model. Afterwards one finger moves it, and two turn and resize it. */
export function useArGesture(
  isPlaced: boolean,
  dispatch: Dispatch<ArAction>,
  moveModelBy: (deltaX: number, deltaY: number) => void
): ComposedGesture {
  return useMemo(() => {
    const tap = Gesture.Tap()
      .enabled(!isPlaced)
      .runOnJS(true)
      .onStart(() => dispatch({ type: 'placementRequested' }));
    const drag = Gesture.Pan()
      .enabled(isPlaced)
      .runOnJS(true)
      .maxPointers(1)
      .onStart(() => dispatch({ type: 'dragStarted' }))
      .onChange(({ changeX, changeY }) => moveModelBy(changeX, changeY));
    const pinch = Gesture.Pinch()
      .enabled(isPlaced)
      .runOnJS(true)
      .onStart(() => dispatch({ type: 'pinchStarted' }))
      .onUpdate(({ scale }) => dispatch({ type: 'pinchChanged', factor: scale }));
    // The gesture's rotation is clockwise, and yaw is counterclockwise.
    const twist = Gesture.Rotation()
      .enabled(isPlaced)
      .runOnJS(true)
      .onChange(({ rotationChange }) =>
        dispatch({ type: 'modelTurned', deltaYaw: -rotationChange })
      );
    return Gesture.Simultaneous(tap, drag, pinch, twist);
  }, [dispatch, isPlaced, moveModelBy]);
}
