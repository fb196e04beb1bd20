import * as Sentry from '@sentry/react-native';

import { createNativeCrashReporter } from '@/device/native/crash-reporter';

const mockSendEnvelope = jest.fn();

// The SDK must start without the modules that metro.config.js leaves out of the bundle.
jest.mock('@sentry-internal/replay', () => ({}));
jest.mock('@sentry-internal/replay-canvas', () => ({}));

// The real SDK, with a transport that sends nothing.
jest.mock('@sentry/react-native', () => {
  // The SDK starts intervals that it never clears, which would keep Jest from exiting.
  function runWithoutTimers(action) {
    jest.useFakeTimers();
    const result = action();
    jest.useRealTimers();
    return result;
  }
  const sdk = runWithoutTimers(() => jest.requireActual('@sentry/react-native'));
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  const init = (options) => runWithoutTimers(() => sdk.init({ ...options, transport }));
  return { ...sdk, init: jest.fn(init) };
});

const PERSONAL_DATA = {
  name: 'Marguerite Okonkwo',
  phone: '4155550142',
  email: 'marguerite@example.com',
  accountNumber: '88231907',
  image: 'data:image/jpeg;base64,/9j/4AAQSkZJRg',
};
const PERSONAL_TEXT = Object.values(PERSONAL_DATA).join('\n');
const PERSONAL_DATA_PATTERN = /marguerite|4155550142|88231907|4AAQSkZJRg/i;

async function reportAndFlush(error) {
  createNativeCrashReporter().reportError(error);
  await Sentry.flush();
  return mockSendEnvelope.mock.calls.map(([envelope]) => envelope);
}

async function reportAndGetException(error) {
  const [envelope] = await reportAndFlush(error);
  const [, [eventItem]] = envelope;
  const [, event] = eventItem;
  return event.exception.values[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  mockSendEnvelope.mockResolvedValue({});
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.invalid/1';
  // In development the SDK would ask Metro to symbolicate each stack.
  Object.assign(globalThis, { __DEV__: false });
});

afterEach(() => {
  Sentry.getCurrentScope().clear();
  Object.assign(globalThis, { __DEV__: true });
});

test('without a DSN the SDK is not started', () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = '';

  createNativeCrashReporter().reportError(new Error('Failed'));

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('native crash handling is off', () => {
  createNativeCrashReporter();

  expect(Sentry.getClient().getOptions().enableNative).toBe(false);
});

test('session tracking is off', () => {
  createNativeCrashReporter();

  expect(Sentry.getClient().getOptions().enableAutoSessionTracking).toBe(false);
});

test.each([
  ['a message', new Error(PERSONAL_TEXT)],
  [
    'a message line that looks like a frame',
    new Error(`Failed\n${PERSONAL_DATA.name}@/account:${PERSONAL_DATA.accountNumber}`),
  ],
  ['a cause', new Error('Failed', { cause: new Error(PERSONAL_TEXT) })],
  ['an error’s properties', Object.assign(new Error('Failed'), PERSONAL_DATA)],
  ['a thrown object', PERSONAL_DATA],
  ['a thrown string', PERSONAL_TEXT],
])('personal data in %s does not reach Sentry', async (_name, error) => {
  const envelopes = await reportAndFlush(error);

  expect(envelopes).toHaveLength(1);
  expect(JSON.stringify(envelopes)).not.toMatch(PERSONAL_DATA_PATTERN);
});

test('personal data in the scope does not reach Sentry', async () => {
  Sentry.getCurrentScope()
    .setUser({ email: PERSONAL_DATA.email })
    .setTags(PERSONAL_DATA)
    .setExtras(PERSONAL_DATA)
    .setContext('client', PERSONAL_DATA)
    .addBreadcrumb({ message: PERSONAL_TEXT })
    .addAttachment({ filename: PERSONAL_DATA.name, data: PERSONAL_DATA.image });

  const envelopes = await reportAndFlush(new Error('Failed'));

  expect(envelopes).toHaveLength(1);
  expect(JSON.stringify(envelopes)).not.toMatch(PERSONAL_DATA_PATTERN);
});

test('a report keeps the error’s type', async () => {
  const { type } = await reportAndGetException(new TypeError('Failed'));

  expect(type).toBe('TypeError');
});

test('a report keeps the error’s position in the bundle', async () => {
  const error = new Error('Failed');
  error.stack = 'Error: Failed\n    at renderRow (app:///main.jsbundle:1:2048)';

  const { stacktrace } = await reportAndGetException(error);

  expect(stacktrace.frames).toMatchObject([
    { function: 'renderRow', filename: expect.stringMatching(/bundle$/), lineno: 1 },
  ]);
});

test('an unreachable Sentry causes no error', async () => {
  mockSendEnvelope.mockRejectedValue(new TypeError('Network request failed'));

  await expect(reportAndFlush(new Error('Failed'))).resolves.toHaveLength(1);
});
