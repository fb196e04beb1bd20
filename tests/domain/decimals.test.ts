import { sumDecimals } from '@/domain/decimals';

test.each([
  [['0.1', '0.2'], '0.3'],
  [['40', '2'], '42'],
  [['9999999999.99999999', '1'], '10000000000.99999999'],
  [['-0.75', '0.5'], '-0.25'],
  [['-3', '-4'], '-7'],
  [['1.5', null], null],
])('the sum of %j is %p', (decimals, expectedSum) => {
  expect(sumDecimals(decimals)).toBe(expectedSum);
});
