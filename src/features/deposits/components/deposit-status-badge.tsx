import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { StatusBadge } from '@/components/ui/status-badge';
import { DEPOSIT_STATUS_LABELS } from '@/domain/deposits';

import { STATUS_STYLES } from '../status-styles';

export function DepositStatusBadge({ status }: Pick<Schemas['Deposit'], 'status'>): ReactElement {
  return <StatusBadge label={DEPOSIT_STATUS_LABELS[status]} tone={STATUS_STYLES[status].tone} />;
}
