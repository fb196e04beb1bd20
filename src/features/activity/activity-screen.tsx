import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { AccountRecordScreen, RecordSummaryCard } from '@/components/account-record-screen';
import { MainAmountText } from '@/components/ui/amount-text';
import { ListGroup } from '@/components/ui/list-group';
import { DetailRow } from '@/components/ui/list-row';
import { StatusBadge } from '@/components/ui/status-badge';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/domain/dates';
import { UNKNOWN_VALUE } from '@/domain/numbers';
import { useLoadedOlderRow } from '@/queries/older-rows';

import { ActivityKindTile } from './components/activity-kind-tile';
import { useActivityFigures } from './hooks/use-activity-figures';

interface ActivityScreenProps {
  accountId: string;
  activityId: string;
}

export function ActivityScreen({ accountId, activityId }: ActivityScreenProps): ReactElement {
  const olderRow = useLoadedOlderRow('activity', accountId, activityId);
  return (
    <AccountRecordScreen
      accountId={accountId}
      title="Activity detail"
      findRecord={({ activity }) => activity.find(({ id }) => id === activityId) ?? olderRow}
      notFoundMessage="It may have settled or been corrected. Go back and look under History."
    >
      {(activity) => <ActivityDetails activity={activity} />}
    </AccountRecordScreen>
  );
}

function ActivityDetails({ activity }: { activity: Schemas['Activity'] }): ReactElement {
  const { kind, status, symbol, tradeDate, settleDate } = activity;
  const { description, amountProps } = useActivityFigures(activity);
  return (
    <>
      <RecordSummaryCard>
        <ActivityKindTile kind={kind} isLarge />
        <MainAmountText {...amountProps} />
        <Text variant="bodyLarge" align="center">
          {description || kind}
        </Text>
        <StatusBadge label={status} tone={status === 'Pending' ? 'warning' : 'success'} />
      </RecordSummaryCard>
      <ListGroup>
        <DetailRow label="Type" value={kind} />
        {symbol !== null && <DetailRow label="Symbol" value={symbol} />}
        <DetailRow label="Trade date" value={formatDate(tradeDate)} />
        <DetailRow
          label="Settlement date"
          value={settleDate === null ? UNKNOWN_VALUE : formatDate(settleDate)}
        />
      </ListGroup>
    </>
  );
}
