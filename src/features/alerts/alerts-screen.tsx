import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MaskAmountsButton } from '@/components/mask-amounts-button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { ListSkeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Toast } from '@/components/ui/toast';
import { formatCount } from '@/domain/numbers';
import { sizes } from '@/theme/metrics';

import { AlertList } from './components/alert-list';
import { useAlertDismissal } from './hooks/use-alert-dismissal';
import { useAlertFeed, type AlertFeed } from './hooks/use-alert-feed';

export function AlertsScreen(): ReactElement {
  const query = useAlertFeed();
  const { undoableItems, hasSaveFailed, dismissItems, restoreItems, clearUndo, clearFailure } =
    useAlertDismissal();

  function renderFeed({ activeItems, dismissedItems }: AlertFeed): ReactElement {
    const restoreAction =
      dismissedItems.length > 0
        ? {
            label: `Restore ${formatCount(dismissedItems.length, 'dismissed alert')}`,
            onPress: () => restoreItems(dismissedItems),
          }
        : undefined;
    if (activeItems.length === 0) {
      return (
        <ScreenScrollView onRefresh={query.refetch}>
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title="Nothing needs attention"
            message="Rejected checks and orders, new restrictions, large withdrawals, margin debits and high cash show up here."
            action={restoreAction}
          />
        </ScreenScrollView>
      );
    }
    return (
      <AlertList
        items={activeItems}
        restoreAction={restoreAction}
        onDismiss={dismissItems}
        onRefresh={query.refetch}
      />
    );
  }

  return (
    <ScreenLayout
      title="Alerts"
      isTab
      headerAccessory={<MaskAmountsButton />}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryContent query={query} skeleton={<AlertsSkeleton />}>
        {renderFeed}
      </QueryContent>
      {undoableItems[0] && (
        <Toast
          key={undoableItems[0].id}
          message={`${formatCount(undoableItems.length, 'alert')} dismissed`}
          action={{ label: 'Undo', onPress: () => restoreItems(undoableItems) }}
          onDismiss={clearUndo}
        />
      )}
      {hasSaveFailed && (
        <Toast message="Couldn’t save that on this phone. Try again." onDismiss={clearFailure} />
      )}
    </ScreenLayout>
  );
}

function AlertsSkeleton(): ReactElement {
  return (
    <View>
      <View style={styles.skeletonHeading}>
        <SkeletonBlock width={96} height={12} />
      </View>
      <ListSkeleton rowCount={6} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeletonHeading: { height: sizes.touchTarget, justifyContent: 'center' },
});
