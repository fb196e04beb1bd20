import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { DepositCheckButton } from '@/components/deposit-check-button';
import { MaskAmountsButton } from '@/components/mask-amounts-button';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupHeading } from '@/components/ui/headings';
import { ListCell } from '@/components/ui/list-group';
import { QueryErrorState, RefreshErrorBanner } from '@/components/ui/query-content';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScreenList } from '@/components/ui/screen-scroll-view';
import { ListSkeleton } from '@/components/ui/skeleton';
import { formatDayHeading } from '@/domain/dates';
import { useDepositDrafts } from '@/queries/deposit-drafts';
import { useDeposits, type DepositsQuery } from '@/queries/deposits';
import { spacing } from '@/theme/metrics';

import { DepositRow } from './components/deposit-row';
import { DraftList } from './components/draft-list';
import { UnreadableDraftBanner } from './components/unreadable-draft-banner';

function getDayHeading(deposit: Schemas['Deposit'] | undefined): string {
  return deposit ? formatDayHeading(deposit.createdAt) : '';
}

/** Drafts live on the phone, so they stay listed whatever state the server's list is in. */
export function DepositsScreen(): ReactElement {
  const query = useDeposits();
  const draftsQuery = useDepositDrafts();
  const deposits = query.data ?? [];
  const drafts = draftsQuery.data ?? [];

  return (
    <ScreenLayout
      title="Deposits"
      isTab
      headerAccessory={<MaskAmountsButton />}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      {query.data && <RefreshErrorBanner query={query} />}
      <RefreshErrorBanner query={draftsQuery} message="Couldn’t open your drafts." />
      <ScreenList
        data={deposits}
        keyExtractor={(deposit) => deposit.id}
        hasFloatingButton
        onRefresh={query.refetch}
        onEndReached={query.fetchOlderPage}
        ListHeaderComponent={
          <>
            <UnreadableDraftBanner />
            {drafts.length > 0 && <DraftList drafts={drafts} />}
          </>
        }
        ListEmptyComponent={<DepositsPlaceholder query={query} />}
        ListFooterComponent={query.hasOlderPage ? <OlderPageStatus query={query} /> : null}
        renderItem={({ item, index }) => {
          const heading = getDayHeading(item);
          const isFirst = heading !== getDayHeading(deposits[index - 1]);
          return (
            <View>
              {isFirst && <GroupHeading title={heading} />}
              <ListCell isFirst={isFirst} isLast={heading !== getDayHeading(deposits[index + 1])}>
                <DepositRow deposit={item} />
              </ListCell>
            </View>
          );
        }}
      />
      <DepositCheckButton />
    </ScreenLayout>
  );
}

function DepositsPlaceholder({ query }: { query: DepositsQuery }): ReactElement {
  if (!query.data && !query.error) {
    return (
      <View style={styles.status}>
        <ListSkeleton rowCount={5} />
      </View>
    );
  }
  return (
    <View style={styles.message}>
      {query.data ? (
        <EmptyState
          icon="checkbook"
          title="No deposits yet"
          message="Tap Deposit check to photograph a client’s check. You can follow it here."
        />
      ) : (
        <QueryErrorState query={query} />
      )}
    </View>
  );
}

function OlderPageStatus({ query }: { query: DepositsQuery }): ReactElement {
  const retryAction = { label: 'Try again', onPress: query.fetchOlderPage };
  return (
    <View style={styles.status}>
      {query.hasOlderPageFailed ? (
        <Banner tone="error" message="Couldn’t load earlier deposits." action={retryAction} />
      ) : (
        <ListSkeleton rowCount={2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: spacing.lg },
  message: { minHeight: 480 },
});
