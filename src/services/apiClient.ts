import { type AxiosRequestConfig, type AxiosResponse, create as createAxios, isAxiosError } from 'axios';
import i18next from 'i18next';

import type { ErrorResponse, paths } from '@/types/api';

import { ApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 15_000;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends undefined ? never : P;
}[keyof paths];
type JsonContent<Body> = { content: { 'application/json': Body } };

type RequestOptions<Operation> = {
  path?: Operation extends { parameters: { path: infer Path } } ? Path : never;
  query?: Operation extends { parameters: { query?: infer Query } } ? Query : never;
  body?: Operation extends { requestBody: JsonContent<infer Body> }
    ? Body
    : Operation extends { requestBody: object }
      ? FormData
      : never;
  timeoutMs?: number;
  signal?: AbortSignal;
};

type ResponseBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : void;

export type ListPath =
  '/cities' | '/materials' | '/plants' | '/styles' | '/favorites' | '/airkits' | '/estimates' | '/moodboards';
export type ListItem<P extends ListPath> =
  ResponseBody<paths[P]['get']> extends { items: (infer Item)[] } ? Item : never;

/** `etag` is null once `items` differs from the response that it identified. */
export interface CachedList<Item> {
  etag: string | null;
  items: Item[];
}

interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  onServerDate?: (date: string) => void;
  onUnauthorized?: () => void;
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** A client for one session token, typed by the server's OpenAPI file. Its calls reject with ApiError. */
export function createApiClient({ baseUrl, token, onServerDate, onUnauthorized }: ApiClientOptions) {
  const authorizationHeaders: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const http = createAxios({
    baseURL: baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: authorizationHeaders,
    paramsSerializer: { indexes: null },
    // Rejects a body that is not JSON, such as a proxy's HTML page with status 200.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    validateStatus: (status) => status < 400,
  });

  async function execute<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    try {
      const headers = { 'Accept-Language': i18next.language, ...config.headers };
      const response = await http.request<Body>({ ...config, headers });
      if (response.headers.date) onServerDate?.(response.headers.date);
      return response;
    } catch (error) {
      const apiError = convertToApiError(error);
      if (apiError.status === 401) onUnauthorized?.();
      throw apiError;
    }
  }

  async function sendRequest<M extends Method, P extends PathWith<M>>(
    method: M,
    pathTemplate: P,
    { path, query, body, timeoutMs = DEFAULT_TIMEOUT_MS, signal }: RequestOptions<paths[P][M]> = {},
  ): Promise<ResponseBody<paths[P][M]>> {
    const url = Object.entries(path ?? {}).reduce<string>(
      (template, [name, value]) => template.replace(`{${name}}`, encodeURIComponent(String(value))),
      pathTemplate,
    );
    const config = { method, url, params: query, data: body, timeout: timeoutMs, signal };
    return (await execute<ResponseBody<paths[P][M]>>(config)).data;
  }

  /** Returns `cached` itself when the server confirms that it is current. */
  async function fetchList<P extends ListPath>(
    url: P,
    cached: CachedList<ListItem<P>> | undefined,
  ): Promise<CachedList<ListItem<P>>> {
    const headers = cached?.etag ? { 'If-None-Match': cached.etag } : {};
    const response = await execute<{ items: ListItem<P>[] }>({ url, headers });
    if (cached && response.status === 304) return cached;
    return { etag: response.headers.etag ?? null, items: response.data.items };
  }

  return { sendRequest, fetchList, authorizationHeaders };
}

function convertToApiError(error: unknown): ApiError {
  const response = isAxiosError<ErrorResponse | undefined>(error) ? error.response : undefined;
  // A body without `code` comes from a proxy, and says nothing about the request or the session.
  if (response?.data?.code) return new ApiError(response.status, response.data);
  return new ApiError(null, { code: 'network_error', message: String(error), fieldErrors: {} });
}
