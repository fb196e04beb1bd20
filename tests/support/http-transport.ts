import { ReactNativeFormData } from '@dev/fakes/form-data';

globalThis.FormData = ReactNativeFormData;

// The React Native build of axios needs XMLHttpRequest, which Jest does not have.
const nodeAxios = jest.requireActual('axios/dist/node/axios.cjs');
const sendOverHttp = nodeAxios.getAdapter('http');

export function httpTransport(config) {
  return sendOverHttp({ ...config, proxy: false });
}
