import { buildBalance, buildPosition } from '@dev/fake-api/responses/accounts';
import { screen } from '@testing-library/react-native';
import { getDetailRow, launchAccount, pressControl } from '@tests/support/account';
import { api, launchSignedIn } from '@tests/support/application';

const short = buildPosition({
  symbol: 'TSLA',
  quantity: '-12',
  price: '250',
  marketValue: '-3000.00',
  costBasis: '-4000.00',
});
const bond = buildPosition({
  symbol: '91282CZZ7',
  quantity: '25000',
  price: '99.14',
  marketValue: '24785.00',
});

describe('the header', () => {
  test('has the registration, masked number, client and total', async () => {
    await launchAccount();

    expect(screen.getByRole('heading', { name: 'Individual •••• 4821' })).toBeOnTheScreen();
    expect(screen.getByTestId('balance-readout')).toHaveTextContent(
      /^Margaret AlvarezAs of .+\$10,000\.00$/,
    );
  });

  test('has a banner with the type and reason of a restriction', async () => {
    await launchSignedIn('/accounts/22');

    expect(await screen.findByText('No deposits · since Jan 12, 2026')).toBeOnTheScreen();
    expect(screen.getByText('Trustee certification has expired')).toBeOnTheScreen();
  });
});

test('an account of another advisor is not available', async () => {
  api.fail('GET /accounts/{account_id}/snapshot', { status: 404, code: 'not_found' });

  await launchSignedIn('/accounts/99');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('a server error offers a retry that loads the account', async () => {
  api.fail('GET /accounts/{account_id}/snapshot', { status: 500 }, 1);
  await launchSignedIn('/accounts/11');

  await pressControl('button', 'Try again');

  expect(await screen.findByText('Apple Inc.')).toBeOnTheScreen();
});

describe('Positions', () => {
  test('a row has every field', async () => {
    await launchAccount({ positions: [buildPosition({ price: '62.5', marketValue: '2500.00' })] });

    expect(screen.getByRole('button', { name: /AAPL/ })).toHaveTextContent(
      ['AAPL', '$2,500.00', 'Apple Inc.', '+$100.00', '40 × $62.50', '25.0% of account'].join(''),
    );
  });

  test.each([
    ['10.374 × $200.00', buildPosition({ quantity: '10.374', marketValue: '2074.80' })],
    ['−12 × $250.00 · Short', short],
    ['Qty 25,000 · Price $99.14', bond],
    ['Qty 40 · Price —', buildPosition({ price: null, marketValue: null })],
  ])('a quantity and price read "%s"', async (expected, position) => {
    await launchAccount({ positions: [position] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('only the rows near the viewport of 500 are rendered', async () => {
    const positions = Array.from({ length: 500 }, (_, index) => buildPosition({ id: `${index}` }));

    await launchAccount({ positions });

    expect(screen.getAllByText('AAPL').length).toBeLessThan(40);
  });

  test('an account without positions says so', async () => {
    await launchAccount({ positions: [] });

    expect(screen.getByText('No positions in this account.')).toBeOnTheScreen();
  });
});

describe('a position’s detail', () => {
  test('shows the unrealized gain of a short', async () => {
    await launchAccount({ positions: [short] });

    await pressControl('button', /TSLA/);

    expect(await screen.findByText('+$1,000.00 (+25.00%)')).toBeOnTheScreen();
  });

  test('links a share class to its quote', async () => {
    await launchAccount({ positions: [buildPosition({ symbol: 'BRK/B' })] });

    await pressControl('button', /BRK\/B/);

    expect(await screen.findByRole('button', { name: /BRK\.B quote and news/ })).toBeOnTheScreen();
  });

  test('has no quote link for a bond', async () => {
    await launchAccount({ positions: [bond] });

    await pressControl('button', /91282CZZ7/);

    await screen.findByText('Cost basis');
    expect(screen.queryByText(/quote and news/)).not.toBeOnTheScreen();
  });
});

describe('Balances', () => {
  test('shows every balance, and a dash for an unknown one', async () => {
    const balance = buildBalance({ margin: '-250.00', moneyMarket: null });

    await launchAccount({ balance }, '?tab=balances');

    for (const [label, value] of [
      ['Cash', '$1,500.00'],
      ['Margin balance', '−$250.00'],
      ['Money-market balance', '—'],
      ['Total value', '$10,000.00'],
      ['Cash available to withdraw', '$2,000.00'],
    ]) {
      expect(getDetailRow(label)).toHaveTextContent(`${label}${value}`);
    }
  });

  test('an eligible account offers a deposit', async () => {
    await launchAccount();

    await pressControl('tab', 'Balances');

    expect(screen.getByRole('button', { name: 'Deposit check' })).toBeOnTheScreen();
  });

  test('a frozen account offers no deposit', async () => {
    await launchSignedIn('/accounts/23?tab=balances');

    await screen.findByText('This account can’t take check deposits.');
    expect(screen.queryByRole('button', { name: 'Deposit check' })).not.toBeOnTheScreen();
  });
});
