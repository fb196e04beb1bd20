/** Adds decimal strings exactly: "0.1" and "0.2" give "0.3". Any null makes the sum null. */
export function sumDecimals(decimals: readonly (string | null)[]): string | null {
  if (!decimals.every((decimal) => decimal !== null)) return null;
  const operands = decimals.map((decimal) => decimal.split('.'));
  const scale = Math.max(0, ...operands.map(([, fraction = '']) => fraction.length));
  const sum = operands.reduce(
    (subtotal, [integer, fraction = '']) =>
      subtotal + BigInt(integer + fraction.padEnd(scale, '0')),
    0n,
  );
  if (scale === 0) return String(sum);
  const digits = String(sum < 0n ? -sum : sum).padStart(scale + 1, '0');
  return `${sum < 0n ? '-' : ''}${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
}
