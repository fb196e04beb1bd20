import { buildActivity, buildOrder, getPastDate } from '@dev/fake-api/responses/accounts';
import { act, screen } from '@testing-library/react-native';
import { getDetailRow, launchAccount, pressControl } from '@tests/support/account';
import { api, device, launchSignedIn } from '@tests/support/application';

import { formatDate, formatDayHeading } from '@/domain/dates';

const ACTIVITY_ROUTE = 'GET /accounts/{account_id}/activity';
const ORDERS_ROUTE = 'GET /accounts/{account_id}/orders';

function buildRow(description, dayCount, fields = {}) {
  const tradeDate = getPastDate(dayCount);
  return buildActivity({ id: description, description, tradeDate, symbol: null, ...fields });
}

const activity = [
  buildRow('Sold 20 NVDA at $139.75', 1, { kind: 'Trade', symbol: 'NVDA' }),
  buildRow('Advisory fee', 1, { kind: 'Fee' }),
  buildRow('Quarterly dividend', 40),
  buildRow('Held transfer', 120, { status: 'Pending' }),
];
const olderRows = [buildRow('First page', 100), buildRow('Second page', 200)];

function launchActivity(snapshotFields = {}, segment = 'history') {
  return launchAccount({ activity, ...snapshotFields }, `?tab=activity&segment=${segment}`);
}

async function selectFilter(filterName, optionName) {
  await pressControl('button', new RegExp(`^${filterName}:`));
  await pressControl('radio', optionName);
}

/** Serves one page for each of `rows`. */
function respondWithPages(route, rows) {
  api.respond(route, ({ url }) => {
    const index = Number(url.searchParams.get('cursor'));
    return { items: [rows[index]], nextCursor: index + 1 < rows.length ? `${index + 1}` : null };
  });
}

beforeEach(() => respondWithPages(ACTIVITY_ROUTE, olderRows));

describe('from the snapshot', () => {
  test('History groups Settled rows by day', async () => {
    await launchActivity();

    const [, ...dayHeadings] = screen.getAllByRole('heading');

    expect(dayHeadings.map(({ props }) => props.children)).toEqual([
      'Yesterday',
      formatDayHeading(getPastDate(40)),
    ]);
  });

  test('Pending counts and shows only Pending rows, however old', async () => {
    await launchActivity();

    await pressControl('tab', 'Pending (1)');

    expect(screen.getByText('Held transfer')).toBeOnTheScreen();
    expect(screen.queryByText('Advisory fee')).not.toBeOnTheScreen();
  });

  test.each([
    ['Type', 'Fee'],
    ['Date range', 'Last 30 days'],
  ])('the filter "%s: %s" needs no request', async (filterName, optionName) => {
    await launchActivity();

    await selectFilter(filterName, optionName);

    expect(screen.getByText('Advisory fee')).toBeOnTheScreen();
    expect(screen.queryByText('Quarterly dividend')).not.toBeOnTheScreen();
    expect(api.getRequests(ACTIVITY_ROUTE)).toEqual([]);
  });

  test('a filter without matches can be cleared', async () => {
    await launchActivity();
    await selectFilter('Type', 'Withdrawal');
    await screen.findByText('No activity in this range.');

    await pressControl('button', 'Clear filters');

    expect(screen.getByText('Advisory fee')).toBeOnTheScreen();
  });

  test('hiding amounts masks the figures in a description', async () => {
    await launchActivity();

    await pressControl('button', 'Hide amounts');

    expect(screen.getByText('Sold ••••• NVDA at •••••')).toBeOnTheScreen();
  });
});

describe('beyond the snapshot', () => {
  test('pages continue the list', async () => {
    await launchActivity();

    await selectFilter('Date range', 'All dates');

    expect(await screen.findByText('Second page')).toBeOnTheScreen();
    expect(screen.getByText('First page')).toBeOnTheScreen();
    expect(screen.getByText('Advisory fee')).toBeOnTheScreen();
  });

  test('a retry requests only the page that failed', async () => {
    api.respond(ACTIVITY_ROUTE, () => {
      api.fail(ACTIVITY_ROUTE, { status: 500 }, 1);
      respondWithPages(ACTIVITY_ROUTE, olderRows);
      return { items: olderRows.slice(0, 1), nextCursor: '1' };
    });
    await launchActivity();
    await selectFilter('Date range', 'All dates');

    await pressControl('button', 'Try again');

    await screen.findByText('Second page');
    const cursors = api
      .getRequests(ACTIVITY_ROUTE)
      .map(({ url }) => url.searchParams.get('cursor'));
    expect(cursors).toEqual([null, '1', '1']);
  });

  test('offline, the cached rows end with a notice', async () => {
    await launchActivity();
    await act(() => device.network.setConnected(false));

    await selectFilter('Date range', 'All dates');

    const notice = `Activity before ${formatDate(getPastDate(90))} isn’t available offline.`;
    expect(await screen.findByText(notice)).toBeOnTheScreen();
    expect(screen.getByText('Quarterly dividend')).toBeOnTheScreen();
  });

  test('a custom range requests the days that were pressed', async () => {
    const [year, month] = getPastDate(0).split('-');
    await launchActivity();
    await selectFilter('Date range', 'Custom range…');

    await pressControl('button', 'Previous year');
    await pressControl('button', /^\w{3} 23, /);
    await pressControl('button', /^\w{3} 8, /);
    await pressControl('button', 'Apply');

    await screen.findByText('No activity in this range.');
    const [request] = api.getRequests(ACTIVITY_ROUTE);
    expect(Object.fromEntries(request.url.searchParams)).toEqual({
      from: `${Number(year) - 1}-${month}-08`,
      to: `${Number(year) - 1}-${month}-23`,
      status: 'Settled',
    });
  });

  test('a row opens its detail', async () => {
    await launchActivity();
    await selectFilter('Date range', 'All dates');

    await pressControl('button', /Second page/);

    await screen.findByRole('heading', { name: 'Activity detail' });
    expect(getDetailRow('Trade date')).toHaveTextContent(
      `Trade date${formatDate(getPastDate(200))}`,
    );
  });
});

test('the detail of a row that settled under a new ID says where to look', async () => {
  await launchSignedIn('/accounts/11/activity/999');

  expect(await screen.findByText(/It may have settled/)).toBeOnTheScreen();
});

describe('Orders', () => {
  const partialOrder = buildOrder({ quantity: '50', filledQty: '20', status: 'PartiallyFilled' });

  function buildOldOrder(id, fields = {}) {
    return buildOrder({ id, placedAt: `${getPastDate(200)}T15:00:00Z`, ...fields });
  }

  test('an order’s detail shows its fill progress', async () => {
    await launchActivity({ orders: [partialOrder] }, 'orders');

    await pressControl('button', /Partially filled/);

    const progressBar = await screen.findByRole('progressbar', { name: '20 of 50 filled' });
    expect(progressBar).toHaveAccessibilityValue({ now: 40 });
  });

  test('hiding amounts masks an order’s quantities and price', async () => {
    await launchActivity({ orders: [partialOrder] }, 'orders');

    await pressControl('button', 'Hide amounts');

    expect(screen.getByRole('button', { name: /Partially filled/ })).toHaveTextContent(
      /Buy ••••• AAPLLimit ••••• .+••••• of ••••• filled/,
    );
  });

  test('an open order that is also on a page is one row', async () => {
    const openOrder = buildOldOrder('1');
    respondWithPages(ORDERS_ROUTE, [openOrder, buildOldOrder('2', { status: 'Rejected' })]);
    await launchActivity({ orders: [openOrder] }, 'orders');

    await selectFilter('Date range', 'All dates');

    await screen.findByText('Rejected');
    expect(screen.getAllByText('Open')).toHaveLength(1);
  });

  test('paging continues past pages without an order of the chosen type', async () => {
    const marketOrder = buildOldOrder('3', { orderType: 'Market', symbol: 'VTI' });
    respondWithPages(ORDERS_ROUTE, [buildOldOrder('1'), buildOldOrder('2'), marketOrder]);
    await launchActivity({ orders: [] }, 'orders');
    await selectFilter('Type', 'Market');

    await selectFilter('Date range', 'All dates');

    expect(await screen.findByText('Buy 10 VTI')).toBeOnTheScreen();
  });
});
