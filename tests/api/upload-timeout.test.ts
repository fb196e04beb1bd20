import { AxiosError, CanceledError } from 'axios';

import { createApiClients } from '@/api/client';
import { Credentials } from '@/api/credentials';

let requests, reportReachability, api;

/** Records a request for the test to answer. As on Android, `timeout` covers all of it. */
function sendAndroidRequest(config) {
  return new Promise((resolve, reject) => {
    if (config.timeout > 0) {
      setTimeout(() => reject(new AxiosError('timeout', 'ECONNABORTED', config)), config.timeout);
    }
    config.signal?.addEventListener('abort', () => reject(new CanceledError('aborted', config)));
    requests.push({
      signal: config.signal,
      reportProgress: () => config.onUploadProgress?.({}),
      respond(status, data = {}) {
        const response = { status, data, headers: {}, config };
        if (status < 400) resolve(response);
        else reject(new AxiosError('refused', 'ERR_BAD_REQUEST', config, null, response));
      },
    });
  });
}

/** Returns an object whose `result` becomes the response or the error. */
async function startUpload(config = {}) {
  const upload = { result: 'pending' };
  const setResult = (result) => (upload.result = result);
  api.postForm('/deposits', new FormData(), config).then(setResult, setResult);
  await jest.advanceTimersByTimeAsync(0);
  return upload;
}

async function reportProgressAfter(delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs);
  requests.at(-1).reportProgress();
}

async function sendResponse(status, data) {
  requests.at(-1).respond(status, data);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  requests = [];
  reportReachability = jest.fn();
  const credentials = new Credentials();
  credentials.replaceSecrets({ accessToken: 'access-token-1', refreshToken: 'refresh-token-1' });
  ({ api } = createApiClients(
    { apiUrl: 'https://repbook.test', httpAdapter: sendAndroidRequest },
    { credentials, onReachabilityChange: reportReachability, onTokensRotated: async () => {} },
  ));
});

afterEach(() => jest.useRealTimers());

test('an upload that makes progress for a minute succeeds', async () => {
  const upload = await startUpload();

  for (let eventCount = 0; eventCount < 6; eventCount += 1) await reportProgressAfter(10_000);
  await sendResponse(201);

  expect(upload.result).toMatchObject({ status: 201 });
});

test('an upload that never starts fails after 15 seconds', async () => {
  const upload = await startUpload();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(upload.result).toMatchObject({ body: { code: 'unreachable' } });
});

test('an upload is aborted 15 seconds after its last progress', async () => {
  await startUpload();
  await reportProgressAfter(10_000);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(requests[0].signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(requests[0].signal.aborted).toBe(true);
});

test('a stalled upload reports the server as unreachable', async () => {
  await startUpload();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(reportReachability).toHaveBeenCalledWith(false);
});

test('an upload that its caller cancels is aborted', async () => {
  const controller = new AbortController();
  await startUpload({ signal: controller.signal });

  controller.abort();

  expect(requests[0].signal.aborted).toBe(true);
});

test('an upload that its caller cancels does not change reachability', async () => {
  const controller = new AbortController();
  await startUpload({ signal: controller.signal });

  controller.abort();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(reportReachability).not.toHaveBeenCalled();
});

test('an upload repeated after a token refresh has the same timeout', async () => {
  const upload = await startUpload();
  await sendResponse(401, { code: 'token_expired' });
  await sendResponse(200, { accessToken: 'access-token-2', refreshToken: 'refresh-token-2' });

  await jest.advanceTimersByTimeAsync(14_000);
  await sendResponse(201);

  expect(upload.result).toMatchObject({ status: 201 });
});

test('a finished upload leaves no timer', async () => {
  await startUpload();

  await sendResponse(201);

  expect(jest.getTimerCount()).toBe(0);
});
