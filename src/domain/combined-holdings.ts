import type { Schemas } from '@/api/types';

import { sumDecimals } from './decimals';
import { asCents, parseCents, parseOptionalCents, sumCents, type Cents } from './money';
import { computeUnrealizedGain, isShort, type UnrealizedGain } from './positions';
import { normalizeSymbol } from './securities';

const NAMED_SEGMENT_COUNT = 3;

type Position = Schemas['Position'];

/** A client's long, or short, positions in one symbol. A sum with an unknown part is null. */
export interface CombinedPosition {
  id: string;
  symbol: string;
  description: string;
  accountCount: number;
  quantity: string | null;
  marketValue: Cents | null;
  unrealizedGain: UnrealizedGain | null;
}

export interface CombinedHoldings {
  /** Largest market value first, and unknown values last. */
  positions: CombinedPosition[];
  /** Cash and money market. */
  cash: Cents;
  margin: Cents;
  totalValue: Cents;
  /** `totalValue` before short positions and debit balances: the base of every weight. */
  grossValue: Cents;
}

interface AllocationSegment {
  /** Null for the segment that holds everything else. */
  label: string | null;
  percent: number;
}

export function combineHoldings(
  snapshots: readonly Schemas['AccountSnapshot'][],
): CombinedHoldings {
  const positions = mergePositions(snapshots.flatMap((snapshot) => snapshot.positions));
  const balances = snapshots.map((snapshot) => snapshot.balance);
  const cash = sumKnownAmounts(balances.flatMap((balance) => [balance.cash, balance.moneyMarket]));
  const margin = sumKnownAmounts(balances.map((balance) => balance.margin));
  const totalValue = sumKnownAmounts(balances.map((balance) => balance.total));

  const amounts = [cash, margin, ...positions.flatMap((position) => position.marketValue ?? [])];
  const assets = sumCents(amounts.filter((amount) => amount > 0));
  const liabilities = sumCents(amounts.filter((amount) => amount < 0));
  // The total can include assets that no position lists, or lag behind the positions.
  const grossValue = asCents(Math.max(assets, totalValue - liabilities));
  return { positions, cash, margin, totalValue, grossValue };
}

/** Returns the largest assets, cash included, then one segment for the rest. */
export function computeAllocation(holdings: CombinedHoldings): AllocationSegment[] {
  const { positions, cash, grossValue } = holdings;
  const largestAssets = positions
    .map(({ symbol, marketValue }) => ({ label: symbol, value: marketValue ?? asCents(0) }))
    .concat({ label: 'Cash', value: cash })
    .filter(({ value }) => value > 0)
    .sort((left, right) => right.value - left.value)
    .slice(0, NAMED_SEGMENT_COUNT);
  const remainder = grossValue - sumCents(largestAssets.map(({ value }) => value));
  const segments =
    remainder > 0 ? [...largestAssets, { label: null, value: remainder }] : largestAssets;
  return segments.map(({ label, value }) => ({ label, percent: (value * 100) / grossValue }));
}

/** A short stays apart from a long in another account: netting them would hide both. */
function mergePositions(positions: readonly Position[]): CombinedPosition[] {
  const groups = new Map<string, [Position, ...Position[]]>();
  for (const position of positions) {
    const id = `${isShort(position) ? 'short' : 'long'}:${normalizeSymbol(position.symbol)}`;
    const group = groups.get(id);
    if (group) group.push(position);
    else groups.set(id, [position]);
  }
  const getSortValue = ({ marketValue }: CombinedPosition): number =>
    marketValue ?? Number.MIN_SAFE_INTEGER;
  return [...groups]
    .map(([id, group]) => mergeGroup(id, group))
    .sort((left, right) => getSortValue(right) - getSortValue(left));
}

function mergeGroup(id: string, group: [Position, ...Position[]]): CombinedPosition {
  const quantity = sumDecimals(group.map((position) => position.quantity));
  const marketValue = sumDecimals(group.map((position) => position.marketValue));
  const costBasis = sumDecimals(group.map(getCostBasis));
  return {
    id,
    symbol: normalizeSymbol(group[0].symbol),
    description: group.find((position) => position.description)?.description ?? '',
    accountCount: new Set(group.map((position) => position.accountId)).size,
    quantity,
    marketValue: parseOptionalCents(marketValue),
    unrealizedGain: computeUnrealizedGain({ ...group[0], quantity, marketValue, costBasis }),
  };
}

/** Custodians write a short's proceeds with either sign, and mixed signs would cancel out. */
function getCostBasis(position: Position): string | null {
  const { costBasis } = position;
  return costBasis !== null && isShort(position) ? costBasis.replace('-', '') : costBasis;
}

function sumKnownAmounts(amounts: (string | null)[]): Cents {
  return sumCents(amounts.filter((amount) => amount !== null).map(parseCents));
}
