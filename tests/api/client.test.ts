import { buildSignInResult } from '@dev/fake-api/responses/auth';
import { waitFor } from '@testing-library/react-native';
import { api, createSignedInApplication, device } from '@tests/support/application';
import { advanceWallClock } from '@tests/support/clock';

import { createApplication } from '@/application';
import { updateProfile } from '@/store/advisor-profile';
import { completeStepUp } from '@/store/biometric-unlock';
import { endSession, fetchAccessToken } from '@/store/session-lifecycle';
import { completeSignIn, startSignIn } from '@/store/sign-in';

const EXPIRED_TOKEN = { status: 401, code: 'invalid_token' };
const LOCKED_SESSION = { status: 403, code: 'session_locked' };

function listBearerTokens(route) {
  return api.getRequests(route).map(({ headers }) => headers.authorization.replace('Bearer ', ''));
}

function getSessionStatus(application) {
  return application.store.getState().session.status;
}

/** Returns the function that answers the request to `route`. */
function deferResponse(route) {
  let sendResponse;
  const body = new Promise((resolve) => (sendResponse = resolve));
  api.respond(route, (() => body) as never);
  return sendResponse;
}

function waitForRequest(route) {
  return waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
}

test('a request has the access token', async () => {
  const application = await createSignedInApplication();

  await application.api.get('/me');

  expect(listBearerTokens('GET /me')).toEqual(['access-token-1']);
});

test('a request has a 15-second timeout', async () => {
  const application = await createSignedInApplication();

  const response = await application.api.get('/me');

  expect(response.config.timeout).toBe(15_000);
});

test('a failed request for binary data has the server’s error code', async () => {
  const application = await createSignedInApplication();
  api.fail('GET /deposits/{deposit_id}/images/{side}', { status: 404, code: 'not_found' });

  const request = application.api.get('/deposits/71/images/front', { responseType: 'arraybuffer' });

  await expect(request).rejects.toMatchObject({ body: { code: 'not_found' } });
});

test('a 304 reaches a caller that accepts it, also after a refresh', async () => {
  const application = await createSignedInApplication();
  const { etag } = (await application.api.get('/me')).headers;
  api.fail('GET /me', EXPIRED_TOKEN, 1);

  const response = await application.api.get('/me', {
    headers: { 'If-None-Match': etag },
    validateStatus: (status) => status === 200 || status === 304,
  });

  expect(response.status).toBe(304);
});

describe('after a 401', () => {
  test('ten concurrent requests share one refresh', async () => {
    const application = await createSignedInApplication();
    const sendTokens = deferResponse('POST /auth/refresh');
    api.fail('GET /me', EXPIRED_TOKEN, 10);

    const responses = Promise.all(Array.from({ length: 10 }, () => application.api.get('/me')));
    await waitFor(() => expect(api.getRequests('GET /me')).toHaveLength(10));
    sendTokens({ accessToken: 'access-token-2', refreshToken: 'refresh-token-2' });
    await responses;

    expect(listBearerTokens('POST /auth/refresh')).toEqual(['refresh-token-1']);
    expect(listBearerTokens('GET /me').slice(10)).toEqual(Array(10).fill('access-token-2'));
  });

  test('the retry has the same body', async () => {
    const { store } = await createSignedInApplication();
    api.fail('PATCH /me', EXPIRED_TOKEN, 1);

    await store.dispatch(updateProfile({ sessionTimeoutMin: 5 }));

    expect(api.getRequests('PATCH /me')[1].body).toBe('{"sessionTimeoutMin":5}');
  });

  test('the rotated refresh token is stored', async () => {
    const application = await createSignedInApplication();
    api.fail('GET /me', EXPIRED_TOKEN, 1);

    await application.api.get('/me');

    expect((await application.sessionStorage.loadSession()).refreshToken).toBe('refresh-token-2');
  });

  test('fetchAccessToken returns the refreshed token', async () => {
    const { store } = await createSignedInApplication();
    api.fail('GET /me', EXPIRED_TOKEN, 1);

    expect(await store.dispatch(fetchAccessToken())).toBe('access-token-2');
  });

  test('a second 401 signs out', async () => {
    const application = await createSignedInApplication();
    api.fail('GET /me', EXPIRED_TOKEN);

    await expect(application.api.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
    expect(getSessionStatus(application)).toBe('signedOut');
  });

  test.each([
    ['session_expired', 'expired'],
    ['session_ended', 'revoked'],
  ])('a refresh refused with %s signs out as %s', async (code, closeReason) => {
    const application = await createSignedInApplication();
    api.fail('GET /me', EXPIRED_TOKEN);
    api.fail('POST /auth/refresh', { status: 401, code });

    await expect(application.api.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(application.store.getState().session).toMatchObject({
      status: 'signedOut',
      closeReason,
    });
  });

  test.each([
    ['a lost refresh response', 'disconnect'],
    ['a server error during the refresh', { status: 503 }],
  ] as const)('%s signs no one out', async (_name, failure) => {
    const application = await createSignedInApplication();
    api.fail('GET /me', EXPIRED_TOKEN, 2);
    api.fail('POST /auth/refresh', failure, 1);
    await expect(application.api.get('/me')).rejects.toThrow();

    const response = await application.api.get('/me');

    expect(response.status).toBe(200);
    expect(listBearerTokens('POST /auth/refresh')).toEqual(['refresh-token-1', 'refresh-token-1']);
  });

  test('a wrong password is not retried', async () => {
    const { store } = createApplication(device);
    api.fail('POST /auth/login', { status: 401, code: 'invalid_credentials' });

    await expect(store.dispatch(startSignIn({ userId: 'a', password: 'b' }))).rejects.toThrow();

    expect(api.getRequests('POST /auth/login')).toHaveLength(1);
  });

  test('a wrong step-up code causes no refresh', async () => {
    const application = await createSignedInApplication();
    api.fail('POST /auth/step-up/verify', { status: 401, code: 'invalid_code' });

    await expect(application.store.dispatch(completeStepUp('000000'))).rejects.toThrow();

    expect(api.getRequests('POST /auth/refresh')).toEqual([]);
    expect(getSessionStatus(application)).toBe('active');
  });
});

describe('when the server has locked the session', () => {
  beforeEach(() => {
    api.fail('GET /me', LOCKED_SESSION, 1);
    api.fail('POST /auth/refresh', LOCKED_SESSION);
  });

  test('the unlock secret in memory reopens it without a prompt', async () => {
    const application = await createSignedInApplication({ usesBiometrics: true });
    device.biometrics.promptCount = 0;

    await application.api.get('/me');

    expect(api.getRequests('POST /auth/unlock')[0].body).toBe('{"unlockSecret":"unlock-secret-1"}');
    expect(device.biometrics.promptCount).toBe(0);
  });

  test('an app without an unlock secret locks', async () => {
    const application = await createSignedInApplication();

    await expect(application.api.get('/me')).rejects.toMatchObject({ status: 403 });

    expect(getSessionStatus(application)).toBe('locked');
  });

  test('an app that is past its own timeout locks instead of unlocking', async () => {
    const application = await createSignedInApplication({ usesBiometrics: true });
    advanceWallClock({ minutes: 11 });

    await expect(application.api.get('/me')).rejects.toMatchObject({ status: 403 });

    expect(api.getRequests('POST /auth/unlock')).toEqual([]);
    expect(getSessionStatus(application)).toBe('locked');
  });
});

describe('after sign-out', () => {
  test('a late refresh response stores no token', async () => {
    const application = await createSignedInApplication();
    const sendTokens = deferResponse('POST /auth/refresh');
    api.fail('GET /me', EXPIRED_TOKEN);
    const request = application.api.get('/me');
    await waitForRequest('POST /auth/refresh');
    await application.store.dispatch(endSession('signOut'));

    sendTokens({ accessToken: 'late-access-token', refreshToken: 'late-refresh-token' });

    await expect(request).rejects.toThrow('session_closed');
    expect(await application.sessionStorage.loadSession()).toBeNull();
  });

  test('a late response does not reach the next advisor’s session', async () => {
    const { store } = await createSignedInApplication();
    const sendProfile = deferResponse('PATCH /me');
    const update = store.dispatch(updateProfile({ sessionTimeoutMin: 5 }));
    await waitForRequest('PATCH /me');
    await store.dispatch(endSession('signOut'));
    api.respond('POST /auth/verify', buildSignInResult({ id: '2' }));
    await store.dispatch(completeSignIn('123456'));

    sendProfile(buildSignInResult({ id: '1' }).advisor);

    await expect(update).rejects.toThrow('session_closed');
    expect(store.getState().session.current.advisor.id).toBe('2');
  });
});
