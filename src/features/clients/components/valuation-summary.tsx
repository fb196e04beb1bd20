import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ChangeText, MainAmountText } from '@/components/ui/amount-text';
import { Overline } from '@/components/ui/headings';
import { SecondaryText } from '@/components/ui/text';
import { formatCount, UNKNOWN_VALUE } from '@/domain/numbers';
import { computeValuation, formatValuationTime } from '@/domain/valuation';
import { spacing } from '@/theme/metrics';

interface ValuationSummaryProps {
  label: string;
  accounts: Schemas['Account'][];
  align?: 'center';
}

/** The total of `accounts`, with its day change and the time of its data. */
export function ValuationSummary({ label, accounts, align }: ValuationSummaryProps): ReactElement {
  const valuation = useMemo(() => computeValuation(accounts), [accounts]);
  const { totalValue, dayChange, dayChangePercent, unreportedAccountCount } = valuation;
  const valuationTime = formatValuationTime(accounts);
  return (
    <View accessible style={styles.summary}>
      <Overline align={align}>{label}</Overline>
      <MainAmountText cents={totalValue} align={align} />
      {valuationTime !== null && (
        <View style={[styles.changeLine, { justifyContent: align }]}>
          {dayChange === null ? (
            <SecondaryText>Day change {UNKNOWN_VALUE}</SecondaryText>
          ) : (
            <ChangeText cents={dayChange} percent={dayChangePercent} />
          )}
          <SecondaryText align={align}>{valuationTime}</SecondaryText>
        </View>
      )}
      {dayChange !== null && unreportedAccountCount > 0 && (
        <SecondaryText align={align}>
          No day change reported for {formatCount(unreportedAccountCount, 'account')}
        </SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 1 },
  changeLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
