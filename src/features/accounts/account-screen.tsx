import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MaskAmountsButton } from '@/components/mask-amounts-button';
import { QueryContent } from '@/components/ui/query-content';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { TabbedList, type TabContent } from '@/components/ui/tabbed-list';
import { formatAccountName } from '@/domain/accounts';
import { useAccountDetails, type AccountDetails } from '@/queries/accounts';
import { spacing } from '@/theme/metrics';

import { AccountSkeleton } from './components/account-skeleton';
import { BalanceCard } from './components/balance-card';
import { Balances } from './components/balances';
import { buildPositionsContent } from './components/positions-content';
import { RestrictionBanner } from './components/restriction-banner';

const TABS = [
  { value: 'positions', label: 'Positions' },
  { value: 'balances', label: 'Balances' },
  { value: 'activity', label: 'Activity' },
] as const;

interface AccountTabsProps {
  /** The route's `tab` parameter. A valid one opens the screen scrolled to that tab. */
  requestedTab: string | undefined;
  activityContent: TabContent;
}

export function AccountScreen({
  accountId,
  ...tabsProps
}: AccountTabsProps & { accountId: string }): ReactElement {
  const query = useAccountDetails(accountId);
  return (
    <ScreenLayout
      title={query.data ? formatAccountName(query.data.account) : 'Account'}
      headerAccessory={<MaskAmountsButton />}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryContent query={query} skeleton={<AccountSkeleton />}>
        {(details) => <AccountList {...tabsProps} details={details} onRefresh={query.refetch} />}
      </QueryContent>
    </ScreenLayout>
  );
}

interface AccountListProps extends AccountTabsProps {
  details: AccountDetails;
  onRefresh: () => Promise<unknown>;
}

function AccountList({
  details: { client, account, snapshot },
  requestedTab,
  activityContent,
  onRefresh,
}: AccountListProps): ReactElement {
  const positionsContent = useMemo(() => buildPositionsContent(snapshot), [snapshot]);
  const initialTab = TABS.find(({ value }) => value === requestedTab)?.value;
  return (
    <TabbedList
      summary={
        <View style={styles.summary}>
          <RestrictionBanner {...account.restriction} />
          <BalanceCard clientName={client.fullName} snapshot={snapshot} />
        </View>
      }
      label="Account sections"
      tabs={TABS}
      contentByTab={{
        positions: positionsContent,
        balances: { rows: [], footer: <Balances account={account} balance={snapshot.balance} /> },
        activity: activityContent,
      }}
      initialTab={initialTab ?? 'positions'}
      isInitiallyPinned={initialTab !== undefined}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.sm },
});
