import { randomUUID } from 'node:crypto';
import { useEffect, useImperativeHandle } from 'react';

import type { ViewfinderProps } from '~/services/camera/CameraService';
import type { SourcePhoto } from '~/services/photos/PhotoService';

import { createFakeCamera } from '../dev/camera/fakeCamera';
import { getPreviewControls } from '../dev/previewControls';

function MockViewfinder({ ref, onReady, onError }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => ({ uri: `file:///${randomUUID()}` }) }));
  useEffect(
    () => (getPreviewControls().isCameraBroken ? onError() : onReady()),
    [onError, onReady]
  );
  return null;
}

export const createMockCamera = () => createFakeCamera(MockViewfinder);

/** The pickers are cancelled by default. A converted photo's bytes are the text of its URI. */
export function createMockPhotos() {
  return {
    pickPhotos: jest.fn(async (_maxCount: number): Promise<SourcePhoto[]> => []),
    pickSquarePhoto: jest.fn(async (): Promise<SourcePhoto | null> => null),
    convertToJpeg: jest.fn(async ({ uri }: SourcePhoto, maxSidePx: number) => ({
      bytes: Uint8Array.from(uri, (character) => character.charCodeAt(0)),
      width: maxSidePx,
      height: maxSidePx,
    })),
  };
}
