import { screen, within } from '@testing-library/react-native';

import { readWatchlist, writeWatchlist } from '@/storage/watchlist';

import { device, launchSignedIn } from './application';

const ADVISOR_ID = '1';

export async function launchWithWatchlist(symbols, url = '/market') {
  await writeWatchlist(device.keyValueStore, ADVISOR_ID, symbols);
  await launchSignedIn(url);
}

export function readStoredSymbols() {
  return readWatchlist(device.keyValueStore, ADVISOR_ID);
}

export function findRow(title) {
  return screen.findByRole('button', { name: new RegExp(`^${title}`) });
}

export async function findTextInRow(title, text) {
  return within(await findRow(title)).findByText(text);
}
