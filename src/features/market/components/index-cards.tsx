import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { FigureText, PercentChangeText } from '@/components/ui/amount-text';
import { Card } from '@/components/ui/card';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { SecondaryText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatAsOf } from '@/domain/dates';
import { UNKNOWN_VALUE } from '@/domain/numbers';
import type { DataQuery } from '@/queries/data-query';
import { radii, sizes, spacing } from '@/theme/metrics';

import { useQuoteSummary } from '../hooks/use-quote-summary';
import { QuotesNotConfiguredNotice, SectionError } from './section-notice';

export function IndexCards({
  query,
}: {
  query: DataQuery<Schemas['MarketIndexList']>;
}): ReactElement {
  if (!query.data) {
    if (!query.error) return <IndexCardsSkeleton />;
    return <SectionError message="Couldn’t load the indices." onRetry={query.refetch} />;
  }
  if (!query.data.isConfigured) return <QuotesNotConfiguredNotice />;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.row, styles.scrollContent]}
    >
      {query.data.items.map(({ symbol, name }) => (
        <IndexCard key={symbol} symbol={symbol} name={name} />
      ))}
    </ScrollView>
  );
}

const IndexCard = memo(function IndexCard({ symbol, name }: { symbol: string; name: string }) {
  const router = useRouter();
  return (
    <Touchable
      onPress={() => router.push({ pathname: '/quotes/[symbol]', params: { symbol } })}
      style={styles.grow}
    >
      <Card style={[styles.card, styles.minimumWidth]}>
        <SecondaryText numberOfLines={1}>{name}</SecondaryText>
        <IndexFigures symbol={symbol} />
      </Card>
    </Touchable>
  );
});

function IndexFigures({ symbol }: { symbol: string }): ReactElement {
  const summary = useQuoteSummary(symbol);
  if (typeof summary !== 'object') {
    return (
      <>
        <FigureText color="onSurfaceVariant">{UNKNOWN_VALUE}</FigureText>
        <SecondaryText>Unavailable</SecondaryText>
      </>
    );
  }
  if (summary.staleTime !== null) {
    return (
      <>
        <FigureText color="onSurfaceVariant">{summary.priceText}</FigureText>
        <SecondaryText>As of {formatAsOf(summary.staleTime)}</SecondaryText>
      </>
    );
  }
  return (
    <>
      <FigureText>{summary.priceText}</FigureText>
      <PercentChangeText percent={summary.changePercent} />
    </>
  );
}

function IndexCardsSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.row}>
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock width={48} height={10} />
          <SkeletonBlock width={64} height={16} />
          <SkeletonBlock width={40} height={10} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -sizes.gutter },
  scrollContent: { flexGrow: 1, paddingHorizontal: sizes.gutter },
  row: { flexDirection: 'row', gap: spacing.sm },
  grow: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    minHeight: 82,
    padding: spacing.md,
    borderRadius: radii.list,
  },
  // Three cards fill a phone's width, and a fourth shows its edge.
  minimumWidth: { minWidth: 108 },
});
