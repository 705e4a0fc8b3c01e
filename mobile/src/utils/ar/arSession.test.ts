import { createArSession, getCoachingTopic, reduceArSession } from './arSession';

const READY = {
  trackingState: 'normal',
  hasSurface: true,
  hasFoundSurface: true,
  isModelLoaded: true,
};

function createSession(overrides = {}, scalePercent = 100) {
  return { ...createArSession(scalePercent), ...READY, ...overrides };
}

function applyPinch(session, ...factors) {
  const changes = factors.map((factor) => ({ type: 'pinchChanged', factor }));
  return [{ type: 'pinchStarted' }, ...changes].reduce(reduceArSession, session);
}

test.each([
  [{}, true],
  [{ hasSurface: false }, false],
  [{ isModelLoaded: false }, false],
  [{ trackingState: 'excessive_motion' }, false],
])('a placement request with %j sets isPlaced to %s', (overrides, expected) => {
  const session = reduceArSession(createSession(overrides), { type: 'placementRequested' });

  expect(session.isPlaced).toBe(expected);
});

test.each([
  [{ trackingState: 'initializing' }, 'searching'],
  [{ hasSurface: false, hasFoundSurface: false }, 'searching'],
  [{ hasSurface: false }, null],
  [{ trackingState: 'insufficient_light' }, 'insufficient_light'],
  [{ isPlaced: true, hasSurface: false }, null],
  [{ isPlaced: true, trackingState: 'initializing' }, 'interrupted'],
])('the coaching topic for %j is %s', (overrides, expected) => {
  expect(getCoachingTopic(createSession(overrides))).toBe(expected);
});

test.each([
  [200, 0.53, 100],
  [50, 1.86, 100],
  [100, 1.234, 123],
  [100, 50, 1000],
  [100, 0.01, 10],
])('a pinch from %d percent by %d ends at %d percent', (startPercent, factor, expected) => {
  expect(applyPinch(createSession({}, startPercent), factor).scalePercent).toBe(expected);
});

test('a slow pinch leaves life size once it passes the snap range', () => {
  expect(applyPinch(createSession(), 1.03, 1.06, 1.09).scalePercent).toBe(109);
});

test('a second pinch continues from the first', () => {
  expect(applyPinch(applyPinch(createSession(), 2), 1.5).scalePercent).toBe(300);
});

test.each([
  [1e9, 1000],
  [0.001, 10],
  [105, 105],
])('a link with a scale of %d opens at %d percent', (scalePercent, expected) => {
  expect(createArSession(scalePercent).scalePercent).toBe(expected);
});

test("a reset lifts the model and restores the link's scale and the opening yaw", () => {
  const session = createSession({ isPlaced: true, scalePercent: 40, yaw: 3 }, 250);

  expect(reduceArSession(session, { type: 'resetRequested' })).toEqual(createSession({}, 250));
});
