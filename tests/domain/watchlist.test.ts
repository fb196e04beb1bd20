import {
  insertSymbol,
  normalizeSymbolInput,
  suggestSymbols,
  validateNewSymbol,
} from '@/domain/watchlist';

function buildWatchlist(length) {
  return Array.from({ length }, (_, index) => `SYMBOL${index}`);
}

test.each([
  [' aapl ', 'AAPL'],
  ['brk-b', 'BRK.B'],
  ['BRK/B', 'BRK.B'],
])('normalizes "%s" to %s', (text, expected) => {
  expect(normalizeSymbolInput(text)).toBe(expected);
});

describe('validateNewSymbol', () => {
  test.each(['F', 'BRK.B', 'ABCDEFGHIJ'])('accepts %s', (symbol) => {
    expect(validateNewSymbol([], symbol)).toBeNull();
  });

  test.each(['ABCDEFGHIJK', '...', 'A B', 'A,B', '91282CJL6', '^GSPC', 'É'])(
    'refuses %s as malformed',
    (symbol) => {
      expect(validateNewSymbol([], symbol)).toMatch('Use 1 to 10 letters or dots');
    },
  );

  test('asks for a symbol when there is none', () => {
    expect(validateNewSymbol([], '')).toBe('Enter a symbol.');
  });

  test('accepts the 50th symbol', () => {
    expect(validateNewSymbol(buildWatchlist(49), 'AAPL')).toBeNull();
  });

  test('refuses the 51st symbol', () => {
    expect(validateNewSymbol(buildWatchlist(50), 'AAPL')).toMatch('full at 50 symbols');
  });
});

test('inserting a symbol that is already watched changes nothing', () => {
  expect(insertSymbol(['MSFT', 'AAPL'], 'AAPL', 0)).toEqual(['MSFT', 'AAPL']);
});

describe('suggestSymbols', () => {
  const heldSymbols = [
    { symbol: '91282CJL6', description: 'US Treasury Note', clientCount: 90 },
    { symbol: 'AAPL', description: 'Apple Inc.', clientCount: 41 },
    { symbol: 'MSFT', description: 'Microsoft Corp.', clientCount: 37 },
    { symbol: 'VTI', description: 'Vanguard Total Stock Market ETF', clientCount: 80 },
  ];
  const listSuggestions = (searchText) =>
    suggestSymbols(heldSymbols, ['MSFT'], searchText).map(({ symbol }) => symbol);

  test('ranks by client count', () => {
    expect(listSuggestions('')).toEqual(['VTI', 'AAPL']);
  });

  test('omits a watched symbol', () => {
    expect(listSuggestions('MSFT')).toEqual([]);
  });

  test('omits a CUSIP', () => {
    expect(listSuggestions('Treasury')).toEqual([]);
  });

  test.each(['vt', 'total st'])('"%s" matches the start of a symbol or a word', (searchText) => {
    expect(listSuggestions(searchText)).toEqual(['VTI']);
  });
});
