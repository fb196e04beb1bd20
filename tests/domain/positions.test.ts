import { buildBalance, buildPosition } from '@dev/fake-api/responses/accounts';

import {
  computeUnrealizedGain,
  findPosition,
  formatAccountShare,
  getQuoteSymbol,
  hasPriceMultiplier,
} from '@/domain/positions';

test.each([
  ['2500.00', '10000.00', '25.0%'],
  ['-2500.00', '10000.00', '−25.0%'],
  [null, '10000.00', '—'],
  ['2500.00', '0.00', '—'],
  ['2500.00', '-100.00', '—'],
])('a market value of %s in a total of %s is %s', (marketValue, total, expected) => {
  expect(formatAccountShare(buildPosition({ marketValue }), buildBalance({ total }))).toBe(
    expected,
  );
});

test.each([
  ['fractional shares', '10.374', '193.0999', '2003.22', false],
  ['a short', '-12', '250.00', '-3000.00', false],
  ['a bond', '25000', '99.14', '24785.00', true],
  ['an option', '2', '64.35', '12870.00', true],
  ['an unpriced holding', '400', null, null, false],
])('hasPriceMultiplier for %s', (_name, quantity, price, marketValue, expected) => {
  expect(hasPriceMultiplier(buildPosition({ quantity, price, marketValue }))).toBe(expected);
});

describe('computeUnrealizedGain', () => {
  test('is market value less cost basis', () => {
    const position = buildPosition({ marketValue: '900.00', costBasis: '1000.00' });

    expect(computeUnrealizedGain(position)).toEqual({ cents: -10_000, percent: -10 });
  });

  test.each(['-4000.00', '4000.00'])('a short sold for %s gains as it falls', (costBasis) => {
    const position = buildPosition({ quantity: '-12', marketValue: '-3000.00', costBasis });

    expect(computeUnrealizedGain(position)).toEqual({ cents: 100_000, percent: 25 });
  });

  test('has no percentage on a cost basis of 0', () => {
    expect(computeUnrealizedGain(buildPosition({ costBasis: '0.00' }))?.percent).toBeNull();
  });

  test.each(['costBasis', 'marketValue'])('is null without %s', (field) => {
    expect(computeUnrealizedGain(buildPosition({ [field]: null }))).toBeNull();
  });
});

describe('findPosition', () => {
  test('follows a symbol whose ID an import gave to another position', () => {
    const positions = [buildPosition({ id: '11-0', symbol: 'VTI' }), buildPosition({ id: '11-1' })];

    expect(findPosition(positions, { id: '11-0', symbol: 'AAPL' })).toBe(positions[1]);
  });

  test('tells two positions in one symbol apart by ID', () => {
    const positions = [buildPosition({ id: '11-0' }), buildPosition({ id: '11-1' })];

    expect(findPosition(positions, { id: '11-1', symbol: 'AAPL' })).toBe(positions[1]);
  });
});

test.each([
  ['BRK/B', 'BRK.B'],
  ['91282CZZ7', null],
])('the quote symbol of %s is %s', (symbol, expected) => {
  expect(getQuoteSymbol(symbol)).toBe(expected);
});
