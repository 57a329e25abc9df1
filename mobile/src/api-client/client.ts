import type { RouteInput, RouteKey, RouteReply, Routes } from '@zoji/core/contract';
import axios, { type AxiosRequestConfig } from 'axios';

import { toApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

/** `headers`, `responseType` and `timeout` are for file uploads and downloads. */
type TransportOptions = Pick<AxiosRequestConfig, 'signal' | 'responseType' | 'timeout'> & {
  headers?: Record<string, string>;
};

type RawBody<K extends RouteKey> = Routes[K] extends { rawBody: object }
  ? { body: ArrayBuffer | Blob }
  : unknown;

type RequestOptions<K extends RouteKey> = RouteInput<K> & RawBody<K> & TransportOptions;

/** A route that replies with a file is requested with `responseType: 'arraybuffer'`. */
type Reply<K extends RouteKey> = Routes[K] extends { replyContentType: string }
  ? ArrayBuffer
  : RouteReply<K>;

/** The options argument is optional only for a route with no required input. */
type RequestArguments<K extends RouteKey> =
  Record<never, never> extends RouteInput<K>
    ? [options?: RequestOptions<K>]
    : [options: RequestOptions<K>];

interface UntypedRequestOptions extends TransportOptions {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

export interface ApiClient {
  /** Calls a route of the contract. Rejects with an `ApiError`. */
  request<K extends RouteKey>(route: K, ...options: RequestArguments<K>): Promise<Reply<K>>;
}

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  /** Called when the server answers 401 to the token that is still current. */
  onTokenRejected?: () => void;
  /** Called for every response from the server, with its `X-Server-Time` header. */
  onServerResponse?: (serverTime: string) => void;
  /** Called when a request times out or fails without reaching the server. */
  onServerUnreachable?: () => void;
}

function buildPath(template: string, params: Record<string, string> = {}): string {
  return template.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (!value) throw new Error(`Missing path parameter "${name}" for ${template}`);
    return encodeURIComponent(value);
  });
}

export function createApiClient({
  baseUrl,
  getToken,
  onTokenRejected,
  onServerResponse,
  onServerUnreachable,
}: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  function reportOutcome(serverTime: unknown): void {
    if (typeof serverTime === 'string') onServerResponse?.(serverTime);
    else onServerUnreachable?.();
  }

  async function request<K extends RouteKey>(
    route: K,
    ...[options]: RequestArguments<K>
  ): Promise<Reply<K>> {
    const { params, query, body, headers, ...transport } = (options ?? {}) as UntypedRequestOptions;
    const [method, pathTemplate] = route.split(' ') as [string, string];
    const token = getToken();
    try {
      const response = await http.request<Reply<K>>({
        ...transport,
        method,
        url: buildPath(pathTemplate, params),
        params: query,
        data: body,
        headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
      });
      reportOutcome(response.headers['x-server-time']);
      return response.data;
    } catch (error) {
      if (!axios.isAxiosError(error) || transport.signal?.aborted) throw error;
      reportOutcome(error.response?.headers['x-server-time']);
      const apiError = toApiError(error);
      if (apiError.code === 'unauthenticated' && token && token === getToken()) onTokenRejected?.();
      throw apiError;
    }
  }

  return { request };
}
