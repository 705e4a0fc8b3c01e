import type { ArAvailability, ArFailure, ArTrackingState } from '~/services/ar/ArService';

/** The part of the preview controls that steers the fake ArService. */
export interface ArControls {
  /** Read when the AR screen opens. Installing changes `needs_install` to `available`. */
  arAvailability: ArAvailability;
  /** Opening the system settings changes it to true. */
  isCameraAllowed: boolean;
  /** How long a new session searches before it reports `arTrackingState` and `hasArSurface`. */
  arSearchDurationMs: number;
  arTrackingState: ArTrackingState;
  hasArSurface: boolean;
  arFailure: ArFailure['code'] | 'photo_failed' | null;
}

export const DEFAULT_AR_CONTROLS: ArControls = {
  arAvailability: 'available',
  isCameraAllowed: true,
  arSearchDurationMs: 2000,
  arTrackingState: 'normal',
  hasArSurface: true,
  arFailure: null,
};
