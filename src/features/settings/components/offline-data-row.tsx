import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SecondaryText } from '@/components/ui/text';
import { formatAsOf } from '@/domain/dates';
import { formatCount, groupThousands } from '@/domain/numbers';
import { useSyncStatus, type SyncStatus } from '@/queries/sync-status';
import { useIsOffline } from '@/store/connectivity';

function describeSyncStatus(status: SyncStatus, isOffline: boolean): string {
  const { progress, lastCompletedAt, hasFailed, isMemoryOnly } = status;
  if (progress) {
    const total = formatCount(progress.totalAccountCount, 'account');
    return `Saving ${groupThousands(String(progress.syncedAccountCount))} of ${total}`;
  }
  if (isMemoryOnly) return 'This build can’t encrypt it, so it’s kept only until Repbook locks';
  if (lastCompletedAt !== null) return `All accounts saved at ${formatAsOf(lastCompletedAt)}`;
  if (isOffline) return 'Saves when you’re connected';
  return hasFailed ? 'Couldn’t save your accounts. Trying again soon' : 'Saving your accounts';
}

export function OfflineDataRow(): ReactElement {
  return (
    <ListRow title="Offline data" leading={<IconTile icon="cloud-download-outline" />}>
      <SecondaryText>{describeSyncStatus(useSyncStatus(), useIsOffline())}</SecondaryText>
    </ListRow>
  );
}
