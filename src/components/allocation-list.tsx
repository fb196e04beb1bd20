import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { formatAccountName } from '@/domain/accounts';
import type { DraftAllocation } from '@/domain/deposit-draft';
import { formatContribution } from '@/domain/deposits';
import { parseCents, type Cents } from '@/domain/money';
import { parseTypedAmount } from '@/domain/typed-amount';

import { RegistrationTile } from './registration-tile';
import { AmountText } from './ui/amount-text';
import { ListGroup } from './ui/list-group';
import { ListRow } from './ui/list-row';
import { SecondaryText } from './ui/text';

type Allocation = Schemas['DepositAllocation'] | DraftAllocation;

interface AllocationListProps {
  allocations: readonly Allocation[];
  /** Keeps the amounts visible while amounts are hidden; for the deposit being entered. */
  isAlwaysVisible?: boolean;
}

function parseAmount(allocation: Allocation): Cents | null {
  return 'amount' in allocation
    ? parseCents(allocation.amount)
    : parseTypedAmount(allocation.amountText);
}

export function AllocationList({
  allocations,
  isAlwaysVisible,
}: AllocationListProps): ReactElement {
  return (
    <ListGroup>
      {allocations.map((allocation) => (
        <ListRow
          key={allocation.accountId}
          leading={<RegistrationTile registration={allocation.registration} />}
          title={formatAccountName(allocation)}
          subtitle={allocation.clientName}
          values={<AmountText cents={parseAmount(allocation)} isAlwaysVisible={isAlwaysVisible} />}
        >
          {allocation.contributionType && (
            <SecondaryText>{formatContribution(allocation)}</SecondaryText>
          )}
        </ListRow>
      ))}
    </ListGroup>
  );
}
