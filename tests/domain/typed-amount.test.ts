import fc from 'fast-check';

import { formatTypedAmount, parseTypedAmount } from '@/domain/typed-amount';

const anyCents = fc.integer({ min: 0, max: 99_999_999_999_999 });

test('any amount typed with a point or a comma parses to its exact cents', () => {
  fc.assert(
    fc.property(anyCents, fc.constantFrom('.', ','), (cents, separator) => {
      const digits = String(cents).padStart(3, '0');

      expect(parseTypedAmount(digits.slice(0, -2) + separator + digits.slice(-2))).toBe(cents);
    }),
  );
});

test('any formatted amount parses back to itself', () => {
  fc.assert(
    fc.property(anyCents, (cents) => {
      expect(parseTypedAmount(formatTypedAmount(cents))).toBe(cents);
    }),
  );
});

test('any keypad text gives a safe integer or null', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\d., -]{0,24}$/), (text) => {
      expect(Number.isSafeInteger(parseTypedAmount(text) ?? 0)).toBe(true);
    }),
  );
});

test.each([
  ['500', 50_000],
  ['500.', 50_000],
  ['.5', 50],
  ['12,5', 1250],
  [' 19.99 ', 1999],
])('"%s" is %i cents', (text, expected) => {
  expect(parseTypedAmount(text)).toBe(expected);
});

test.each(['', '.', '-5', '1e3', '1.005', '1,250', '1.250,00', '12,50.00', '1 250'])(
  '"%s" is refused',
  (text) => {
    expect(parseTypedAmount(text)).toBeNull();
  },
);
