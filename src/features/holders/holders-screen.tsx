import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { HolderRow } from '@/components/holder-row';
import { MaskAmountsButton } from '@/components/mask-amounts-button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListCell } from '@/components/ui/list-group';
import { QueryContent } from '@/components/ui/query-content';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScreenList, ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { ListSkeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { isTickerSymbol } from '@/domain/securities';
import { useHolders } from '@/queries/holdings';

import { HoldersSummary } from './components/holders-summary';

export function HoldersScreen({ symbol }: { symbol: string }): ReactElement {
  const router = useRouter();
  const query = useHolders(symbol);
  const openQuote = (): void => router.push({ pathname: '/quotes/[symbol]', params: { symbol } });
  const quoteAction = isTickerSymbol(symbol)
    ? { label: 'View quote', onPress: openQuote }
    : undefined;

  return (
    <ScreenLayout
      title={`${symbol} holders`}
      headerAccessory={<MaskAmountsButton />}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryContent query={query} skeleton={<HoldersSkeleton />}>
        {(holders) =>
          holders.length > 0 ? (
            <ScreenList
              data={holders}
              keyExtractor={(holder) => holder.clientId}
              renderItem={({ item, index }) => (
                <ListCell isFirst={index === 0} isLast={index === holders.length - 1}>
                  <HolderRow holder={item} symbol={symbol} />
                </ListCell>
              )}
              ListHeaderComponent={
                <HoldersSummary symbol={symbol} holders={holders} action={quoteAction} />
              }
              onRefresh={query.refetch}
            />
          ) : (
            <ScreenScrollView onRefresh={query.refetch}>
              <EmptyState
                icon="account-search-outline"
                title={`None of your clients holds ${symbol}.`}
                action={quoteAction}
              />
            </ScreenScrollView>
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}

function HoldersSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock width="100%" height={107} />
      <SkeletonBlock width={160} height={28} />
      <ListSkeleton rowCount={8} hasIcons={false} />
    </>
  );
}
