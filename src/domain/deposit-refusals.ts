import type { Schemas } from '@/api/types';

import type { CheckSide } from './deposit-draft';

/** Why no deposit was made, in the advisor's words, and the step on which to fix it. */
export interface Refusal {
  message: string;
  fixStep: 'amounts' | CheckSide | null;
}

/** The server words these refusals for the advisor, and names the account or limit. */
const ALLOCATION_ERROR_CODES = [
  'account_not_eligible',
  'account_restricted',
  'allocation_mismatch',
  'deposit_limit_exceeded',
  'duplicate_account',
  'invalid_contribution',
  'invalid_tax_year',
];

/** Returns null for an error that is not about the deposit, such as a rate limit. */
export function describeRefusal(error: Schemas['ErrorBody']): Refusal | null {
  const { code, message, reference, side } = error;
  if (ALLOCATION_ERROR_CODES.includes(code)) return { message, fixStep: 'amounts' };
  switch (code) {
    case 'image_rejected':
      return { message, fixStep: side ?? 'front' };
    case 'request_entity_too_large':
      return { message: 'The photos are too large to send. Retake them.', fixStep: 'front' };
    case 'not_found':
      return { message: 'One of these accounts is no longer in your book.', fixStep: 'amounts' };
    case 'invalid_request':
      return {
        message: 'Your firm couldn’t read this deposit. Check the amounts and accounts.',
        fixStep: 'amounts',
      };
    case 'duplicate_check':
      return {
        message: `This check has already been deposited${reference ? ` as ${reference}` : ''}.`,
        fixStep: 'front',
      };
    case 'idempotency_conflict':
      return {
        message: `This deposit was already submitted as ${reference}. Your later changes weren’t applied.`,
        fixStep: null,
      };
    default:
      return null;
  }
}
