import { WebGLRenderer } from 'three';

import { ModelStage } from './ModelStage';
import { OrbitController } from './OrbitController';
import { createModel } from '../../test/viewer/createModel';

const mockRenderer = { render: jest.fn(), dispose: jest.fn(), setClearAlpha: jest.fn() };

// Node has no GL context.
jest.mock('three', () => ({
  ...jest.requireActual('three'),
  WebGLRenderer: jest.fn(() => mockRenderer),
}));

function createStage() {
  const options = {
    gl: { drawingBufferWidth: 800, drawingBufferHeight: 1600, endFrameEXP: jest.fn() },
    model: createModel(),
    viewport: { width: 400, height: 800, topInset: 100, bottomInset: 100 },
    orbit: new OrbitController(),
    onFirstFrame: jest.fn(),
    onGuidesMove: jest.fn(),
    onError: jest.fn(),
  };
  return { stage: new ModelStage(options), ...options };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((callback) => setTimeout(() => callback(jest.now()), 20));
  jest.spyOn(globalThis, 'cancelAnimationFrame').mockImplementation(clearTimeout);
});

afterEach(() => {
  jest.useRealTimers();
});

test('presents one frame and then stays idle while nothing moves', () => {
  const { gl } = createStage();

  jest.advanceTimersByTime(1000);

  expect(gl.endFrameEXP).toHaveBeenCalledTimes(1);
});

test('draws one frame for several gesture events between two frames', () => {
  const { gl, orbit } = createStage();
  jest.advanceTimersByTime(1000);

  orbit.rotateBy(5, 0);
  orbit.zoomBy(1.1);
  jest.advanceTimersByTime(1000);

  expect(gl.endFrameEXP).toHaveBeenCalledTimes(2);
});

test('draws every frame while the turntable is on', () => {
  const { gl, orbit } = createStage();

  orbit.setTurntable(true);
  jest.advanceTimersByTime(1000);

  expect(gl.endFrameEXP).toHaveBeenCalledTimes(50);
});

test('draws nothing while paused', () => {
  const { stage, gl, orbit } = createStage();

  stage.setPaused(true);
  orbit.setTurntable(true);
  jest.advanceTimersByTime(1000);

  expect(gl.endFrameEXP).not.toHaveBeenCalled();
});

test('creates no renderer while paused', () => {
  const { stage } = createStage();

  stage.setPaused(true);
  jest.advanceTimersByTime(1000);

  expect(WebGLRenderer).not.toHaveBeenCalled();
});

test('redraws when resumed', () => {
  const { stage, gl } = createStage();
  jest.advanceTimersByTime(1000);
  stage.setPaused(true);

  stage.setPaused(false);
  jest.advanceTimersByTime(1000);

  expect(gl.endFrameEXP).toHaveBeenCalledTimes(2);
});

test('frees the geometry, textures and renderer on dispose', () => {
  const { stage, model } = createStage();
  jest.advanceTimersByTime(1000);
  const onDispose = jest.fn();
  for (const resource of [
    model.mesh.geometry,
    model.mesh.material.map,
    model.shadow.material.map,
  ]) {
    resource.addEventListener('dispose', onDispose);
  }

  stage.dispose();

  expect(onDispose).toHaveBeenCalledTimes(3);
  expect(mockRenderer.dispose).toHaveBeenCalledTimes(1);
});

test('draws nothing after dispose', () => {
  const { stage, gl, orbit } = createStage();

  stage.dispose();
  orbit.setTurntable(true);
  jest.advanceTimersByTime(1000);

  expect(gl.endFrameEXP).not.toHaveBeenCalled();
});

test('reports a rendering error and stops drawing', () => {
  const error = new Error('Out of memory');
  mockRenderer.render.mockImplementationOnce(() => {
    throw error;
  });
  const { orbit, onError } = createStage();

  orbit.setTurntable(true);
  jest.advanceTimersByTime(1000);

  expect(onError).toHaveBeenCalledWith(error);
  expect(mockRenderer.render).toHaveBeenCalledTimes(1);
});

test('orders the guides height, depth, width from left to right in the opening view', () => {
  const { stage, onGuidesMove } = createStage();

  stage.setGuideColor('#3DE0F5');
  jest.advanceTimersByTime(1000);

  const [{ width, depth, height }] = onGuidesMove.mock.lastCall;
  expect(height.x).toBeLessThan(depth.x);
  expect(depth.x).toBeLessThan(width.x);
});
