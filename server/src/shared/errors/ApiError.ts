/** The HTTP status of every error code. Clients depend on the codes: add, but never rename. */
export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_cursor: 400,
  unauthorized: 401,
  sign_in_failed: 401,
  account_deleted: 401,
  quota_exceeded: 402,
  plan_required: 402,
  forbidden: 403,
  profile_required: 403,
  export_not_allowed: 403,
  not_found: 404,
  collection_not_found: 404,
  handle_taken: 409,
  handle_reserved: 409,
  upload_offset_mismatch: 409,
  upload_closed: 409,
  photos_incomplete: 409,
  too_many_photos: 409,
  build_not_ready: 409,
  build_hidden: 409,
  retry_unavailable: 409,
  purchase_in_use: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  photo_unreadable: 422,
  photo_format_unsupported: 422,
  photo_too_small: 422,
  photo_too_large: 422,
  photo_too_wide: 422,
  photo_duplicate: 422,
  receipt_invalid: 422,
  collection_limit_reached: 422,
  rate_limited: 429,
  daily_job_limit_reached: 429,
  upload_limit_reached: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export interface ErrorDetails {
  /** The reason for each invalid request field. */
  fields?: Record<string, string>;
  /** The offset at which an upload resumes. */
  receivedBytes?: number;
  /** The time until an exceeded rate limit resets. */
  retryAfterSeconds?: number;
}

/** An expected failure. `message` is for developers; the app shows its own text for `code`. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {}
  ) {
    super(message);
    this.statusCode = STATUS_BY_ERROR_CODE[code];
  }
}
