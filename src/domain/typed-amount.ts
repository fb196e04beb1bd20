import { formatCents, parseCents, type Cents } from './money';

/** "1250.5", or "1250,5" from a keypad whose decimal key is a comma. */
const PLAIN_AMOUNT_PATTERN = /^(\d{0,12})(?:[.,](\d{0,2}))?$/;
/** "1,250.50". The point is required: "1,250" could be 1.25 with one digit too many. */
const GROUPED_AMOUNT_PATTERN = /^(\d{1,3}(?:,\d{3}){1,3})\.(\d{0,2})$/;

/** Parses an amount as the advisor types it. Returns null unless `text` has one exact reading. */
export function parseTypedAmount(text: string): Cents | null {
  const trimmedText = text.trim();
  const match = PLAIN_AMOUNT_PATTERN.exec(trimmedText) ?? GROUPED_AMOUNT_PATTERN.exec(trimmedText);
  const [, dollars = '', fraction = ''] = match ?? [];
  if (dollars === '' && fraction === '') return null;
  return parseCents(`${dollars.replaceAll(',', '') || '0'}.${fraction || '0'}`);
}

/** Formats an amount for an input: 125050 gives "1,250.50". */
export function formatTypedAmount(cents: Cents): string {
  return formatCents(cents, { currencySymbol: '' });
}
