import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useFreeTextMask } from '@/components/ui/amount-mask';
import { AmountText } from '@/components/ui/amount-text';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { formatClientNames } from '@/domain/deposits';
import { parseCents } from '@/domain/money';

import { STATUS_STYLES } from '../status-styles';
import { DepositStatusBadge } from './deposit-status-badge';

export function DepositRow({ deposit }: { deposit: Schemas['Deposit'] }): ReactElement {
  const router = useRouter();
  const maskFreeText = useFreeTextMask();
  const clientNames = new Set(deposit.allocations.map((allocation) => allocation.clientName));
  return (
    <ListRow
      leading={<IconTile {...STATUS_STYLES[deposit.status]} />}
      title={formatClientNames([...clientNames])}
      subtitle={deposit.rejectReason ? maskFreeText(deposit.rejectReason) : deposit.reference}
      values={
        <>
          <AmountText cents={parseCents(deposit.checkAmount)} />
          <DepositStatusBadge status={deposit.status} />
        </>
      }
      onPress={() =>
        router.push({ pathname: '/deposits/[depositId]', params: { depositId: deposit.id } })
      }
    />
  );
}
