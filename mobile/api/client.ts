import {
  create as createAxios,
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';

import { getApiBaseUrl } from '@/constants/appConfig';

import { isNetworkError } from './errors';

const TIMEOUT_MS = 10_000;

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

function isCurrentTokenRefused(api: ApiClient, error: unknown): boolean {
  return (
    isAxiosError(error) &&
    error.response?.status === 401 &&
    error.config?.headers.Authorization === api.defaults.headers.common.Authorization
  );
}

/** Posts a large body. It times out after 10 s without progress, however long it takes in total. */
export async function postUpload<Result>(
  api: ApiClient,
  url: string,
  body: unknown,
  headers?: AxiosRequestConfig['headers'],
): Promise<Result> {
  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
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
