import { formatHeldQuantity } from '@/domain/securities';

test.each([
  ['1.000', 'AAPL', '1 share'],
  ['2910.374', 'BRK.B', '2,910.374 shares'],
  ['-100', 'TSLA', '100 shares short'],
  ['25000', '91282CJL6', '25,000 units'],
])('%s of %s reads "%s"', (quantity, symbol, expectedText) => {
  expect(formatHeldQuantity(quantity, symbol)).toBe(expectedText);
});
