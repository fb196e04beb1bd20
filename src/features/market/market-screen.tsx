import { useState, type ReactElement } from 'react';

import { HeaderButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/empty-state';
import { RefreshErrorBanner } from '@/components/ui/query-content';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { ListSkeleton } from '@/components/ui/skeleton';
import { combineDataQueries } from '@/queries/data-query';
import { useNews } from '@/queries/news';
import { useMarketIndices, useQuotePolling } from '@/queries/quotes';
import { useWatchlist } from '@/queries/watchlist';

import { AddSymbolSheet } from './components/add-symbol-sheet';
import { EmptyWatchlist } from './components/empty-watchlist';
import { IndexCards } from './components/index-cards';
import { NewsSection } from './components/news-section';
import { SectionError } from './components/section-notice';
import { Watchlist } from './components/watchlist';
import { WatchlistHeading } from './components/watchlist-heading';
import { useIsScreenVisible } from './hooks/use-is-screen-visible';
import { useWatchlistEditor } from './hooks/use-watchlist-editor';

export function MarketScreen(): ReactElement {
  const [mode, setMode] = useState<'viewing' | 'editing' | 'adding'>('viewing');
  const { editor, toast } = useWatchlistEditor();
  const watchlist = useWatchlist();
  const symbols = watchlist.data ?? [];
  const hasSymbols = symbols.length > 0;
  const isEditing = mode === 'editing';
  if (isEditing && !hasSymbols) setMode('viewing');

  const isPolling = useIsScreenVisible();
  const indices = useMarketIndices({ isPolling });
  const quotes = useQuotePolling(symbols, { isPolling });
  const news = useNews(null, { isPolling });
  const prices = combineDataQueries<unknown>(hasSymbols ? [indices, quotes] : [indices]);
  const refreshAll = (): Promise<unknown> => Promise.all([prices.refetch(), news.refetch()]);
  const hasNoFeed = indices.data?.isConfigured === false && news.data?.isConfigured === false;

  function renderPlaceholder(): ReactElement {
    if (watchlist.data) {
      return <EmptyWatchlist editor={editor} onOpenSheet={() => setMode('adding')} />;
    }
    if (!watchlist.error) return <ListSkeleton rowCount={4} hasIcons={false} />;
    return <SectionError message="Couldn’t open your watchlist." onRetry={watchlist.refetch} />;
  }

  if (hasNoFeed && !hasSymbols) {
    return (
      <ScreenLayout title="Market" isTab>
        <ScreenScrollView onRefresh={refreshAll}>
          <EmptyState
            icon="chart-line"
            tone="neutral"
            title="Your firm hasn’t set up market data"
            message="Quotes and news appear here once it does. Your branch administrator can tell you more."
          />
        </ScreenScrollView>
        {toast}
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title="Market"
      isTab
      headerAccessory={
        <HeaderButton icon="plus" label="Add symbol" onPress={() => setMode('adding')} />
      }
      dataUpdatedAt={indices.dataUpdatedAt}
    >
      {indices.data && <RefreshErrorBanner query={prices} message="Couldn’t refresh quotes." />}
      <Watchlist
        symbols={symbols}
        isEditing={isEditing}
        editor={editor}
        header={
          <>
            <IndexCards query={indices} />
            <WatchlistHeading
              symbols={symbols}
              sourceLabel={indices.data?.sourceLabel}
              isEditing={isEditing}
              onToggleEditing={() => setMode(isEditing ? 'viewing' : 'editing')}
            />
          </>
        }
        placeholder={renderPlaceholder()}
        footer={<NewsSection title="News" query={news} />}
        onRefresh={refreshAll}
      />
      {mode === 'adding' ? (
        <AddSymbolSheet watchlist={symbols} editor={editor} onDismiss={() => setMode('viewing')} />
      ) : (
        toast
      )}
    </ScreenLayout>
  );
}
