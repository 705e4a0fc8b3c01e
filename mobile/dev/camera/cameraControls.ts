/** The part of the preview controls that steers the fake CameraService. See also `isCameraAllowed`. */
export interface CameraControls {
  /** The directory of server/dev/samples whose photos the camera shows. */
  cameraSample: string;
  /** Null simulates a phone without a motion sensor. */
  cameraPitchDegrees: number | null;
  isCameraBroken: boolean;
}

export const DEFAULT_CAMERA_CONTROLS: CameraControls = {
  cameraSample: 'small-cottage',
  cameraPitchDegrees: 30,
  isCameraBroken: false,
};
