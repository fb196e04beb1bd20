import type { Schemas } from '@/api/types';

import { countDaysSince, formatAsOf } from './dates';
import { asCents, parseCents, type Cents } from './money';
import { computePercent } from './numbers';

/** The combined value of one or more accounts. */
interface Valuation {
  totalValue: Cents;
  /** The sum over the accounts that report a day change, or null when none does. */
  dayChange: Cents | null;
  /** `dayChange` as a percentage of those accounts' previous value. */
  dayChangePercent: number | null;
  /** The number of accounts that have a value but report no day change. */
  unreportedAccountCount: number;
}

export function computeValuation(accounts: readonly Schemas['Account'][]): Valuation {
  let totalValue = 0;
  let previousValue = 0;
  let dayChange: Cents | null = null;
  let unreportedAccountCount = 0;
  for (const account of accounts) {
    const accountValue = parseCents(account.totalValue);
    totalValue += accountValue;
    if (account.dayChange !== null) {
      const accountChange = parseCents(account.dayChange);
      dayChange = asCents((dayChange ?? 0) + accountChange);
      previousValue += accountValue - accountChange;
    } else if (accountValue !== 0) {
      unreportedAccountCount += 1;
    }
  }
  return {
    totalValue: asCents(totalValue),
    dayChange,
    dayChangePercent: computePercent(dayChange, previousValue),
    unreportedAccountCount,
  };
}

/** "As of 09:42", or the span when the accounts differ: "As of Jan 6 to 09:42 today". */
export function formatValuationTime(
  accounts: readonly Schemas['Account'][],
  now = Date.now(),
): string | null {
  // An empty account adds nothing to the total, so its time says nothing about it.
  const timestamps = accounts
    .filter((account) => Number(account.totalValue) !== 0)
    .map((account) => account.asOf);
  if (timestamps.length === 0) return null;
  // The API's timestamps are all in UTC, so they compare as strings.
  const oldest = timestamps.reduce((left, right) => (left < right ? left : right));
  const newest = timestamps.reduce((left, right) => (left > right ? left : right));
  const start = formatAsOf(oldest, now);
  const end = formatAsOf(newest, now);
  if (start === end) return `As of ${end}`;
  return `As of ${start} to ${end}${countDaysSince(newest, now) === 0 ? ' today' : ''}`;
}
