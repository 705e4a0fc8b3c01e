import type { ArService } from '~/services/ar/ArService';

/** Draws nothing. The fake in dev/ar needs WebGL, which Jest lacks. */
export function createMockAr(): jest.Mocked<ArService> {
  return {
    engine: 'arcore',
    SceneView: jest.fn(() => null),
    getAvailability: jest.fn().mockResolvedValue('available'),
    requestInstall: jest.fn().mockResolvedValue(undefined),
  };
}
