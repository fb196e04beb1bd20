import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '@/components/ui/buttons';
import { SecondaryText, Text } from '@/components/ui/text';
import { findNewestQuoteTime, formatQuoteTime } from '@/domain/quotes';
import { useLatestQuotes } from '@/queries/quotes';
import { sizes, spacing } from '@/theme/metrics';

interface WatchlistHeadingProps {
  symbols: string[];
  sourceLabel: string | null | undefined;
  isEditing: boolean;
  onToggleEditing: () => void;
}

export function WatchlistHeading({
  symbols,
  sourceLabel,
  isEditing,
  onToggleEditing,
}: WatchlistHeadingProps): ReactElement {
  const quoteTime = useLatestQuotes((quotes) => findNewestQuoteTime(quotes, symbols));
  const caption = [quoteTime && `As of ${formatQuoteTime(quoteTime)}`, sourceLabel]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <Text role="heading" variant="titleLarge">
          Watchlist
        </Text>
        <SecondaryText style={styles.caption}>
          {isEditing ? 'Hold and drag to reorder' : caption}
        </SecondaryText>
      </View>
      {symbols.length > 0 && (
        <LinkButton
          label={isEditing ? 'Done' : 'Edit'}
          onPress={onToggleEditing}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  caption: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  button: { alignItems: 'flex-end' },
});
