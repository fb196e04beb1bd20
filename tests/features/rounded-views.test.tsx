import { screen } from '@testing-library/react-native';
import { launchAccount, pressControl } from '@tests/support/account';
import { launchSignedIn } from '@tests/support/application';
import { StyleSheet } from 'react-native';

/**
 * Android flattens a view that draws nothing, unless `collapsable` is false. If the view later gets
 * a background, it is created from only the props that changed, so it has no radius.
 */
function findFlattenedRoundedStyles() {
  return screen.container
    .queryAll(({ type, props }) => type === 'View' && props.collapsable !== false)
    .map(({ props }) => StyleSheet.flatten(props.style) ?? {})
    .filter(
      ({ borderRadius, backgroundColor, borderWidth, overflow }) =>
        borderRadius && !backgroundColor && !borderWidth && overflow !== 'hidden',
    );
}

test('the tab bar and the view toggle have no rounded view that Android flattens', async () => {
  await launchSignedIn();
  await screen.findByText('Margaret Alvarez');

  expect(findFlattenedRoundedStyles()).toEqual([]);
});

test('an account and its calendar have no rounded view that Android flattens', async () => {
  await launchAccount({}, '?tab=activity');
  await pressControl('button', /^Date range:/);
  await pressControl('radio', 'Custom range…');
  await screen.findByText('Tap a day');

  expect(findFlattenedRoundedStyles()).toEqual([]);
});
