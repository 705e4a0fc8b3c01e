import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { useViewerGesture } from '~/hooks/viewer/useViewerGesture';
import { OrbitController } from '~/viewer/OrbitController';

function renderGesture() {
  const orbit = new OrbitController();
  let gesture;
  function Canvas() {
    gesture = useViewerGesture(orbit);
    return (
      <GestureDetector gesture={gesture}>
        <View />
      </GestureDetector>
    );
  }
  render(<Canvas />);

  const [drag] = gesture.toGestureArray();
  const flingFingers = (numberOfPointers) =>
    fireGestureHandler(
      drag,
      [0, 10, 50, 90].map((translationX) => ({ translationX, numberOfPointers, velocityX: 900 }))
    );
  return { orbit, flingFingers };
}

test('the model coasts after a one-finger fling', () => {
  const { orbit, flingFingers } = renderGesture();

  flingFingers(1);

  expect(orbit.advanceTime(0.1)).toBe(true);
});

test('the model does not coast after a two-finger fling', () => {
  const { orbit, flingFingers } = renderGesture();

  flingFingers(2);

  expect(orbit.advanceTime(0.1)).toBe(false);
});

test('one finger rotates again after a two-finger gesture has ended', () => {
  const { orbit, flingFingers } = renderGesture();
  flingFingers(2);
  const { azimuth } = orbit.pose;

  flingFingers(1);

  expect(orbit.pose.azimuth).toBeLessThan(azimuth);
});
