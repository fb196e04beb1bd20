import { extractCode, formatCountdown } from '@/domain/verification-code';

test.each([
  ['407', '407'],
  ['407 219', '407219'],
  ['4072195', '407219'],
  ['For 5 minutes, your code is 407219.', '407219'],
  ['code', ''],
])('extractCode(%j) is %j', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});

test.each([
  [4, '0:04'],
  [90, '1:30'],
])('formatCountdown(%d) is %s', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});
