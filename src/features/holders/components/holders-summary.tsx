import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { MainAmountText } from '@/components/ui/amount-text';
import type { Action } from '@/components/ui/banner';
import { LinkButton } from '@/components/ui/buttons';
import { Card } from '@/components/ui/card';
import { Overline, Section } from '@/components/ui/headings';
import { SecondaryText } from '@/components/ui/text';
import { sumDecimals } from '@/domain/decimals';
import { parseOptionalCents } from '@/domain/money';
import { formatHolderCount } from '@/domain/securities';
import { useHeldSymbols } from '@/queries/holdings';
import { spacing } from '@/theme/metrics';

interface HoldersSummaryProps {
  symbol: string;
  holders: Schemas['Holding'][];
  action?: Action;
}

export function HoldersSummary({ symbol, holders, action }: HoldersSummaryProps): ReactElement {
  const description = useHeldSymbols().data?.get(symbol)?.description;
  const totalValue = parseOptionalCents(sumDecimals(holders.map((holder) => holder.marketValue)));
  return (
    <>
      <Card accessible style={styles.card}>
        <Overline>Held across your book</Overline>
        <MainAmountText cents={totalValue} />
        <SecondaryText>{description || symbol}</SecondaryText>
      </Card>
      <Section
        title={formatHolderCount(holders.length)}
        accessory={action && <LinkButton {...action} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.xs },
});
