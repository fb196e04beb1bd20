import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SecondaryText } from '@/components/ui/text';
import { formatAsOf } from '@/domain/dates';
import { formatCount } from '@/domain/numbers';
import { useSyncStatus, type SyncStatus } from '@/queries/sync-status';

function describeSyncStatus({ progress, lastCompletedAt, isMemoryOnly }: SyncStatus): string {
  if (progress) {
    const total = formatCount(progress.totalAccountCount, 'account');
    return `Saving ${progress.syncedAccountCount.toLocaleString('en-US')} of ${total}`;
  }
  if (isMemoryOnly) return 'This build can’t encrypt it, so it’s kept only until Repbook locks';
  if (lastCompletedAt === null) return 'Saves when you’re connected';
  return `All accounts saved at ${formatAsOf(lastCompletedAt)}`;
}

export function OfflineDataRow(): ReactElement {
  return (
    <ListRow title="Offline data" leading={<IconTile icon="cloud-download-outline" />}>
      <SecondaryText>{describeSyncStatus(useSyncStatus())}</SecondaryText>
    </ListRow>
  );
}
