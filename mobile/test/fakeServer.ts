import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode, ErrorResponse } from '~/store/api';

export interface FakeRequest {
  /** Method and path, such as `GET /builds/build-1`. */
  route: string;
  /** The query parameters that have a value. */
  params: Record<string, unknown>;
  /** Parsed JSON, or an ArrayBuffer. */
  body: unknown;
  authorization: unknown;
}

class FakeFailure {
  constructor(
    readonly status: number,
    readonly body: ErrorResponse
  ) {}
}

/** A response body, `null` for 204, or the result of `createFailure`. */
type FakeResponse = object | null;
type FakeHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export function createFailure(status: number, code: ErrorCode, details?: Partial<ErrorResponse>) {
  return new FakeFailure(status, { code, message: code, ...details });
}

/** A stub for a request whose response never arrives. */
export function dropResponse(): never {
  throw new AxiosError('The connection was closed', AxiosError.ERR_NETWORK);
}

function parseRequest({ method, url, params, data, headers }: InternalAxiosRequestConfig) {
  const definedParams = Object.entries(params ?? {}).filter(
    ([, value]) => value !== undefined && value !== null
  );
  return {
    route: `${method?.toUpperCase()} ${url}`,
    params: Object.fromEntries(definedParams),
    body: typeof data === 'string' ? JSON.parse(data) : data,
    authorization: headers.Authorization,
  };
}

/** An axios transport that answers from stubs. A route without a stub answers 501. */
export function createFakeServer() {
  const stubs = new Map<string, FakeHandler | FakeResponse>();
  const requests: FakeRequest[] = [];

  const adapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    requests.push(request);
    const stub = stubs.has(request.route)
      ? stubs.get(request.route)
      : createFailure(501, 'internal_error');
    const result = typeof stub === 'function' ? await stub(request) : stub;

    const response = { config, headers: {}, statusText: '' };
    if (result instanceof FakeFailure) {
      const failure = { ...response, status: result.status, data: result.body };
      throw new AxiosError(result.body.code, AxiosError.ERR_BAD_RESPONSE, config, null, failure);
    }
    return { ...response, status: result === null ? 204 : 200, data: JSON.stringify(result) };
  };

  return {
    adapter,
    /** Replaces the stub of `route`, such as `GET /builds/build-1`. */
    stubRoute(route: string, response: FakeHandler | FakeResponse) {
      stubs.set(route, response);
    },
    getRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}
