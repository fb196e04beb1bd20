import * as Sentry from '@sentry/react-native';

import { createNativeCrashReporter } from '@/device/native/crash-reporter';

const mockSendEnvelope = jest.fn();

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

const PLANTED_VALUES = {
  name: 'Marguerite Okonkwo',
  phone: '4155550142',
  email: 'marguerite@example.com',
  accountNumber: '88231907',
  image: 'data:image/jpeg;base64,/9j/4AAQSkZJRg',
};

async function reportAndFlush(error) {
  createNativeCrashReporter().reportError(error);
  await Sentry.flush();
  return mockSendEnvelope.mock.calls.map(([envelope]) => envelope);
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

test('native crash handling and session tracking are off', () => {
  createNativeCrashReporter();

  expect(Sentry.getClient().getOptions()).toMatchObject({
    enableNative: false,
    enableAutoSessionTracking: false,
  });
});

const plantedText = Object.values(PLANTED_VALUES).join('\n');

test.each([
  ['a message', new Error(plantedText)],
  [
    'a message line that looks like a frame',
    new Error(`Failed\n${PLANTED_VALUES.name}@/account:${PLANTED_VALUES.accountNumber}`),
  ],
  ['a cause', new Error('Failed', { cause: new Error(plantedText) })],
  ['an error’s properties', Object.assign(new Error('Failed'), PLANTED_VALUES)],
  ['a thrown object', PLANTED_VALUES],
  ['a thrown string', plantedText],
])('personal data in %s and in the scope does not reach Sentry', async (_name, error) => {
  Sentry.getCurrentScope()
    .setUser({ email: PLANTED_VALUES.email })
    .setTags(PLANTED_VALUES)
    .setExtras(PLANTED_VALUES)
    .setContext('client', PLANTED_VALUES)
    .addBreadcrumb({ message: plantedText })
    .addAttachment({ filename: PLANTED_VALUES.name, data: PLANTED_VALUES.image });

  const envelopes = await reportAndFlush(error);

  expect(envelopes).toHaveLength(1);
  expect(JSON.stringify(envelopes)).not.toMatch(/marguerite|4155550142|88231907|4AAQSkZJRg/i);
});

test('a report keeps the error’s type and position in the bundle', async () => {
  const error = new TypeError('Failed');
  error.stack = 'TypeError: Failed\n    at renderRow (app:///main.jsbundle:1:2048)';

  const [[, [[, event]]]] = await reportAndFlush(error);

  expect(event.exception.values).toMatchObject([
    {
      type: 'TypeError',
      stacktrace: {
        frames: [{ function: 'renderRow', filename: expect.stringMatching(/bundle$/), lineno: 1 }],
      },
    },
  ]);
});

test('an unreachable Sentry causes no error', async () => {
  mockSendEnvelope.mockRejectedValue(new TypeError('Network request failed'));

  await expect(reportAndFlush(new Error('Failed'))).resolves.toHaveLength(1);
});
