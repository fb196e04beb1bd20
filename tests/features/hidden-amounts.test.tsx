import { buildAccountSnapshot, buildOrder } from '@dev/fake-api/responses/accounts';
import { buildAlert } from '@dev/fake-api/responses/alerts';
import { buildAccount, buildClient } from '@dev/fake-api/responses/clients';
import { buildDeposit } from '@dev/fake-api/responses/deposits';
import { screen, waitFor } from '@testing-library/react-native';
import { api, device, launchSignedIn } from '@tests/support/application';
import { pressButton } from '@tests/support/session';
import { readdirSync } from 'node:fs';

/** Each case is a route file, a URL of it, and text that shows that its data has arrived. */
const ROUTE_CASES = [
  ['(tabs)/index', '/', /Thomas Ellery/],
  ['(tabs)/alerts', '/alerts', /Margin debit/],
  ['(tabs)/deposits', '/deposits', /DEP-7K4M-92QX/],
  ['(tabs)/market', '/market', /S&P 500/],
  ['(tabs)/settings', '/settings', /Session timeout/],
  ['clients/[clientId]', '/clients/1', /Apple Inc/],
  ['accounts/[accountId]/index', '/accounts/11', /Apple Inc/],
  ['accounts/[accountId]/index', '/accounts/11?tab=balances', /withdraw/],
  ['accounts/[accountId]/index', '/accounts/11?tab=activity&segment=history', /Dividend/],
  ['accounts/[accountId]/index', '/accounts/11?tab=activity&segment=orders', /Limit/i],
  ['accounts/[accountId]/positions/[symbol]', '/accounts/11/positions/AAPL', /Cost basis/],
  ['accounts/[accountId]/activity/[activityId]', '/accounts/11/activity/101', /Dividend/],
  ['accounts/[accountId]/orders/[orderId]', '/accounts/11/orders/201', /Limit price/],
  ['deposits/[depositId]', '/deposits/71', /DEP-7K4M-92QX/],
  ['deposit-check', '/deposit-check?accountId=11', /Margaret Alvarez/],
  ['holders/[symbol]', '/holders/AAPL', /Thomas Ellery/],
  ['quotes/[symbol]', '/quotes/AAPL', /Thomas Ellery/],
  ['articles/[articleId]', '/articles/5f1c0a7be2d94c31', /professional use/],
  ['privacy', '/privacy', /Location/],
  ['step-up', '/step-up', /professional use/],
];

/** An amount with cents that is not a percentage or a version, or a quantity. */
const FIGURE_PATTERN =
  /[\d,]+\.\d\d(?![\d%.])|\d+ (?:shares|×|of \d+ filled)|(?:Buy|Sell|Quantity)\s+\d+/g;

/** The firm's deposit limit and the fake API's quotes, which are not a client's figures. */
const PUBLIC_FIGURES = [
  '50,000.00',
  '6,912.40',
  '190.00',
  '2.00',
  '187.25',
  '191.50',
  '188.40',
  '188.00',
];

/** Every string that is drawn or read aloud. */
function collectText(node) {
  if (typeof node === 'string') return node;
  const { props, children } = node;
  const labels = Object.entries(props)
    .filter(([name]) => /^(aria-|accessibility)/.test(name))
    .map(([, value]) => JSON.stringify(value));
  return `${labels.join('\n')}\n${(children ?? []).map(collectText).join('')}\n`;
}

async function findClientFigures() {
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toEqual([]));
  const figures = collectText(screen.toJSON()).match(FIGURE_PATTERN) ?? [];
  return figures.filter((figure) => !PUBLIC_FIGURES.includes(figure));
}

beforeEach(async () => {
  const orders = [buildOrder({ limitPrice: '175.55' })];
  api.respond('GET /accounts/{account_id}/snapshot', buildAccountSnapshot({ orders }));
  api.respond('GET /alerts', { items: [buildAlert()] });
  api.respond('GET /deposits', { items: [buildDeposit()], nextCursor: null });
  await device.keyValueStore.setItem('preferences.v1', '{"areAmountsMasked":true}');
});

test('the cases cover every signed-in route', () => {
  const routeNames = readdirSync('src/app/(signed-in)', { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replace('.tsx', ''));

  expect(new Set(ROUTE_CASES.map(([routeName]) => routeName))).toEqual(new Set(routeNames));
});

test.each(ROUTE_CASES)('%s at %s shows no client figure', async (_routeName, url, loadedText) => {
  await launchSignedIn(url);
  await screen.findAllByText(loadedText);

  expect(await findClientFigures()).toEqual([]);
});

test('the account picker shows no client figure', async () => {
  await launchSignedIn('/deposit-check');
  await pressButton('Add account');
  await screen.findAllByRole('checkbox');

  expect(await findClientFigures()).toEqual([]);
});

test('a restriction’s reason shows no client figure', async () => {
  const restriction = { type: 'Frozen', reason: 'Tax levy of $1,250.00', since: null };
  api.respond('GET /clients', {
    items: [buildClient({ accounts: [buildAccount({ restriction })] })],
  });

  await launchSignedIn('/accounts/11');
  await screen.findByText(/Tax levy/);

  expect(await findClientFigures()).toEqual([]);
});

test('the eye button shows the figures again', async () => {
  await launchSignedIn('/');

  await pressButton('Show amounts');

  expect(await findClientFigures()).toContain('266,886.63');
});
