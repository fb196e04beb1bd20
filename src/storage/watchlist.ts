import type { KeyValueStore } from '@/device/key-value-store';

/** Items are stored in ascending `sortOrder`. They hold no client data, so they are unencrypted. */
interface WatchItem {
  id: string;
  advisorId: string;
  symbol: string;
  sortOrder: number;
}

function getStorageKey(advisorId: string): string {
  return `watchlist.v1.${advisorId}`;
}

export async function readWatchlist(store: KeyValueStore, advisorId: string): Promise<string[]> {
  const storedJson = await store.getItem(getStorageKey(advisorId));
  return (JSON.parse(storedJson ?? '[]') as WatchItem[]).map((item) => item.symbol);
}

export function writeWatchlist(
  store: KeyValueStore,
  advisorId: string,
  symbols: readonly string[],
): Promise<void> {
  const items: WatchItem[] = symbols.map((symbol, sortOrder) => ({
    id: `${advisorId}:${symbol}`,
    advisorId,
    symbol,
    sortOrder,
  }));
  return store.setItem(getStorageKey(advisorId), JSON.stringify(items));
}
