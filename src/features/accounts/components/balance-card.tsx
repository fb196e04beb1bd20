import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { MainAmountText } from '@/components/ui/amount-text';
import { Card } from '@/components/ui/card';
import { Overline } from '@/components/ui/headings';
import { formatAsOf } from '@/domain/dates';
import { parseCents } from '@/domain/money';

interface BalanceCardProps {
  clientName: string;
  snapshot: Schemas['AccountSnapshot'];
}

export function BalanceCard({ clientName, snapshot }: BalanceCardProps): ReactElement {
  return (
    <Card>
      <Overline>{`${clientName} · As of ${formatAsOf(snapshot.balance.asOf)}`}</Overline>
      <MainAmountText cents={parseCents(snapshot.balance.total)} />
    </Card>
  );
}
