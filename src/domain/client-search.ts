import type { Schemas } from '@/api/types';

export interface ClientEntry {
  client: Schemas['Client'];
  /** The normalized words and digit strings that a query can match, each after a space. */
  searchKey: string;
}

interface AccountEntry extends ClientEntry {
  account: Schemas['Account'];
}

const APOSTROPHE_PATTERN = /['’‘ʼʻ`´]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/** Splits `text` into lowercase words without accents or apostrophes. */
export function tokenizeText(text: string): string[] {
  return text
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u00c0-\u017f]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .split(/[^\p{L}\p{M}\d]+/u)
    .filter(Boolean);
}

function buildContactKey({ fullName, phone }: Schemas['Client']): string {
  // "O'Brien" is indexed as both "obrien" and "o brien".
  const splitName = fullName.replace(APOSTROPHE_PATTERN, ' ');
  const words = tokenizeText(splitName === fullName ? fullName : `${fullName} ${splitName}`);
  // With the US country code, a number matches whether or not the query has it.
  const phoneDigits = (phone ?? '').replace(/\D/g, '').replace(/^\d{10}$/, '1$&');
  return ` ${words.join(' ')} ${phoneDigits}`;
}

/** Returns one entry per client. Build it once per client list, not once per keystroke. */
export function indexClients(clients: readonly Schemas['Client'][]): ClientEntry[] {
  return clients.map((client) => {
    const accountNumbers = client.accounts.map((account) => account.numberLast4);
    return { client, searchKey: `${buildContactKey(client)} ${accountNumbers.join(' ')}` };
  });
}

/** Returns one entry per account, which also matches its client's name and phone. */
export function indexAccounts(clients: readonly Schemas['Client'][]): AccountEntry[] {
  return clients.flatMap((client) => {
    const contactKey = buildContactKey(client);
    return client.accounts.map((account) => ({
      client,
      account,
      searchKey: `${contactKey} ${account.numberLast4}`,
    }));
  });
}

/**
 * Returns the entries that match every word of `query`, in their order. Letters match the start of
 * a word in the name; digits match any part of a phone or account number.
 */
export function searchEntries<Entry extends ClientEntry>(entries: Entry[], query: string): Entry[] {
  let matches = entries;
  for (const word of new Set(tokenizeText(query))) {
    const substring = /^\d+$/.test(word) ? word : ` ${word}`;
    matches = matches.filter((entry) => entry.searchKey.includes(substring));
  }
  return matches;
}
