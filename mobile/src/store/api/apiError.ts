import { AxiosError, isAxiosError } from 'axios';

import { SessionExpiredError } from '~/services/api/ApiClient';

import type { ErrorCode, ErrorResponse } from './generated/endpoints';

/** The server's codes, and the app's own for a request that got no usable response. */
export type ApiErrorCode =
  ErrorCode | 'network_error' | 'request_timeout' | 'session_ended' | 'unknown_error';

/** The error of every query and mutation. A plain object, because the store holds it. */
export interface ApiError extends Pick<ErrorResponse, 'fields' | 'receivedBytes'> {
  /** HTTP status, or null when no response arrived. */
  status: number | null;
  code: ApiErrorCode;
}

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

/** For a response without a code, such as a proxy's error page. */
function inferErrorCode(status: number): ApiErrorCode {
  switch (status) {
    case 408:
      return 'request_timeout';
    case 429:
      return 'rate_limited';
    default:
      return status >= 500 ? 'service_unavailable' : 'unknown_error';
  }
}

function convertAxiosError({
  code,
  response,
}: AxiosError<Partial<ErrorResponse> | null>): ApiError {
  if (!response) {
    const isTimeout = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
    return { status: null, code: isTimeout ? 'request_timeout' : 'network_error' };
  }
  const { status, data } = response;
  return {
    status,
    code: data?.code ?? inferErrorCode(status),
    fields: data?.fields,
    receivedBytes: data?.receivedBytes,
  };
}

/** Accepts anything caught from a request, including the rejection of `unwrap()`. */
export function toApiError(error: unknown): ApiError {
  if (isAxiosError(error)) {
    return convertAxiosError(error);
  }
  if (error instanceof SessionExpiredError) {
    return { status: 401, code: 'session_ended' };
  }
  return isApiError(error) ? error : { status: null, code: 'unknown_error' };
}

export function isNotFoundError(error: unknown): boolean {
  return toApiError(error).code === 'not_found';
}
