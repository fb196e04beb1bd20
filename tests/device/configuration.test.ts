import { readConfiguration } from '@/device/native/configuration';

function configureBuild({ apiUrl, isDevelopment }) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  Object.assign(globalThis, { __DEV__: isDevelopment });
}

afterEach(() => configureBuild({ apiUrl: '', isDevelopment: true }));

test('a release build refuses an HTTP address', () => {
  configureBuild({ apiUrl: 'http://api.example.com', isDevelopment: false });

  expect(readConfiguration).toThrow('must use HTTPS');
});

test.each([
  { apiUrl: 'https://api.example.com', isDevelopment: false },
  { apiUrl: 'http://127.0.0.1:5050', isDevelopment: true },
])('$apiUrl is accepted when isDevelopment is $isDevelopment', (build) => {
  configureBuild(build);

  expect(readConfiguration().apiUrl).toBe(build.apiUrl);
});
