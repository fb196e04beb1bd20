import { formatCount, formatDecimal } from './numbers';

/** Writes a share class as quotes do: a custodian's "BRK/B" or "BRK-B" becomes "BRK.B". */
export function normalizeSymbol(symbol: string): string {
  return symbol.replace(/[/-](?=.$)/, '.');
}

/** False for a bond's CUSIP or an option's symbol, which have no quote. */
export function isTickerSymbol(symbol: string): boolean {
  return /^[A-Z.]{1,10}$/.test(symbol);
}

/** "1,300 shares", "100 shares short" or, for a bond or an option, "25,000 units". */
export function formatHeldQuantity(quantity: string, symbol: string): string {
  const magnitude = formatDecimal(quantity.replace('-', ''));
  const noun = `${isTickerSymbol(symbol) ? 'share' : 'unit'}${magnitude === '1' ? '' : 's'}`;
  return `${magnitude} ${noun}${Number(quantity) < 0 ? ' short' : ''}`;
}

/** "Held by 41 clients" */
export function formatHolderCount(clientCount: number): string {
  return `Held by ${formatCount(clientCount, 'client')}`;
}
