import type { Schemas } from '@/api/types';

export const REGISTRATION_LABELS: Record<Schemas['Registration'], string> = {
  Individual: 'Individual',
  Joint: 'Joint',
  IRA: 'IRA',
  Roth: 'Roth IRA',
  Trust: 'Trust',
};

export const RESTRICTION_LABELS: Record<Exclude<Schemas['RestrictionType'], 'None'>, string> = {
  CloseOnly: 'Close only',
  NoDeposits: 'No deposits',
  Frozen: 'Frozen',
};

/** "•••• 4821", with a no-break space. */
export function formatMaskedNumber(numberLast4: string): string {
  return `••••\u00A0${numberLast4}`;
}

/** "Roth IRA •••• 4821" */
export function formatAccountName(
  account: Pick<Schemas['Account'], 'registration' | 'numberLast4'>,
): string {
  return `${REGISTRATION_LABELS[account.registration]} ${formatMaskedNumber(account.numberLast4)}`;
}

export function isRestricted(account: Schemas['Account']): boolean {
  return account.restriction.type !== 'None';
}
