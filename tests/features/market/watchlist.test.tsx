import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { device } from '@tests/support/application';
import {
  findRow,
  findTextInRow,
  launchWithWatchlist,
  readStoredSymbols,
} from '@tests/support/market';
import { pressButton } from '@tests/support/session';

const SAVE_FAILURE_MESSAGE = 'Couldn’t save your watchlist on this phone. Try again.';

async function submitSymbol(text) {
  await pressButton('Add symbol');
  await fireEvent.changeText(await screen.findByLabelText('Symbol'), text);
  await pressButton('Add to watchlist');
}

async function fireRowAction(symbol, actionName) {
  await fireEvent(await findRow(symbol), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Waits until both the screen and storage hold `expectedSymbols`. */
async function expectWatchlist(expectedSymbols) {
  await waitFor(async () => {
    const titles = screen.queryAllByText(/^[A-Z.]+$/, { includeHiddenElements: true });
    expect(titles.map((title) => title.props.children)).toEqual(expectedSymbols);
    expect(await readStoredSymbols()).toEqual(expectedSymbols);
  });
}

function failWatchlistWrites() {
  const { setItem } = device.keyValueStore;
  device.keyValueStore.setItem = (key, value) =>
    key.startsWith('watchlist') ? Promise.reject(new Error('Disk full')) : setItem(key, value);
}

test('adds a normalized symbol at the end', async () => {
  await launchWithWatchlist(['AAPL']);

  await submitSymbol(' brk-b ');

  await expectWatchlist(['AAPL', 'BRK.B']);
});

test('fetches the quote of an added symbol', async () => {
  await launchWithWatchlist(['AAPL']);

  await submitSymbol('BRK.B');

  expect(await findTextInRow('BRK.B', '498.60')).toBeVisible();
});

test('refuses a duplicate', async () => {
  await launchWithWatchlist(['AAPL']);
  await findRow('AAPL');

  await submitSymbol('AAPL');

  expect(await screen.findByText('AAPL is already on your watchlist.')).toBeOnTheScreen();
  await expectWatchlist(['AAPL']);
});

test('an empty watchlist offers the symbols that clients hold', async () => {
  await launchWithWatchlist([]);
  await screen.findByRole('button', { name: 'Add a symbol' });

  await pressButton('Add all');

  await expectWatchlist(['AAPL']);
});

test('undo restores a removed symbol at its index', async () => {
  await launchWithWatchlist(['AAPL', 'MSFT', 'BRK.B']);
  await pressButton('Edit');
  await pressButton('Remove MSFT');
  await expectWatchlist(['AAPL', 'BRK.B']);

  await pressButton('Undo');

  await expectWatchlist(['AAPL', 'MSFT', 'BRK.B']);
});

test.each([
  ['moveUp', ['MSFT', 'AAPL', 'BRK.B']],
  ['moveDown', ['AAPL', 'BRK.B', 'MSFT']],
  ['remove', ['AAPL', 'BRK.B']],
])('a row has the screen reader action %s', async (actionName, expectedSymbols) => {
  await launchWithWatchlist(['AAPL', 'MSFT', 'BRK.B']);

  await fireRowAction('MSFT', actionName);

  await expectWatchlist(expectedSymbols);
});

test('a failed removal is reported and rolled back', async () => {
  await launchWithWatchlist(['AAPL', 'MSFT']);
  failWatchlistWrites();

  await fireRowAction('MSFT', 'remove');

  expect(await screen.findByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
  await expectWatchlist(['AAPL', 'MSFT']);
});

test('a failed addition keeps the typed symbol', async () => {
  await launchWithWatchlist(['AAPL']);
  failWatchlistWrites();

  await submitSymbol('MSFT');

  expect(await screen.findByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Symbol')).toHaveDisplayValue('MSFT');
});
