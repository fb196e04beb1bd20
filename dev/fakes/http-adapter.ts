import { AxiosError, type AxiosAdapter } from 'axios';

import type { Network } from '@/device/network';

/** Sends requests through `transport`, and fails them as a phone does in airplane mode. */
export function createFakeHttpAdapter(transport: AxiosAdapter, network: Network): AxiosAdapter {
  return async (config) => {
    if (await network.isConnected()) return transport(config);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
}
