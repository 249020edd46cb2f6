import { KILOBYTE } from '@exerta/domain/byteSize';
import { SECOND_MS } from '@exerta/domain/clock';
import {
  AxiosError,
  create as createAxios,
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import { getApiBaseUrl } from '@/constants/appConfig';

import { isNetworkError } from './errors';

const TIMEOUT_MS = 10 * SECOND_MS;

// Upload progress counts the bytes that enter the system's send buffer, which then drains without
// any event. These two assumptions, the second a 2G link, bound how long that takes.
const SEND_BUFFER_BYTE_COUNT = 512 * KILOBYTE;
const MIN_UPLOAD_BYTES_PER_SEC = 4 * KILOBYTE;

export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  /** A client serves one account, so queued work can never be sent as another. */
  token?: string;
  /** Called when the server refuses the client's current token. */
  onUnauthorized?: () => void;
  /** Called after every request with whether the server answered. */
  onRequestSettled: (hasResponse: boolean) => void;
}

export function createApiClient({
  token,
  onUnauthorized,
  onRequestSettled,
}: ApiClientOptions): ApiClient {
  const client = createAxios({
    baseURL: getApiBaseUrl(),
    timeout: TIMEOUT_MS,
  });
  if (token) setApiToken(client, token);
  client.interceptors.response.use(rejectNonJsonResponse);
  client.interceptors.response.use(
    (response) => {
      onRequestSettled(true);
      return response;
    },
    (error: unknown) => {
      onRequestSettled(!isNetworkError(error));
      if (isCurrentTokenRefused(client, error)) onUnauthorized?.();
      throw error;
    },
  );
  return client;
}

export function setApiToken(api: ApiClient, token: string): void {
  api.defaults.headers.common.Authorization = `Bearer ${token}`;
}

/** The API sends JSON or no body. Other text, such as a captive portal's page, is a network error. */
function rejectNonJsonResponse(response: AxiosResponse): AxiosResponse {
  if (typeof response.data !== 'string' || response.data === '') return response;
  throw new AxiosError(
    `The response of ${response.config.url} is not JSON`,
    AxiosError.ERR_NETWORK,
  );
}

function isCurrentTokenRefused(api: ApiClient, error: unknown): boolean {
  return (
    isAxiosError(error) &&
    error.response?.status === 401 &&
    error.config?.headers.Authorization === api.defaults.headers.common.Authorization
  );
}

/** Posts a large body. It times out 10 s after the bytes reported so far should have been sent. */
export async function postUpload<Result>(
  api: ApiClient,
  url: string,
  body: unknown,
  headers?: AxiosRequestConfig['headers'],
): Promise<Result> {
  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  function restartTimer({ loaded }: { loaded: number }): void {
    const drainSec = Math.min(loaded, SEND_BUFFER_BYTE_COUNT) / MIN_UPLOAD_BYTES_PER_SEC;
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), drainSec * SECOND_MS + TIMEOUT_MS);
  }

  try {
    const { data } = await api.post<Result>(url, body, {
      headers,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: restartTimer,
    });
    return data;
  } finally {
    clearTimeout(timer);
  }
}
