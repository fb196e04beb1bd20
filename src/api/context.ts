import type { AxiosInstance } from 'axios';
import { createContext, use } from 'react';

export const ApiContext = createContext<AxiosInstance | null>(null);

export function useApi(): AxiosInstance {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi requires an ApiContext provider');
  return api;
}
