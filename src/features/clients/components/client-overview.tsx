import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ListCell } from '@/components/ui/list-group';
import { ScreenList } from '@/components/ui/screen-scroll-view';
import { Text } from '@/components/ui/text';
import { useIsSingleColumn } from '@/components/ui/use-is-single-column';
import { combineHoldings } from '@/domain/combined-holdings';
import type { DataQuery } from '@/queries/data-query';
import { spacing } from '@/theme/metrics';

import { AllocationCard } from './allocation-card';
import { ClientAccounts } from './client-accounts';
import { ContactList } from './contact-list';
import { CashBalances, CombinedPositionRow, PositionsHeading } from './holding-rows';
import { ValuationSummary } from './valuation-summary';

/** The header can truncate a longer name, so the body repeats it in full. */
const MAX_HEADER_NAME_LENGTH = 44;
const MAX_LARGE_HEADER_NAME_LENGTH = 24;

interface ClientOverviewProps {
  client: Schemas['Client'];
  snapshotsQuery: DataQuery<Schemas['AccountSnapshot'][]>;
  onRefresh: () => Promise<unknown>;
}

/** One virtualized list, because a client can hold hundreds of positions. */
export function ClientOverview({
  client,
  snapshotsQuery,
  onRefresh,
}: ClientOverviewProps): ReactElement {
  const { data: snapshots, error, refetch } = snapshotsQuery;
  const holdings = useMemo(() => snapshots && combineHoldings(snapshots), [snapshots]);
  const maxNameLength = useIsSingleColumn() ? MAX_LARGE_HEADER_NAME_LENGTH : MAX_HEADER_NAME_LENGTH;
  const positions = holdings?.positions ?? [];

  const header = (
    <>
      <View style={styles.contact}>
        {client.fullName.length > maxNameLength && (
          <Text aria-hidden variant="titleMedium" align="center">
            {client.fullName}
          </Text>
        )}
        <ValuationSummary label="Total market value" accounts={client.accounts} align="center" />
        <ContactList client={client} />
      </View>
      <View style={styles.accounts}>
        <ClientAccounts client={client} />
        {client.accounts.length > 0 && (
          <AllocationCard holdings={holdings} error={error} onRetry={() => void refetch()} />
        )}
      </View>
      {positions.length > 0 && <PositionsHeading positionCount={positions.length} />}
    </>
  );

  return (
    <ScreenList
      data={positions}
      keyExtractor={(position) => position.id}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === positions.length - 1}>
          {holdings && <CombinedPositionRow position={item} grossValue={holdings.grossValue} />}
        </ListCell>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={holdings && <CashBalances holdings={holdings} />}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  contact: { gap: spacing.md },
  accounts: { gap: spacing.md, paddingTop: spacing.xs },
});
