import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { AmountText, FigureText } from '@/components/ui/amount-text';
import { ListRow } from '@/components/ui/list-row';
import { parseOptionalCents } from '@/domain/money';
import { formatAccountShare, hasPriceMultiplier, isShort } from '@/domain/positions';

import { usePositionFigures } from '../hooks/use-position-figures';

interface PositionRowProps {
  position: Schemas['Position'];
  balance: Schemas['Balance'];
}

export function PositionRow({ position, balance }: PositionRowProps): ReactElement {
  const router = useRouter();
  const { id: positionId, accountId, symbol } = position;
  const { quantity, price } = usePositionFigures(position);
  const isValueTheProduct =
    position.quantity !== null && position.price !== null && !hasPriceMultiplier(position);
  return (
    <ListRow
      title={symbol}
      subtitle={position.description}
      values={
        <>
          <AmountText cents={parseOptionalCents(position.marketValue)} />
          <AmountText variant="bodySmall" isChange cents={parseOptionalCents(position.dayChange)} />
          <FigureText variant="bodySmall" color="onSurfaceVariant">
            {`${formatAccountShare(position, balance)} of account`}
          </FigureText>
        </>
      }
      onPress={() =>
        router.push({
          pathname: '/accounts/[accountId]/positions/[symbol]',
          params: { accountId, positionId, symbol },
        })
      }
    >
      <FigureText variant="bodySmall" color="onSurfaceVariant">
        {isValueTheProduct ? `${quantity} × ${price}` : `Qty ${quantity} · Price ${price}`}
        {isShort(position) && ' · Short'}
      </FigureText>
    </ListRow>
  );
}
