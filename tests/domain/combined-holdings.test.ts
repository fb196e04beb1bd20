import {
  buildAccountSnapshot,
  buildBalance,
  buildPosition,
} from '@dev/fake-api/responses/accounts';

import { combineHoldings, computeAllocation } from '@/domain/combined-holdings';

/** Puts each position in an account of its own. */
function combinePositions(...positionFields) {
  const snapshots = positionFields.map((fields, index) =>
    buildAccountSnapshot({ positions: [buildPosition({ accountId: String(index), ...fields })] }),
  );
  return combineHoldings(snapshots).positions;
}

function getAllocation(valuesBySymbol, balanceFields) {
  const snapshot = buildAccountSnapshot({
    positions: Object.keys(valuesBySymbol).map((symbol) =>
      buildPosition({ symbol, marketValue: valuesBySymbol[symbol] }),
    ),
    balance: buildBalance({ cash: null, moneyMarket: null, margin: null, ...balanceFields }),
  });
  return computeAllocation(combineHoldings([snapshot])).map(({ label, percent }) => [
    label,
    percent,
  ]);
}

test('positions in one symbol merge across accounts', () => {
  const positions = combinePositions(
    { quantity: '0.1', marketValue: '20.00', costBasis: '10.00' },
    { quantity: '0.2', marketValue: '40.00', costBasis: '38.00' },
  );

  expect(positions).toMatchObject([
    {
      accountCount: 2,
      quantity: '0.3',
      marketValue: 6000,
      unrealizedGain: { cents: 1200, percent: 25 },
    },
  ]);
});

test('spellings of one share class merge', () => {
  const positions = combinePositions({ symbol: 'BRK/B' }, { symbol: 'BRK-B' }, { symbol: 'BRK.B' });

  expect(positions).toMatchObject([{ symbol: 'BRK.B', accountCount: 3 }]);
});

test('the gain is unknown when one account has no cost basis', () => {
  expect(combinePositions({}, { costBasis: null })[0].unrealizedGain).toBeNull();
});

test('the value is unknown when one account has no value', () => {
  expect(combinePositions({}, { marketValue: null })[0].marketValue).toBeNull();
});

test('shorts gain as the price falls, whichever sign their proceeds have', () => {
  const short = { quantity: '-10', marketValue: '-800.00' };

  const [position] = combinePositions(
    { ...short, costBasis: '1000.00' },
    { ...short, costBasis: '-1000.00' },
  );

  expect(position.unrealizedGain).toEqual({ cents: 40_000, percent: 20 });
});

test('a short is not netted against a long', () => {
  const positions = combinePositions(
    { quantity: '-40', marketValue: '-8000.00' },
    { quantity: '40' },
  );

  expect(positions.map(({ quantity }) => quantity)).toEqual(['40', '-40']);
});

test('positions sort by value, with unknown values last', () => {
  const positions = combinePositions(
    { symbol: 'A', marketValue: null },
    { symbol: 'B', marketValue: '-5.00' },
    { symbol: 'C', marketValue: '9.00' },
    { symbol: 'D', marketValue: '10.00' },
  );

  expect(positions.map(({ symbol }) => symbol)).toEqual(['D', 'C', 'B', 'A']);
});

test('the allocation names the three largest assets, cash included', () => {
  const allocation = getAllocation(
    { VTI: '40.00', BND: '20.00', AAPL: '6.00', MSFT: '4.00' },
    { cash: '10.00', moneyMarket: '20.00', total: '100.00' },
  );

  expect(allocation).toEqual([
    ['VTI', 40],
    ['Cash', 30],
    ['BND', 20],
    [null, 10],
  ]);
});

test('shorts and margin do not push the allocation past 100%', () => {
  const allocation = getAllocation(
    { VTI: '150.00', BND: '50.00', TSLA: '-30.00' },
    { margin: '-70.00', total: '100.00' },
  );

  expect(allocation).toEqual([
    ['VTI', 75],
    ['BND', 25],
  ]);
});

test('value that no position accounts for goes to the remainder', () => {
  expect(getAllocation({ VTI: '25.00' }, { total: '100.00' })).toEqual([
    ['VTI', 25],
    [null, 75],
  ]);
});

test('an empty account has no allocation', () => {
  expect(getAllocation({}, { total: '0.00' })).toEqual([]);
});
