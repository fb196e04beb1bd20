import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RefreshErrorBanner } from '@/components/ui/query-content';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { Text } from '@/components/ui/text';
import { normalizeSymbolInput } from '@/domain/watchlist';
import { useHeldSymbols, useHolders } from '@/queries/holdings';
import { useNews } from '@/queries/news';
import { useLatestQuotes, useMarketIndices, useQuotePolling } from '@/queries/quotes';
import { spacing } from '@/theme/metrics';

import { NewsSection } from './components/news-section';
import { QuoteCard, QuoteCardSkeleton } from './components/quote-card';
import {
  QuotesNotConfiguredNotice,
  SectionError,
  SectionNotice,
} from './components/section-notice';
import { TopHolders } from './components/top-holders';
import { WatchButton } from './components/watch-button';
import { useIsScreenVisible } from './hooks/use-is-screen-visible';
import { useWatchlistEditor } from './hooks/use-watchlist-editor';

export function QuoteScreen({ symbol }: { symbol: string }): ReactElement {
  const { editor, toast } = useWatchlistEditor();
  const isPolling = useIsScreenVisible();
  const quoteQuery = useQuotePolling([symbol], { isPolling });
  const quote = useLatestQuotes((quotes) => quotes[symbol]);
  const hasQuote = typeof quote === 'object';
  const news = useNews(symbol, { isPolling });
  const holders = useHolders(symbol);
  const description = useHeldSymbols().data?.get(symbol)?.description;
  // An index opens from its card on Market, which has already loaded the list.
  const indices = useMarketIndices({ isPolling: false }).data;
  const marketIndex = indices?.items.find((item) => normalizeSymbolInput(item.symbol) === symbol);
  const shouldShowHolders = !marketIndex || Boolean(holders.data?.length);

  function renderQuote(): ReactElement {
    if (hasQuote) {
      const { sourceLabel } = quoteQuery.data ?? indices ?? {};
      return <QuoteCard quote={quote} isIndex={Boolean(marketIndex)} sourceLabel={sourceLabel} />;
    }
    if (quote === undefined) return <QuoteCardSkeleton />;
    if (quote === 'unavailable') {
      return <SectionError message="Couldn’t load the quote." onRetry={quoteQuery.refetch} />;
    }
    if (quoteQuery.data?.isConfigured === false) return <QuotesNotConfiguredNotice />;
    return <SectionNotice icon="chart-line" message="There’s no quote for this symbol." />;
  }

  return (
    <ScreenLayout
      title={marketIndex?.name ?? symbol}
      headerAccessory={<WatchButton symbol={symbol} editor={editor} />}
      dataUpdatedAt={holders.dataUpdatedAt || quoteQuery.dataUpdatedAt}
    >
      {hasQuote && <RefreshErrorBanner query={quoteQuery} message="Couldn’t refresh the quote." />}
      <ScreenScrollView
        onRefresh={() => Promise.all([quoteQuery.refetch(), holders.refetch(), news.refetch()])}
        contentContainerStyle={styles.content}
      >
        {description ? <Text variant="titleLarge">{description}</Text> : null}
        {renderQuote()}
        {shouldShowHolders && <TopHolders symbol={symbol} query={holders} />}
        <NewsSection title={marketIndex ? 'News' : 'Company news'} query={news} />
      </ScreenScrollView>
      {toast}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
