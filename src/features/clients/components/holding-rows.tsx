import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAmountMask } from '@/components/ui/amount-mask';
import { AmountText, ChangeText } from '@/components/ui/amount-text';
import { GroupHeading, Overline } from '@/components/ui/headings';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SecondaryText } from '@/components/ui/text';
import { useIsNarrowWindow } from '@/components/ui/use-is-narrow-window';
import { useMaxLineCount } from '@/components/ui/use-max-line-count';
import type { CombinedHoldings, CombinedPosition } from '@/domain/combined-holdings';
import type { Cents } from '@/domain/money';
import { computePercent, formatCount, formatPercent } from '@/domain/numbers';
import { formatHeldQuantity, isTickerSymbol } from '@/domain/securities';
import { spacing } from '@/theme/metrics';

export function PositionsHeading({ positionCount }: { positionCount: number }): ReactElement {
  return (
    <View style={styles.heading}>
      <GroupHeading title={formatCount(positionCount, 'position')} />
      <Overline style={styles.columnLabel}>Value · Unrealized gain</Overline>
    </View>
  );
}

interface CombinedPositionRowProps {
  position: CombinedPosition;
  grossValue: Cents;
}

export function CombinedPositionRow({
  position,
  grossValue,
}: CombinedPositionRowProps): ReactElement {
  const router = useRouter();
  const separator = useIsNarrowWindow() ? '\n' : ' · ';
  const maskAmount = useAmountMask();
  const maxLineCount = useMaxLineCount(1);
  const { symbol, description, quantity, accountCount, marketValue, unrealizedGain } = position;
  const details = [
    quantity !== null && maskAmount(formatHeldQuantity(quantity, symbol)),
    accountCount > 1 && formatCount(accountCount, 'account'),
  ].filter(Boolean);
  const openQuote = (): void => router.push({ pathname: '/quotes/[symbol]', params: { symbol } });
  return (
    <ListRow
      title={symbol}
      values={
        <>
          <AmountText cents={marketValue} />
          {unrealizedGain && <ChangeText {...unrealizedGain} variant="bodySmall" />}
          <WeightText value={marketValue} grossValue={grossValue} />
        </>
      }
      onPress={isTickerSymbol(symbol) ? openQuote : undefined}
    >
      {description ? (
        <SecondaryText numberOfLines={maxLineCount}>{description}</SecondaryText>
      ) : null}
      {details.length > 0 && <SecondaryText>{details.join(separator)}</SecondaryText>}
    </ListRow>
  );
}

export function CashBalances({ holdings }: { holdings: CombinedHoldings }): ReactElement | null {
  const balances = [
    { title: 'Cash and money market', value: holdings.cash },
    { title: 'Margin balance', value: holdings.margin },
  ].filter(({ value }) => value !== 0);
  if (balances.length === 0) return null;
  return (
    <View style={styles.balances}>
      <ListGroup>
        {balances.map(({ title, value }) => (
          <ListRow
            key={title}
            title={title}
            values={
              <>
                <AmountText cents={value} />
                <WeightText value={value} grossValue={holdings.grossValue} />
              </>
            }
          />
        ))}
      </ListGroup>
    </View>
  );
}

interface WeightTextProps {
  value: Cents | null;
  grossValue: Cents;
}

function WeightText({ value, grossValue }: WeightTextProps): ReactElement | null {
  if (value === null || value <= 0) return null;
  const weight = formatPercent(computePercent(value, grossValue), { fractionDigits: 1 });
  return <SecondaryText>{weight} of holdings</SecondaryText>;
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  columnLabel: { paddingBottom: spacing.sm },
  balances: { paddingTop: spacing.md },
});
