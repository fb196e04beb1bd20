import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { AccountRecordScreen, RecordSummaryCard } from '@/components/account-record-screen';
import { AmountText, ChangeText, MainAmountText } from '@/components/ui/amount-text';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { DetailRow, ListRow } from '@/components/ui/list-row';
import { StatusBadge } from '@/components/ui/status-badge';
import { SecondaryText, Text } from '@/components/ui/text';
import { formatAsOf } from '@/domain/dates';
import { parseOptionalCents } from '@/domain/money';
import { UNKNOWN_VALUE } from '@/domain/numbers';
import {
  computeUnrealizedGain,
  findPosition,
  formatAccountShare,
  getQuoteSymbol,
  hasPriceMultiplier,
  isShort,
} from '@/domain/positions';

import { usePositionFigures } from './hooks/use-position-figures';

interface PositionScreenProps {
  accountId: string;
  positionId: string;
  symbol: string;
}

export function PositionScreen({
  accountId,
  positionId,
  symbol,
}: PositionScreenProps): ReactElement {
  return (
    <AccountRecordScreen
      accountId={accountId}
      title={symbol}
      findRecord={({ positions }) => findPosition(positions, { id: positionId, symbol })}
      notFoundMessage="This account no longer holds this position."
    >
      {(position, { balance }) => <PositionDetails position={position} balance={balance} />}
    </AccountRecordScreen>
  );
}

interface PositionDetailsProps {
  position: Schemas['Position'];
  balance: Schemas['Balance'];
}

function PositionDetails({ position, balance }: PositionDetailsProps): ReactElement {
  const router = useRouter();
  const { quantity, price } = usePositionFigures(position);
  const gain = computeUnrealizedGain(position);
  const quoteSymbol = getQuoteSymbol(position.symbol);
  return (
    <>
      <RecordSummaryCard>
        <Text variant="titleMedium" align="center">
          {position.description || position.symbol}
        </Text>
        <MainAmountText cents={parseOptionalCents(position.marketValue)} />
        <SecondaryText align="center">{`Market value as of ${formatAsOf(balance.asOf)}`}</SecondaryText>
        {isShort(position) && <StatusBadge label="Short" tone="neutral" />}
      </RecordSummaryCard>
      <ListGroup>
        <DetailRow label="Quantity" value={quantity} />
        <DetailRow label="Price" value={price} />
        <DetailRow
          label="Day change"
          value={<AmountText isChange cents={parseOptionalCents(position.dayChange)} />}
        />
        <DetailRow label="Percent of account" value={formatAccountShare(position, balance)} />
        <DetailRow
          label="Cost basis"
          value={<AmountText cents={parseOptionalCents(position.costBasis)} />}
        />
        <DetailRow
          label={gain && gain.cents < 0 ? 'Unrealized loss' : 'Unrealized gain'}
          value={gain ? <ChangeText variant="titleMedium" {...gain} /> : UNKNOWN_VALUE}
        />
      </ListGroup>
      {hasPriceMultiplier(position) && (
        <SecondaryText align="center">
          Market value is the custodian’s figure, not quantity × price. Bonds are priced per 100 of
          face value, and options per underlying share.
        </SecondaryText>
      )}
      {quoteSymbol !== null && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="chart-line" tone="primary" />}
            title={`${quoteSymbol} quote and news`}
            hasChevron
            onPress={() =>
              router.push({ pathname: '/quotes/[symbol]', params: { symbol: quoteSymbol } })
            }
          />
        </ListGroup>
      )}
    </>
  );
}
