import type { ReactElement } from 'react';

import { RegistrationTile } from '@/components/registration-tile';
import { AmountText } from '@/components/ui/amount-text';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SecondaryText } from '@/components/ui/text';
import { formatAccountName } from '@/domain/accounts';
import type { DraftAllocation } from '@/domain/deposit-draft';
import { formatContribution } from '@/domain/deposits';
import type { Cents } from '@/domain/money';

type Allocation = Omit<DraftAllocation, 'amountText' | 'clientId'> & { cents: Cents | null };

export function AllocationList({ allocations }: { allocations: Allocation[] }): ReactElement {
  return (
    <ListGroup>
      {allocations.map((allocation) => (
        <ListRow
          key={allocation.accountId}
          leading={<RegistrationTile registration={allocation.registration} />}
          title={formatAccountName(allocation)}
          subtitle={allocation.clientName}
          values={<AmountText cents={allocation.cents} isAlwaysVisible />}
        >
          {allocation.contributionType && (
            <SecondaryText>{formatContribution(allocation)}</SecondaryText>
          )}
        </ListRow>
      ))}
    </ListGroup>
  );
}
