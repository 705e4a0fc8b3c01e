import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { Services } from '~/services/Services';

import { type ApiError, toApiError } from './apiError';

/** A screen that mounts refetches data that is older than this. */
const STALE_AFTER_SECONDS = 5;

interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

/** Returns false for no body, which stops axios from sending its default content type. */
function getContentType(body: unknown): string | false {
  if (body === undefined) {
    return false;
  }
  return ArrayBuffer.isView(body) ? 'application/octet-stream' : 'application/json';
}

const sendApiRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { url, method, params, body },
  { extra, endpoint, signal }
) => {
  const { api, crashReporting, network } = extra as Services;
  const headers = { 'Content-Type': getContentType(body) };
  try {
    return { data: await api.sendRequest({ url, method, params, data: body, headers, signal }) };
  } catch (cause) {
    const error = toApiError(cause);
    if (error.code === 'unknown_error' && error.status === null) {
      crashReporting.reportError(cause);
    } else if (!signal.aborted) {
      crashReporting.recordApiFailure({ endpoint, status: error.status, code: error.code });
    }
    if (error.status === null && !signal.aborted) {
      network.checkConnection();
    }
    return { error };
  }
};

/** Has no endpoints: the generated files inject them. Import `api` from `~/store/api` instead. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
