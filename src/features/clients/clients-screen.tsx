import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { DepositCheckButton } from '@/components/deposit-check-button';
import { MaskAmountsButton } from '@/components/mask-amounts-button';
import { AmountText } from '@/components/ui/amount-text';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { ListCell } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { QueryContent } from '@/components/ui/query-content';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScreenList } from '@/components/ui/screen-scroll-view';
import { ListSkeleton } from '@/components/ui/skeleton';
import { StatusBadge } from '@/components/ui/status-badge';
import { isRestricted } from '@/domain/accounts';
import { parseCents, sumCents } from '@/domain/money';
import { formatCount } from '@/domain/numbers';
import { useClients } from '@/queries/clients';

export function ClientsScreen(): ReactElement {
  const router = useRouter();
  const query = useClients();
  return (
    <ScreenLayout
      title="Clients"
      isTab
      headerAccessory={<MaskAmountsButton />}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={8} />}>
        {(clients) => (
          <ScreenList
            data={clients}
            keyExtractor={(client) => client.id}
            onRefresh={query.refetch}
            hasFloatingButton
            renderItem={({ item: { id, fullName, accounts }, index }) => (
              <ListCell isFirst={index === 0} isLast={index === clients.length - 1}>
                <ListRow
                  leading={<InitialsAvatar name={fullName} />}
                  title={fullName}
                  subtitle={formatCount(accounts.length, 'account')}
                  badge={
                    accounts.some(isRestricted) && (
                      <StatusBadge icon="lock" label="Restricted" tone="warning" />
                    )
                  }
                  values={
                    <AmountText
                      cents={sumCents(accounts.map((account) => parseCents(account.totalValue)))}
                    />
                  }
                  onPress={() => router.push(`/clients/${id}`)}
                />
              </ListCell>
            )}
          />
        )}
      </QueryContent>
      <DepositCheckButton />
    </ScreenLayout>
  );
}
