import { create as createAxios, type AxiosInstance, type AxiosRequestConfig } from 'axios';

import { getApiBaseUrl } from '@/constants/appConfig';

import { getStatusCode, isNetworkError } from './errors';

const TIMEOUT_MS = 10_000;

export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  /** A client keeps one token, so queued work can never be sent as another account. */
  token?: string;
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
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(
    (response) => {
      onRequestSettled(true);
      return response;
    },
    (error: unknown) => {
      onRequestSettled(!isNetworkError(error));
      if (getStatusCode(error) === 401) onUnauthorized?.();
      throw error;
    },
  );
  return client;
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
