import { act, fireEvent, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';

import { ModelStage } from '~/viewer/ModelStage';

export async function layOutCanvas() {
  const canvas = await screen.findByRole('img', { name: /^3D model of/ });
  fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
}

/** Lays out the canvas and gives it a context, as a device does. Returns the mocked ModelStage. */
export async function createGlContext() {
  await layOutCanvas();
  act(() => screen.UNSAFE_getByType(GLView).props.onContextCreate({}));
  return jest.mocked(ModelStage).mock.results.at(-1)?.value;
}
