import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { FigureText, getChangeColor } from '@/components/ui/amount-text';
import { Card } from '@/components/ui/card';
import { Overline } from '@/components/ui/headings';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { StatusBadge } from '@/components/ui/status-badge';
import { SecondaryText } from '@/components/ui/text';
import { formatPrice } from '@/domain/numbers';
import {
  computeRangeFraction,
  formatQuoteChange,
  formatQuotePrice,
  formatQuoteTime,
  type Quote,
} from '@/domain/quotes';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

const MARKER_SIZE = 12;

interface QuoteCardProps {
  quote: Quote;
  /** An index is quoted in points, not dollars. */
  isIndex: boolean;
  sourceLabel: string | null | undefined;
}

export function QuoteCard({ quote, isIndex, sourceLabel }: QuoteCardProps): ReactElement {
  const figureColor = quote.isStale ? 'onSurfaceVariant' : 'onSurface';
  const changeColor = getChangeColor(Number(quote.change ?? quote.changePct));

  function renderFigure(label: string, price: string | null): ReactElement {
    return (
      <View accessible style={styles.figure}>
        <SecondaryText>{label}</SecondaryText>
        <FigureText color={figureColor}>{formatQuotePrice(price)}</FigureText>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View accessible>
        <View style={styles.line}>
          <Overline>
            {isIndex ? 'Last' : 'Last price'} · {formatQuoteTime(quote.time)}
          </Overline>
          {quote.isStale && (
            <StatusBadge label="Not updating" tone="neutral" icon="clock-outline" />
          )}
        </View>
        <FigureText
          variant="displaySmall"
          color={figureColor}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {isIndex ? formatQuotePrice(quote.last) : formatPrice(quote.last)}
        </FigureText>
        <View style={styles.line}>
          <FigureText variant="labelLarge" color={quote.isStale ? figureColor : changeColor}>
            {formatQuoteChange(quote)}
          </FigureText>
          {sourceLabel ? <SecondaryText>{sourceLabel}</SecondaryText> : null}
        </View>
      </View>
      <DayRange quote={quote} />
      <Divider bold />
      <View style={styles.line}>
        {renderFigure('Open', quote.open)}
        {renderFigure('Previous close', quote.prevClose)}
      </View>
    </Card>
  );
}

function DayRange({ quote }: { quote: Quote }): ReactElement {
  const colors = useColors();
  const fraction = computeRangeFraction(quote);
  const trackStyle = [styles.track, { backgroundColor: colors.outlineVariant }];
  const markerColor = quote.isStale ? colors.outline : colors.primary;
  return (
    <View accessible style={styles.range}>
      {fraction !== null && (
        <View style={styles.rangeBar}>
          <View style={[trackStyle, { flexGrow: fraction }]} />
          <View style={[styles.marker, { backgroundColor: markerColor }]} />
          <View style={[trackStyle, { flexGrow: 1 - fraction }]} />
        </View>
      )}
      <View style={styles.line}>
        <SecondaryText>Day low {formatQuotePrice(quote.low)}</SecondaryText>
        <SecondaryText>Day high {formatQuotePrice(quote.high)}</SecondaryText>
      </View>
    </View>
  );
}

export function QuoteCardSkeleton(): ReactElement {
  return (
    <Card accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <SkeletonBlock width={128} height={12} />
      <SkeletonBlock width={160} height={32} />
      <SkeletonBlock width={104} height={14} />
      <SkeletonBlock width="100%" height={MARKER_SIZE} />
      <SkeletonBlock width="70%" height={36} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  skeleton: { height: 221, justifyContent: 'space-between' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  figure: { flexGrow: 1, minWidth: '45%', gap: 2 },
  range: { gap: 6 },
  rangeBar: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  track: { height: 4, borderRadius: radii.pill },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radii.pill },
});
