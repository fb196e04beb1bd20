import { create, isAxiosError, type AxiosInstance } from 'axios';

import type { Dependencies } from '@/device/dependencies';

import { toApiError } from './errors';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The session's secrets. They stay out of the Redux state. */
export interface Credentials {
  tokens: Schemas['TokenPair'] | null;
}

interface ApiClientOptions {
  credentials: Credentials;
  onReachabilityChange: (isServerReachable: boolean) => void;
}

export function createApiClient(
  { apiUrl, httpAdapter }: Dependencies,
  { credentials, onReachabilityChange }: ApiClientOptions,
): AxiosInstance {
  const client = create({ baseURL: apiUrl, adapter: httpAdapter, timeout: REQUEST_TIMEOUT_MS });

  client.interceptors.request.use((config) => {
    if (credentials.tokens)
      config.headers.setAuthorization(`Bearer ${credentials.tokens.accessToken}`);
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      onReachabilityChange(true);
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error) && error.code !== 'ERR_CANCELED') {
        onReachabilityChange(error.response !== undefined);
      }
      throw toApiError(error);
    },
  );

  return client;
}
