import { buildAccountSnapshot } from '@dev/fake-api/responses/accounts';
import { fireEvent, screen } from '@testing-library/react-native';

import { api, launchSignedIn } from './application';

/** Shows Margaret Alvarez's Individual account, with `snapshotFields` in its snapshot. */
export async function launchAccount(snapshotFields = {}, queryString = '') {
  api.respond('GET /accounts/{account_id}/snapshot', buildAccountSnapshot(snapshotFields));
  await launchSignedIn(`/accounts/11${queryString}`);
  await screen.findByRole('tab', { name: 'Positions' });
}

export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

/** The row of a `DetailRow`, whose text is its label followed by its value. */
export function getDetailRow(label) {
  return screen.getByText(label).parent;
}
