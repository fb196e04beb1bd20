import type { ReactElement } from 'react';

import { MaskAmountsButton } from '@/components/mask-amounts-button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { useClients } from '@/queries/clients';

import { BookList } from './components/book-list';
import { BookSkeleton } from './components/skeletons';

export function ClientsScreen(): ReactElement {
  const query = useClients();
  return (
    <ScreenLayout
      title="Clients"
      isTab
      headerAccessory={<MaskAmountsButton />}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryContent query={query} skeleton={<BookSkeleton />}>
        {(clients) =>
          clients.length > 0 ? (
            <BookList clients={clients} onRefresh={query.refetch} />
          ) : (
            <ScreenScrollView onRefresh={query.refetch}>
              <EmptyState
                icon="account-multiple-outline"
                title="No clients assigned to your rep code."
                message="They appear here once your branch administrator assigns them."
                action={{ label: 'Check again', onPress: () => void query.refetch() }}
              />
            </ScreenScrollView>
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}
