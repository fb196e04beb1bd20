import { formatSign, groupThousands, type SignOptions } from './numbers';

/** An integer number of cents. The brand keeps dollars and percentages from passing as one. */
export type Cents = number & { readonly unit: 'cents' };

const DECIMAL_AMOUNT_PATTERN = /^(-?\d+)(?:\.(\d{1,2}))?$/;

export function asCents(value: number): Cents {
  if (!Number.isSafeInteger(value)) throw new RangeError('value must be an integer of cents');
  return value as Cents;
}

/** Parses an amount from the API, such as "-1234.50", with no floating-point step. */
export function parseCents(decimal: string): Cents {
  const [, dollars, fraction = ''] = DECIMAL_AMOUNT_PATTERN.exec(decimal) ?? [];
  if (dollars === undefined) throw new RangeError('decimal must have at most 2 fraction digits');
  return asCents(Number(dollars + fraction.padEnd(2, '0')));
}

export function parseOptionalCents(decimal: string | null): Cents | null {
  return decimal === null ? null : parseCents(decimal);
}

export function sumCents(amounts: readonly Cents[]): Cents {
  return asCents(amounts.reduce((sum, amount) => sum + amount, 0));
}

function splitDigits(cents: Cents): [dollars: string, fraction: string] {
  const digits = String(Math.abs(asCents(cents))).padStart(3, '0');
  return [digits.slice(0, -2), digits.slice(-2)];
}

/** Formats an amount for the API: 123450 gives "1234.50". */
export function serializeCents(cents: Cents): string {
  return `${cents < 0 ? '-' : ''}${splitDigits(cents).join('.')}`;
}

/** Formats an amount for the advisor: -123450 gives "−$1,234.50". */
export function formatCents(
  cents: Cents,
  { currencySymbol = '$', ...signOptions }: SignOptions & { currencySymbol?: '$' | '' } = {},
): string {
  const [dollars, fraction] = splitDigits(cents);
  return `${formatSign(cents, signOptions)}${currencySymbol}${groupThousands(dollars)}.${fraction}`;
}
