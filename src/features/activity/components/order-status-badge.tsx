import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { StatusBadge } from '@/components/ui/status-badge';
import type { Tone } from '@/theme/palettes';

const STATUS_BADGES: Record<Schemas['OrderStatus'], { label: string; tone: Tone }> = {
  Open: { label: 'Open', tone: 'primary' },
  PartiallyFilled: { label: 'Partially filled', tone: 'warning' },
  Filled: { label: 'Filled', tone: 'success' },
  Cancelled: { label: 'Cancelled', tone: 'neutral' },
  Rejected: { label: 'Rejected', tone: 'error' },
};

export function OrderStatusBadge({ status }: { status: Schemas['OrderStatus'] }): ReactElement {
  return <StatusBadge {...STATUS_BADGES[status]} />;
}
