/** Replaces `~/viewer/ModelStage`, because Node has no GL context. */
export const ModelStage = jest.fn(() => ({
  setPaused: jest.fn(),
  setGuideColor: jest.fn(),
  dispose: jest.fn(),
}));
