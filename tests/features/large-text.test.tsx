import {
  buildAccountSnapshot,
  buildActivity,
  buildPosition,
} from '@dev/fake-api/responses/accounts';
import { buildClient } from '@dev/fake-api/responses/clients';
import { buildNewsList } from '@dev/fake-api/responses/market';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { launchAccount } from '@tests/support/account';
import { api, launchApp, launchSignedIn } from '@tests/support/application';
import { launchWithWatchlist } from '@tests/support/market';
import { setConnected } from '@tests/support/queries';
import { findHeading, pressButton } from '@tests/support/session';
import { Dimensions, StyleSheet } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '@/components/ui/text';

const CHECKBOX_GLYPH = String.fromCodePoint(
  Number(MaterialCommunityIcons.glyphMap['checkbox-blank-outline']),
);
const INCLUDE_HIDDEN = { includeHiddenElements: true };
const ROW_STYLE = { flexDirection: 'row' } as const;

function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale } });
}

beforeEach(() => setFontScale(2));

describe('layout', () => {
  test('a banner’s action is below its message', async () => {
    await launchSignedIn('/');

    await fireEvent.press(await screen.findByRole('switch', { name: /only restricted/ }));

    expect(screen.getByRole('button', { name: 'Show all' }).parent).not.toHaveStyle(ROW_STYLE);
  });

  test('a section’s accessory can wrap below its title', async () => {
    await launchSignedIn('/clients/1');

    expect((await findHeading('Accounts')).parent).toHaveStyle({ flexWrap: 'wrap' });
  });

  test('a failed section’s retry button is below its message', async () => {
    api.respond('GET /market/news', buildNewsList({ isUnavailable: true }));
    await launchWithWatchlist([]);

    expect((await screen.findByText('Couldn’t load the news.')).parent).not.toHaveStyle(ROW_STYLE);
  });

  test('the return is below its title in the performance sheet', async () => {
    await launchAccount();

    await pressButton(/includes deposits/);

    expect((await screen.findByText('Return, net of deposits')).parent).not.toHaveStyle(ROW_STYLE);
  });

  test('the sign-in screen omits its introduction', async () => {
    await launchApp();
    await screen.findByLabelText('User ID');

    expect(screen.queryByText(/Your clients, accounts and deposits/)).toBeNull();
  });

  test('a search field has a short placeholder', async () => {
    await launchSignedIn('/');

    expect(await screen.findByLabelText('Search clients')).toHaveProp('placeholder', 'Search');
  });

  test('a client’s name that the header may truncate is repeated in the body', async () => {
    const fullName = 'Alexandria Kingsley-Vandermeulen';
    api.respond('GET /clients', { items: [buildClient({ fullName })] });
    await launchSignedIn('/clients/1');

    const summary = (await screen.findByText('Total market value')).parent;

    expect(within(summary.parent).getByText(fullName, INCLUDE_HIDDEN)).toBeOnTheScreen();
  });
});

describe('rows', () => {
  test.each([/Privacy and disclosures/, 'Sign out'])('%s omits its icon tile', async (name) => {
    await launchSignedIn('/settings');

    const row = await screen.findByRole('button', { name });

    expect(row.children[0]).toHaveTextContent(name);
  });

  test('an account option keeps its checkbox icon', async () => {
    await launchSignedIn('/deposit-check');

    await pressButton('Add account');

    const row = await screen.findByRole('checkbox', { name: /4821/ });
    expect(within(row).getByText(CHECKBOX_GLYPH, INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test('a title’s minimum width beside the figures grows with the text', async () => {
    setFontScale(1.2);
    await launchSignedIn('/');

    expect((await screen.findByText('Margaret Alvarez')).parent).toHaveStyle({
      flexBasis: 88 * 1.2,
    });
  });

  test('a title has twice as many lines', async () => {
    await launchSignedIn('/');

    expect(await screen.findByText('Margaret Alvarez')).toHaveProp('numberOfLines', 4);
  });
});

describe('font scale', () => {
  test('the offline banner has the compact limit', async () => {
    await launchSignedIn('/settings');

    await setConnected(false);

    const message = await screen.findByText('Offline');
    expect(message).toHaveProp('maxFontSizeMultiplier', MAX_COMPACT_FONT_SCALE);
  });

  test('a banner in a footer has the compact limit', async () => {
    await launchSignedIn('/deposit-check');

    await pressButton('Review');

    const message = await screen.findByText('Choose at least one account.');
    expect(message).toHaveProp('maxFontSizeMultiplier', MAX_COMPACT_FONT_SCALE);
  });

  test.each([
    ['1234567.89', '$1,234,567.89', MAX_FONT_SCALE],
    ['1234567890.12', '$1,234,567,890.12', 1.53],
  ])(
    'a row’s amount of %s, shown as %s, has the limit %d',
    async (marketValue, text, expectedLimit) => {
      await launchAccount({ positions: [buildPosition({ marketValue })] });

      const amount = await screen.findByText(text);

      expect(amount.props.maxFontSizeMultiplier).toBeCloseTo(expectedLimit);
    },
  );

  // `maxFontSize` is the largest size at which Inter's glyphs fit the card's 294 points.
  test.each([
    ['1800.00', '+$1,800.00', 52],
    ['800.00', '+$800.00', 62],
  ])('a main amount of %s fits on one line as %s', async (amount, text, maxFontSize) => {
    const snapshot = buildAccountSnapshot({ activity: [buildActivity({ amount })] });
    api.respond('GET /accounts/{account_id}/snapshot', snapshot);
    await launchSignedIn('/accounts/11/activity/101');

    const { style } = (await screen.findByText(text)).props;

    expect(StyleSheet.flatten(style).fontSize).toBeLessThanOrEqual(maxFontSize);
  });
});
