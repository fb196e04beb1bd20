import type { Schemas } from '@/api/types';

import type { DepositDraft } from './deposit-draft';
import { serializeCents } from './money';
import { parseTypedAmount } from './typed-amount';

function serializeTypedAmount(text: string): string {
  const cents = parseTypedAmount(text);
  if (cents === null) throw new RangeError('text must be a valid amount');
  return serializeCents(cents);
}

/** Throws unless every amount in `draft` is valid. */
export function buildDepositMetadata(draft: DepositDraft): Schemas['DepositMetadata'] {
  return {
    checkAmount: serializeTypedAmount(draft.checkAmountText),
    allocations: draft.allocations.map(({ accountId, amountText, contributionType, taxYear }) => ({
      accountId,
      amount: serializeTypedAmount(amountText),
      contributionType,
      taxYear,
    })),
    checkNumber: draft.checkNumber,
    frontCorners: draft.photos.front?.corners,
    backCorners: draft.photos.back?.corners,
    capturedLat: draft.coordinates?.latitude ?? null,
    capturedLon: draft.coordinates?.longitude ?? null,
  };
}
