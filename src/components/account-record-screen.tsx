import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { formatAccountName } from '@/domain/accounts';
import { useAccountDetails } from '@/queries/accounts';
import { spacing } from '@/theme/metrics';

import { MaskAmountsButton } from './mask-amounts-button';
import { RegistrationTile } from './registration-tile';
import { RestrictionBadge } from './restriction-badge';
import { Card } from './ui/card';
import { EmptyState } from './ui/empty-state';
import { ListGroup } from './ui/list-group';
import { ListRow } from './ui/list-row';
import { QueryContent } from './ui/query-content';
import { ScreenLayout } from './ui/screen-layout';
import { ScreenScrollView } from './ui/screen-scroll-view';
import { ListSkeleton, SkeletonBlock } from './ui/skeleton';

type AccountSnapshot = Schemas['AccountSnapshot'];

interface AccountRecordScreenProps<AccountRecord> {
  accountId: string;
  title: string;
  findRecord: (snapshot: AccountSnapshot) => AccountRecord | undefined;
  /** Says why the record may be gone, when `findRecord` returns undefined. */
  notFoundMessage: string;
  children: (record: AccountRecord, snapshot: AccountSnapshot) => ReactNode;
}

/** The detail screen of a position, a transaction or an order, above the account it belongs to. */
export function AccountRecordScreen<AccountRecord>({
  accountId,
  title,
  findRecord,
  notFoundMessage,
  children,
}: AccountRecordScreenProps<AccountRecord>): ReactElement {
  const query = useAccountDetails(accountId);
  return (
    <ScreenLayout
      title={title}
      headerAccessory={<MaskAmountsButton />}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryContent query={query} skeleton={<RecordSkeleton />}>
        {({ client, account, snapshot }) => {
          const record = findRecord(snapshot);
          return (
            <ScreenScrollView onRefresh={query.refetch}>
              {record === undefined ? (
                <EmptyState
                  icon="file-search-outline"
                  tone="neutral"
                  title="No longer listed"
                  message={notFoundMessage}
                />
              ) : (
                <>
                  {children(record, snapshot)}
                  <ListGroup>
                    <ListRow
                      leading={<RegistrationTile registration={account.registration} />}
                      title={client.fullName}
                      subtitle={formatAccountName(account)}
                      badge={<RestrictionBadge type={account.restriction.type} />}
                    />
                  </ListGroup>
                </>
              )}
            </ScreenScrollView>
          );
        }}
      </QueryContent>
    </ScreenLayout>
  );
}

/** The centered card at the top of an `AccountRecordScreen`. */
export function RecordSummaryCard({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.summaryCard}>{children}</Card>;
}

function RecordSkeleton(): ReactElement {
  return (
    <>
      <RecordSummaryCard>
        <SkeletonBlock width="35%" height={16} />
        <SkeletonBlock width="65%" height={40} />
        <SkeletonBlock width="50%" height={20} />
      </RecordSummaryCard>
      <ListSkeleton rowCount={4} hasIcons={false} />
    </>
  );
}

const styles = StyleSheet.create({
  summaryCard: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
});
