import type { Schemas } from '@/api/types';
import { EmptyState } from '@/components/ui/empty-state';
import { ListCell } from '@/components/ui/list-group';
import type { TabContent } from '@/components/ui/tabbed-list';

import { PositionRow } from './position-row';

/** The Positions tab. The server sorts `positions` by market value, largest first. */
export function buildPositionsContent({
  positions,
  balance,
}: Schemas['AccountSnapshot']): TabContent {
  if (positions.length === 0) {
    return {
      rows: [],
      footer: (
        <EmptyState
          icon="briefcase-outline"
          title="No positions in this account."
          message="Any cash is under Balances."
        />
      ),
    };
  }
  return {
    rows: positions.map((position, index) => ({
      key: position.id,
      type: 'position',
      element: (
        <ListCell isFirst={index === 0} isLast={index === positions.length - 1}>
          <PositionRow position={position} balance={balance} />
        </ListCell>
      ),
    })),
  };
}
