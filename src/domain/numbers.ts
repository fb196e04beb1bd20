/** Shown in place of a value that is not known. */
export const UNKNOWN_VALUE = '—';

const MINUS_SIGN = '−';

export interface SignOptions {
  /** Prefixes a positive value with "+". A negative value always has its sign. */
  isSigned?: boolean;
}

export function formatSign(value: number, { isSigned = false }: SignOptions = {}): string {
  if (value < 0) return MINUS_SIGN;
  return isSigned && value > 0 ? '+' : '';
}

export function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a decimal string from the API at its full precision: "-1200.5" gives "−1,200.5". */
export function formatDecimal(decimal: string, minimumFractionDigits = 0): string {
  const [integerDigits = '0', fractionDigits = ''] = decimal.replace('-', '').split('.');
  const fraction = fractionDigits.replace(/0+$/, '').padEnd(minimumFractionDigits, '0');
  return `${formatSign(Number(decimal))}${groupThousands(integerDigits)}${fraction && `.${fraction}`}`;
}

/** Formats a unit price with at least two decimal places: "193.0999" gives "$193.0999". */
export function formatPrice(decimal: string): string {
  return formatDecimal(decimal, 2).replace(/\d/, (firstDigit) => `$${firstDigit}`);
}

/** Returns `part` as a percentage of `total`, or null when `total` is not positive. */
export function computePercent(part: number | null, total: number): number | null {
  return part === null || total <= 0 ? null : (part * 100) / total;
}

export function formatPercent(
  percent: number | null,
  { fractionDigits = 2, ...signOptions }: SignOptions & { fractionDigits?: number } = {},
): string {
  if (percent === null) return UNKNOWN_VALUE;
  const magnitude = Math.abs(percent).toFixed(fractionDigits);
  const sign = Number(magnitude) === 0 ? '' : formatSign(percent, signOptions);
  return `${sign}${formatDecimal(magnitude, fractionDigits)}%`;
}

/** Formats a count with its regular noun: "1 account", "1,200 accounts". */
export function formatCount(count: number, noun: string): string {
  return `${groupThousands(String(count))} ${noun}${count === 1 ? '' : 's'}`;
}

/** Passes every number in `text`, with its currency sign, through `mask`. */
export function maskFigures(text: string, mask: (figure: string) => string): string {
  return text.replace(/\$?\.?\d+(?:[.,]\d+)*/g, (figure) => mask(figure));
}
