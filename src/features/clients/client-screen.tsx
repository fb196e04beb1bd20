import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { MaskAmountsButton } from '@/components/mask-amounts-button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { useAccountSnapshots } from '@/queries/account-snapshots';
import { useClients } from '@/queries/clients';

import { ClientOverview } from './components/client-overview';
import { ClientSkeleton } from './components/skeletons';

export function ClientScreen({ clientId }: { clientId: string }): ReactElement {
  const router = useRouter();
  const clientsQuery = useClients();
  const client = clientsQuery.data?.find(({ id }) => id === clientId);
  const snapshotsQuery = useAccountSnapshots(client?.accountIds ?? []);
  const oldestUpdatedAt = Math.min(
    clientsQuery.dataUpdatedAt,
    snapshotsQuery.dataUpdatedAt || Infinity,
  );

  return (
    <ScreenLayout
      title={client?.fullName ?? 'Client'}
      headerAccessory={<MaskAmountsButton />}
      dataUpdatedAt={oldestUpdatedAt}
    >
      <QueryContent query={clientsQuery} skeleton={<ClientSkeleton />}>
        {() =>
          client ? (
            <ClientOverview
              client={client}
              snapshotsQuery={snapshotsQuery}
              onRefresh={() => Promise.all([clientsQuery.refetch(), snapshotsQuery.refetch()])}
            />
          ) : (
            <EmptyState
              icon="account-off-outline"
              tone="neutral"
              title="Client not available"
              message="This client isn’t assigned to your rep code."
              action={{ label: 'Go to Clients', onPress: () => router.dismissTo('/') }}
            />
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}
