import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureText } from '@/components/ui/amount-text';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { StatusBadge } from '@/components/ui/status-badge';
import { SecondaryText, Text } from '@/components/ui/text';
import { formatAsOf } from '@/domain/dates';
import { formatPercent } from '@/domain/numbers';
import type { QuoteSummary } from '@/domain/quotes';
import { spacing } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';

import { useQuoteSummary } from '../hooks/use-quote-summary';

const MISSING_QUOTE_LABELS = { unlisted: 'No quote', unavailable: 'Unavailable' };

function getChangeTone({ changePercent, staleTime }: QuoteSummary): Tone {
  if (staleTime !== null || !changePercent) return 'neutral';
  return changePercent > 0 ? 'success' : 'error';
}

/** A row's price and change. It subscribes to its own symbol, so other quotes do not render it. */
export function WatchlistQuote({ symbol }: { symbol: string }): ReactElement {
  const summary = useQuoteSummary(symbol);
  if (summary === undefined) return <SkeletonBlock width={64} height={14} />;
  if (typeof summary === 'string') {
    return <Text color="onSurfaceVariant">{MISSING_QUOTE_LABELS[summary]}</Text>;
  }

  const { priceText, changePercent, staleTime } = summary;
  return (
    <>
      <FigureText color={staleTime ? 'onSurfaceVariant' : 'onSurface'}>{priceText}</FigureText>
      <View style={styles.changeLine}>
        {staleTime !== null && <SecondaryText>As of {formatAsOf(staleTime)}</SecondaryText>}
        {changePercent !== null && (
          <StatusBadge
            label={formatPercent(changePercent, { isSigned: true })}
            tone={getChangeTone(summary)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  changeLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
