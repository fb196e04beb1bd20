import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { RegistrationTile } from '@/components/registration-tile';
import { RestrictionBadge } from '@/components/restriction-badge';
import { AmountText, PercentChangeText } from '@/components/ui/amount-text';
import { ListRow } from '@/components/ui/list-row';
import { useIsNarrowWindow } from '@/components/ui/use-is-narrow-window';
import { computeValuation } from '@/domain/valuation';

interface AccountRowProps {
  account: Schemas['Account'];
  title: string;
  subtitle: string;
}

export function AccountRow({ account, title, subtitle }: AccountRowProps): ReactElement {
  const router = useRouter();
  const isNarrow = useIsNarrowWindow();
  const { totalValue, dayChangePercent } = computeValuation([account]);
  return (
    <ListRow
      leading={!isNarrow && <RegistrationTile registration={account.registration} />}
      title={title}
      subtitle={subtitle}
      badge={<RestrictionBadge type={account.restriction.type} />}
      values={
        <>
          <AmountText cents={totalValue} />
          <PercentChangeText percent={dayChangePercent} />
        </>
      }
      onPress={() =>
        router.push({ pathname: '/accounts/[accountId]', params: { accountId: account.id } })
      }
    />
  );
}
