import type { Schemas } from '@/api/types';

import type { Corners } from './check-detection/geometry';
import { formatClientNames } from './deposits';
import { asCents, sumCents, type Cents } from './money';
import { parseTypedAmount } from './typed-amount';

export const CHECK_SIDES = ['front', 'back'] as const;
export type CheckSide = (typeof CHECK_SIDES)[number];

export const CHECK_SIDE_LABELS: Record<CheckSide, string> = { front: 'Front', back: 'Back' };

/** One account's part of the check. It copies the account's details, for use offline. */
export interface DraftAllocation {
  accountId: string;
  clientId: string;
  clientName: string;
  registration: Schemas['Registration'];
  numberLast4: string;
  /** As typed, so possibly not a valid amount. */
  amountText: string;
  contributionType: Schemas['ContributionType'] | null;
  taxYear: number | null;
}

export interface DraftPhoto {
  imageId: string;
  width: number;
  height: number;
  corners: Corners;
  /** Null when the server has not analyzed the photo. */
  warnings: Schemas['ImageWarning'][] | null;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** Stored on the phone as JSON: a change to this shape needs a new storage format version. */
export interface DepositDraft {
  /** A UUID, and the deposit's idempotency key. */
  id: string;
  checkAmountText: string;
  allocations: DraftAllocation[];
  checkNumber: string | null;
  photos: Record<CheckSide, DraftPhoto | null>;
  coordinates: Coordinates | null;
  /** True from just before the draft is sent until the server refuses it. */
  isOutcomeUnknown: boolean;
  /** Milliseconds since the epoch. */
  updatedAt: number;
}

export function createDraft(id: string, fields: Partial<DepositDraft> = {}): DepositDraft {
  return {
    id,
    checkAmountText: '',
    allocations: [],
    checkNumber: null,
    photos: { front: null, back: null },
    coordinates: null,
    isOutcomeUnknown: false,
    updatedAt: 0,
    ...fields,
  };
}

export function getMissingSides(draft: Pick<DepositDraft, 'photos'>): CheckSide[] {
  return CHECK_SIDES.filter((side) => draft.photos[side] === null);
}

export function isDraftEmpty(draft: DepositDraft): boolean {
  const hasPhoto = CHECK_SIDES.some((side) => draft.photos[side] !== null);
  return draft.checkAmountText === '' && draft.allocations.length === 0 && !hasPhoto;
}

export type DraftAmounts = Pick<DepositDraft, 'checkAmountText' | 'allocations'>;

/** Returns the check amount less the valid allocations, or null without a valid check amount. */
export function computeUnallocatedAmount(amounts: DraftAmounts): Cents | null {
  const checkAmount = parseTypedAmount(amounts.checkAmountText);
  if (checkAmount === null) return null;
  const allocatedAmounts = amounts.allocations.flatMap(
    ({ amountText }) => parseTypedAmount(amountText) ?? [],
  );
  return asCents(checkAmount - sumCents(allocatedAmounts));
}

/** A draft's row in a list, in the advisor's words. */
interface DraftSummary {
  /** "Margaret Alvarez", "Margaret Alvarez + 1" or "New deposit". */
  title: string;
  /** What is left to do, such as "Back photo missing". */
  progress: string;
  checkAmount: Cents | null;
}

export function summarizeDraft(draft: DepositDraft): DraftSummary {
  return {
    title: formatClientNames(getClientNames(draft)) || 'New deposit',
    progress: describeProgress(draft),
    checkAmount: parseTypedAmount(draft.checkAmountText),
  };
}

/** Returns one name per client. Two clients can share a name. */
export function getClientNames({ allocations }: DraftAmounts): string[] {
  return [
    ...new Map(allocations.map(({ clientId, clientName }) => [clientId, clientName])).values(),
  ];
}

function describeProgress(draft: DepositDraft): string {
  if (draft.isOutcomeUnknown) return 'Sent, not confirmed';
  if (!parseTypedAmount(draft.checkAmountText)) return 'Check amount missing';
  if (draft.allocations.length === 0) return 'No account chosen';
  if (computeUnallocatedAmount(draft) !== 0) return 'Amounts don’t add up';
  const [missingSide, otherMissingSide] = getMissingSides(draft);
  if (otherMissingSide) return 'Photos missing';
  return missingSide ? `${CHECK_SIDE_LABELS[missingSide]} photo missing` : 'Ready to review';
}
