import type { DraftProblem } from './Draft';
import { type Angle, type ApiErrorCode, enumValues, toApiError } from '../api';

/** Client errors that a later attempt resolves without the user. */
const TRANSIENT_CODES: ApiErrorCode[] = [
  'photos_incomplete',
  'rate_limited',
  'request_timeout',
  'session_ended',
  'unauthorized',
  'upload_closed',
];

/** The draft was stopped, changed or deleted during its upload, or its account signed out. */
export class UploadCancelledError extends Error {}

/** The photo of one slot cannot be uploaded. */
export class PhotoRejectedError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly angle: Angle
  ) {
    super(`The photo of angle ${angle} was rejected with code ${code}`);
  }
}

/** Returns the problem that the user must resolve, or null when the upload should be retried. */
export function toDraftProblem(error: unknown): DraftProblem | null {
  if (error instanceof PhotoRejectedError) {
    return { code: error.code, angle: error.angle };
  }
  const { status, code, fields } = toApiError(error);
  if (status === null || status >= 500 || TRANSIENT_CODES.includes(code)) {
    return null;
  }
  return {
    code: code === 'not_found' ? 'upload_expired' : code,
    angle: enumValues.Angle.find((angle) => fields?.[angle]) ?? null,
  };
}
