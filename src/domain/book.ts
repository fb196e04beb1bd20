import type { Schemas } from '@/api/types';

import { isRestricted } from './accounts';
import { indexAccounts, indexClients, tokenizeText, type ClientEntry } from './client-search';
import type { Cents } from './money';
import { computeValuation } from './valuation';

export type BookView = 'clients' | 'accounts';
export type SortOrder = 'lastName' | 'firstName' | 'largestValue' | 'largestGain' | 'largestLoss';

/** One row of the advisor's book: a client, or one account of a client. */
export interface BookEntry extends ClientEntry {
  account: Schemas['Account'] | null;
  totalValue: Cents;
  /** Null unless it covers the whole of `totalValue`. */
  dayChangePercent: number | null;
  isRestricted: boolean;
}

const ENTITY_PATTERN =
  /\b(trust|estate|foundation|fund|plan|family|partners|partnership|company|corp|corporation|inc|llc|llp|lp|ltd)\b/i;
const NAME_SUFFIX_PATTERN = /(,? (jr|sr|ii|iii|iv|md|phd|dds|esq|cpa)\.?)+$/i;

export function buildBookEntries(
  clients: readonly Schemas['Client'][],
  view: BookView,
): BookEntry[] {
  return view === 'clients'
    ? indexClients(clients).map((entry) => buildBookEntry(entry, null))
    : indexAccounts(clients).map((entry) => buildBookEntry(entry, entry.account));
}

function buildBookEntry(
  { client, searchKey }: ClientEntry,
  account: Schemas['Account'] | null,
): BookEntry {
  const accounts = account ? [account] : client.accounts;
  const { totalValue, dayChangePercent, unreportedAccountCount } = computeValuation(accounts);
  return {
    client,
    account,
    searchKey,
    totalValue,
    dayChangePercent: unreportedAccountCount === 0 ? dayChangePercent : null,
    isRestricted: accounts.some(isRestricted),
  };
}

/** Moves a person's last name to the front. An entity, or "Alvarez, Margaret", keeps its order. */
function getLastNameKey(fullName: string): string {
  const name = fullName.replace(NAME_SUFFIX_PATTERN, '').replace(/^the /i, '');
  const keepsOrder = ENTITY_PATTERN.test(name) || name.includes(',');
  return getNameKey(keepsOrder ? name : name.replace(/^(.+) (\S+)$/, '$2 $1'));
}

function getNameKey(name: string): string {
  return tokenizeText(name).join(' ');
}

/** Each order is ascending by its key, with unknown values last. */
const SORT_KEYS: Record<SortOrder, (entry: BookEntry) => string | number> = {
  lastName: (entry) => getLastNameKey(entry.client.fullName),
  firstName: (entry) => getNameKey(entry.client.fullName),
  largestValue: (entry) => -entry.totalValue,
  largestGain: (entry) => -(entry.dayChangePercent ?? -Infinity),
  largestLoss: (entry) => entry.dayChangePercent ?? Infinity,
};

/** Entries with equal keys keep their order. */
export function sortBookEntries(entries: readonly BookEntry[], order: SortOrder): BookEntry[] {
  return entries
    .map((entry) => ({ entry, key: SORT_KEYS[order](entry) }))
    .sort((left, right) => {
      if (left.key === right.key) return 0;
      return left.key < right.key ? -1 : 1;
    })
    .map(({ entry }) => entry);
}
