import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, type Action } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { formatDate } from '@/domain/dates';
import type { Pagination } from '@/queries/older-rows';
import { useIsOffline } from '@/store/connectivity';
import { spacing } from '@/theme/metrics';

import type { ActivityFilters } from '../hooks/use-activity-filters';

interface NextPageStatusProps {
  pagination: Pagination;
  /** The first date whose rows are all in the account's snapshot. */
  cachedFrom: string;
}

interface ActivityFooterProps extends NextPageStatusProps {
  filters: ActivityFilters;
  hasRows: boolean;
}

export function ActivityFooter({
  filters,
  hasRows,
  pagination,
  cachedFrom,
}: ActivityFooterProps): ReactElement | null {
  if (pagination.status !== 'complete') {
    return (
      <View style={styles.nextPage}>
        <NextPageStatus pagination={pagination} cachedFrom={cachedFrom} />
      </View>
    );
  }
  if (hasRows) return null;
  return (
    <EmptyState
      icon="calendar-search"
      title="No activity in this range."
      action={getEmptyStateAction(filters)}
    />
  );
}

function getEmptyStateAction(filters: ActivityFilters): Action | undefined {
  if (filters.isFiltered) return { label: 'Clear filters', onPress: filters.clearFilters };
  if (filters.dateFilter === 'all') return undefined;
  return { label: 'Show all dates', onPress: () => filters.updateFilters({ dateFilter: 'all' }) };
}

function NextPageStatus({ pagination, cachedFrom }: NextPageStatusProps): ReactElement {
  const isOffline = useIsOffline();
  const retryAction = { label: 'Try again', onPress: pagination.retry };
  if (isOffline) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        message={`Activity before ${formatDate(cachedFrom)} isn’t available offline.`}
        action={retryAction}
      />
    );
  }
  if (pagination.status === 'failed') {
    return <Banner tone="error" message="Couldn’t load earlier activity." action={retryAction} />;
  }
  return <ListSkeleton rowCount={3} />;
}

const styles = StyleSheet.create({
  nextPage: { paddingTop: spacing.lg },
});
