import type { ComponentType, Ref } from 'react';

import type { SourcePhoto } from '../photos/PhotoService';

/** `requestable`: the system would show its prompt. `denied`: only its Settings can allow it. */
export type CameraPermission = 'granted' | 'requestable' | 'denied';

export interface ViewfinderHandle {
  /** Call it only after `onReady`. */
  takePhoto(): Promise<SourcePhoto>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  /** The camera could not start. */
  onError: () => void;
}

export interface CameraService {
  /** The rear camera's image, filling its parent. Mount it only with permission. */
  readonly Viewfinder: ComponentType<ViewfinderProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /**
   * Reports how many degrees below the horizon the camera points, from -90 to 90. A phone without
   * a motion sensor reports nothing. Returns the function that unsubscribes.
   */
  subscribeToPitch(listener: (pitchDegrees: number) => void): () => void;
}
