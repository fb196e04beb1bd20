import fc from 'fast-check';

import { asCents, formatCents, parseCents, serializeCents } from '@/domain/money';

test.each([
  ['0.29', 29],
  ['1234.5', 123450],
  ['-0.05', -5],
  ['9999999999.99', 999999999999],
])('parseCents reads %s as %d', (decimal, expected) => {
  expect(parseCents(decimal)).toBe(expected);
});

test.each(['', '1.234', '1e3', 'NaN', '1,000.00'])('parseCents refuses "%s"', (decimal) => {
  expect(() => parseCents(decimal)).toThrow(RangeError);
});

test('parseCents reverses serializeCents', () => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), (value) => {
      expect(parseCents(serializeCents(asCents(value)))).toBe(value);
    }),
  );
});

test.each([
  [5, {}, '$0.05'],
  [-123450, {}, '−$1,234.50'],
  [50000, { isSigned: true }, '+$500.00'],
  [0, { isSigned: true }, '$0.00'],
  [750000, { currencySymbol: '' }, '7,500.00'],
])('formatCents shows %d with %j as %s', (value, options, expected) => {
  expect(formatCents(asCents(value), options)).toBe(expected);
});

test.each([1.5, NaN])('formatCents refuses the non-integer %d', (value) => {
  expect(() => formatCents(value)).toThrow(RangeError);
});
