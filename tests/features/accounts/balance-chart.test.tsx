import { buildAccountSnapshot, getPastDate } from '@dev/fake-api/responses/accounts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchAccount, pressControl } from '@tests/support/account';
import { device } from '@tests/support/application';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { formatDate } from '@/domain/dates';

const CHART_WIDTH = 300;

/** `values` are the closes of consecutive days, up to today. */
function buildHistory(values) {
  return values.map((value, index) => ({
    accountId: '11',
    date: getPastDate(values.length - 1 - index),
    value,
  }));
}

function buildRanges(range, fields) {
  return buildAccountSnapshot().ranges.map((summary) =>
    summary.range === range ? { ...summary, ...fields } : summary,
  );
}

const getChart = () => screen.getByLabelText(/^Balance chart/);
const getReadout = () => screen.getByTestId('balance-readout');

async function launchChart() {
  await launchAccount({ history: buildHistory(['8000.00', '7000.00', '10000.00']) });
  await fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
}

// fireGestureHandler always ends its gesture, so it cannot leave a finger on the chart.
async function changeDragState(oldState, state, x) {
  const { handlerTag } = getByGestureTestId('chart-drag');
  await act(() =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state, x }),
  );
}

async function scrubNearMiddlePoint() {
  await changeDragState(State.BEGAN, State.ACTIVE, CHART_WIDTH * 0.4);
  await screen.findByText(formatDate(getPastDate(1)));
}

describe('the change of a range', () => {
  test('YTD starts at the last close of the previous year', async () => {
    const history = [
      { accountId: '11', date: '2025-12-30', value: '50.00' },
      { accountId: '11', date: '2025-12-31', value: '100.00' },
      { accountId: '11', date: '2026-01-02', value: '98.00' },
      { accountId: '11', date: '2026-03-02', value: '99.00' },
    ];
    await launchAccount({ history, ranges: buildRanges('YTD', { startDate: '2025-12-31' }) });

    await pressControl('tab', 'YTD');

    expect(screen.getByText('−$1.00 (−1.00%)')).toBeOnTheScreen();
  });

  test('−1,000 to −500 is a gain of $500.00 with no percentage', async () => {
    await launchAccount({ history: buildHistory(['-1000.00', '-500.00']) });

    expect(screen.getByText('+$500.00 (—)')).toBeOnTheScreen();
  });

  test('a deposit in a flat market is a change of +50.00% and a return of 0.00%', async () => {
    await launchAccount({
      history: buildHistory(['100000.00', '150000.00']),
      ranges: buildRanges('1Y', { netReturnPct: '0.00' }),
    });

    expect(screen.getByText('+$50,000.00 (+50.00%) includes deposits')).toBeOnTheScreen();
    expect(screen.getByText(/^0\.00% return net of deposits/)).toBeOnTheScreen();
  });

  test('one press explains the change and the return', async () => {
    await launchAccount();

    await pressControl('button', /includes deposits/);

    expect(await screen.findByText('Change, including deposits')).toBeOnTheScreen();
    expect(screen.getByText('Return, net of deposits')).toBeOnTheScreen();
  });
});

test.each([
  [[], /No closing balances/],
  [['5.00'], /One closing balance/],
  [['5.00', '5.00'], /Unchanged since/],
])('closes of %j have the caption %s', async (values, caption) => {
  await launchAccount({ history: buildHistory(values) });

  expect(screen.getByText(caption)).toBeOnTheScreen();
});

describe('scrubbing', () => {
  beforeEach(launchChart);

  test('shows the nearest close and its change from the first', async () => {
    await scrubNearMiddlePoint();

    expect(getReadout()).toHaveTextContent(/\$7,000\.00/);
    expect(screen.getByText('−$1,000.00 (−12.50%)')).toBeOnTheScreen();
  });

  test('plays a selection haptic', async () => {
    const previousEffectCount = device.haptics.playedEffects.length;

    await scrubNearMiddlePoint();

    expect(device.haptics.playedEffects.slice(previousEffectCount)).toEqual(['selection']);
  });

  test('returns to the total on release', async () => {
    await scrubNearMiddlePoint();

    await changeDragState(State.ACTIVE, State.END, 0);

    await waitFor(() => expect(getReadout()).toHaveTextContent(/As of .+\$10,000\.00/));
  });

  test('renders the readout again, but not the screen, the list or the chart', async () => {
    // A host element gets a new props object whenever its component renders.
    const getProps = () => ({
      readout: getReadout().props,
      screen: screen.getByRole('heading', { name: /4821/ }).props,
      list: screen.getByLabelText('Account sections').props,
      row: screen.getByText('Apple Inc.').props,
      card: screen.getByLabelText('Chart range').props,
      chart: getChart().props,
    });
    const propsBefore = getProps();

    await scrubNearMiddlePoint();

    const renderedNames = Object.entries(getProps())
      .filter(([name, props]) => props !== propsBefore[name])
      .map(([name]) => name);
    expect(renderedNames).toEqual(['readout']);
  });

  test('shows no amount, in text or labels, while amounts are hidden', async () => {
    await pressControl('button', 'Hide amounts');

    await scrubNearMiddlePoint();

    expect(screen.queryAllByText(/\$\d/)).toEqual([]);
    expect(screen.queryAllByLabelText(/\$\d/)).toEqual([]);
    expect(getChart()).toHaveAccessibilityValue({ text: /^••••• on/ });
  });
});

describe('a screen reader', () => {
  beforeEach(launchChart);

  test('gets a summary', () => {
    expect(getChart()).toHaveAccessibleName(
      /Starts at \$8,000\.00 .+ High \$10,000\.00 .+ Low \$7,000\.00/,
    );
  });

  test('steps back from the last point', async () => {
    await fireEvent(getChart(), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(getChart()).toHaveAccessibilityValue({
      text: `$7,000.00 on ${formatDate(getPastDate(1))}`,
    });
  });
});
