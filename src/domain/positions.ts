import type { Schemas } from '@/api/types';

import { asCents, parseCents, parseOptionalCents, type Cents } from './money';
import { computePercent, formatPercent } from './numbers';
import { isTickerSymbol, normalizeSymbol } from './securities';

type Position = Schemas['Position'];
type PositionAmounts = Pick<Position, 'quantity' | 'marketValue' | 'costBasis'>;

/** An import renumbers positions, so `id` only tells apart two positions in the same `symbol`. */
export function findPosition(
  positions: readonly Position[],
  { id, symbol }: Pick<Position, 'id' | 'symbol'>,
): Position | undefined {
  const candidates = positions.filter((position) => position.symbol === symbol);
  return candidates.length === 1
    ? candidates[0]
    : candidates.find((position) => position.id === id);
}

/** "25.0%" */
export function formatAccountShare(position: Position, balance: Schemas['Balance']): string {
  const marketValue = parseOptionalCents(position.marketValue);
  return formatPercent(computePercent(marketValue, parseCents(balance.total)), {
    fractionDigits: 1,
  });
}

/** Returns null for a bond or an option, which have no quote. */
export function getQuoteSymbol(symbol: string): string | null {
  const quoteSymbol = normalizeSymbol(symbol);
  return isTickerSymbol(quoteSymbol) ? quoteSymbol : null;
}

/** Allows for custodians that round the price or the quantity in their files. */
const ROUNDING_TOLERANCE_RATIO = 0.001;

/**
 * Whether quantity × price differs from the market value, as it does for a bond (priced per 100)
 * and an option (priced per underlying share). False when any of the three is unknown.
 */
export function hasPriceMultiplier({ quantity, price, marketValue }: Position): boolean {
  if (quantity === null || price === null || marketValue === null) return false;
  const difference = Math.abs(Number(quantity) * Number(price) - Number(marketValue));
  return difference > 0.01 + Math.abs(Number(marketValue)) * ROUNDING_TOLERANCE_RATIO;
}

export function isShort({ quantity, marketValue }: PositionAmounts): boolean {
  return Number(quantity ?? marketValue) < 0;
}

export interface UnrealizedGain {
  cents: Cents;
  percent: number | null;
}

export function computeUnrealizedGain(position: PositionAmounts): UnrealizedGain | null {
  if (position.marketValue === null || position.costBasis === null) return null;
  const costBasis = parseCents(position.costBasis);
  // A short's cost basis is the proceeds of the sale, which custodians write with either sign.
  const signedCostBasis = isShort(position) ? -Math.abs(costBasis) : costBasis;
  const cents = asCents(parseCents(position.marketValue) - signedCostBasis);
  return { cents, percent: computePercent(cents, Math.abs(costBasis)) };
}
