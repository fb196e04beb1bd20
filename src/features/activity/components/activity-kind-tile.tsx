import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';

const KIND_ICONS: Record<Schemas['ActivityKind'], IconName> = {
  Trade: 'swap-horizontal',
  Deposit: 'arrow-down',
  Withdrawal: 'arrow-up',
  Dividend: 'cash-multiple',
  Interest: 'percent-outline',
  Fee: 'receipt-text-outline',
  Transfer: 'bank-outline',
  Other: 'dots-horizontal',
};

interface ActivityKindTileProps {
  kind: Schemas['ActivityKind'];
  isLarge?: boolean;
}

export function ActivityKindTile({ kind, isLarge }: ActivityKindTileProps): ReactElement {
  return <IconTile icon={KIND_ICONS[kind]} isLarge={isLarge} />;
}
