import {
  computePercent,
  formatDecimal,
  formatPercent,
  formatPrice,
  maskFigures,
} from '@/domain/numbers';

test.each([
  ['10.374', '10.374'],
  ['-12', '−12'],
  ['1400.000', '1,400'],
  ['-0.5', '−0.5'],
])('formatDecimal shows %s as %s', (decimal, expected) => {
  expect(formatDecimal(decimal)).toBe(expected);
});

test.each([
  ['193.0999', '$193.0999'],
  ['1200.5', '$1,200.50'],
])('formatPrice shows %s as %s', (decimal, expected) => {
  expect(formatPrice(decimal)).toBe(expected);
});

test.each([0, -1000])('computePercent is null for a total of %d', (total) => {
  expect(computePercent(500, total)).toBeNull();
});

test('formatPercent drops the sign of a value that rounds to zero', () => {
  expect(formatPercent(-0.004, { isSigned: true })).toBe('0.00%');
});

test('formatPercent shows an unknown value as a dash', () => {
  expect(formatPercent(null)).toBe('—');
});

test.each([
  ['Sold 20 NVDA at $139.75', 'Sold # NVDA at #'],
  ['Bought 1,250.374 VTI at $1,316.90.', 'Bought # VTI at #.'],
  ['CASH DIV ON 300SHS @.485', 'CASH DIV ON #SHS @#'],
  ['Quarterly advisory fee', 'Quarterly advisory fee'],
])('maskFigures turns "%s" into "%s"', (text, expected) => {
  expect(maskFigures(text, () => '#')).toBe(expected);
});
