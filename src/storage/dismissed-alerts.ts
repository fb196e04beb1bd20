import type { KeyValueStore } from '@/device/key-value-store';

// An alert's id is opaque, so the ids need no encryption.
function getStorageKey(advisorId: string): string {
  return `dismissed-alerts.v1.${advisorId}`;
}

export async function readDismissedAlertIds(
  store: KeyValueStore,
  advisorId: string,
): Promise<string[]> {
  const storedJson = await store.getItem(getStorageKey(advisorId));
  return storedJson ? (JSON.parse(storedJson) as string[]) : [];
}

export function writeDismissedAlertIds(
  store: KeyValueStore,
  advisorId: string,
  alertIds: string[],
): Promise<void> {
  return store.setItem(getStorageKey(advisorId), JSON.stringify(alertIds));
}
