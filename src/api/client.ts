import { create, isAxiosError, type AxiosInstance } from 'axios';

import type { Dependencies } from '@/device/dependencies';

import { toApiError } from './errors';
import { addSessionInterceptors, type SessionOptions } from './session-interceptors';
import { addUploadTimeout } from './upload-timeout';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions extends SessionOptions {
  onReachabilityChange: (isServerReachable: boolean) => void;
}

/** Both clients reject with an `ApiError`. Only `api` sends and renews the access token. */
export function createApiClients(
  { apiUrl, httpAdapter }: Pick<Dependencies, 'apiUrl' | 'httpAdapter'>,
  { onReachabilityChange, ...sessionOptions }: ApiClientOptions,
): { api: AxiosInstance; publicApi: AxiosInstance } {
  const adapter = addUploadTimeout(httpAdapter);

  function createClient(): AxiosInstance {
    const client = create({ baseURL: apiUrl, adapter, timeout: REQUEST_TIMEOUT_MS });
    client.interceptors.response.use(
      (response) => {
        onReachabilityChange(true);
        return response;
      },
      (error: unknown) => {
        if (isAxiosError(error) && error.code !== 'ERR_CANCELED') {
          onReachabilityChange(error.response !== undefined);
        }
        throw error;
      },
    );
    return client;
  }

  const api = createClient();
  const publicApi = createClient();
  addSessionInterceptors(api, publicApi, sessionOptions);
  // Added last, because a retry needs the request that an `AxiosError` holds.
  for (const client of [api, publicApi]) {
    client.interceptors.response.use(undefined, (error) => Promise.reject(toApiError(error)));
  }
  return { api, publicApi };
}
