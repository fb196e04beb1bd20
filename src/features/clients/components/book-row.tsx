import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { AmountText, PercentChangeText } from '@/components/ui/amount-text';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { ListRow } from '@/components/ui/list-row';
import { StatusBadge } from '@/components/ui/status-badge';
import { useIsNarrowWindow } from '@/components/ui/use-is-narrow-window';
import { formatAccountName } from '@/domain/accounts';
import type { BookEntry } from '@/domain/book';
import { formatCount } from '@/domain/numbers';

import { AccountRow } from './account-row';

/** Memoized, so that a keystroke renders only the rows that it changes. */
export const BookRow = memo(function BookRow({ entry }: { entry: BookEntry }): ReactElement {
  const router = useRouter();
  const isNarrow = useIsNarrowWindow();
  const { client, account } = entry;
  if (account) {
    return (
      <AccountRow account={account} title={client.fullName} subtitle={formatAccountName(account)} />
    );
  }
  const accountCount = client.accounts.length;
  return (
    <ListRow
      leading={!isNarrow && <InitialsAvatar name={client.fullName} />}
      title={client.fullName}
      subtitle={accountCount > 0 ? formatCount(accountCount, 'account') : 'No open accounts'}
      badge={entry.isRestricted && <StatusBadge icon="lock" label="Restricted" tone="warning" />}
      values={
        <>
          <AmountText cents={entry.totalValue} />
          <PercentChangeText percent={entry.dayChangePercent} />
        </>
      }
      onPress={() =>
        router.push({ pathname: '/clients/[clientId]', params: { clientId: client.id } })
      }
    />
  );
});
