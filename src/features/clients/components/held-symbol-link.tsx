import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { formatHolderCount } from '@/domain/securities';

export function HeldSymbolLink({
  heldSymbol,
}: {
  heldSymbol: Schemas['HeldSymbol'];
}): ReactElement {
  const router = useRouter();
  const { symbol, description, clientCount } = heldSymbol;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="chart-line" tone="primary" />}
        title={`${symbol} · ${formatHolderCount(clientCount)}`}
        subtitle={description}
        hasChevron
        onPress={() => router.push({ pathname: '/holders/[symbol]', params: { symbol } })}
      />
    </ListGroup>
  );
}
