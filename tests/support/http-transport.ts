import { ReactNativeFormData } from '@dev/fakes/form-data';

globalThis.FormData = ReactNativeFormData;

// The React Native build of axios needs XMLHttpRequest, which Jest does not have.
const nodeAxios = jest.requireActual('axios/dist/node/axios.cjs');
const sendOverHttp = nodeAxios.getAdapter('http');

/** Replaces Node's `Buffer` with the `ArrayBuffer` that XMLHttpRequest delivers on a phone. */
function convertBinaryBody(response) {
  if (Buffer.isBuffer(response?.data)) response.data = Uint8Array.from(response.data).buffer;
  return response;
}

export function httpTransport(config) {
  return sendOverHttp({ ...config, proxy: false }).then(convertBinaryBody, (error) => {
    convertBinaryBody(error.response);
    throw error;
  });
}
