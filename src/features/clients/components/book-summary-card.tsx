import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { Schemas } from '@/api/types';
import { FigureText } from '@/components/ui/amount-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SecondaryText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { isRestricted } from '@/domain/accounts';
import { groupThousands } from '@/domain/numbers';
import { sizes, spacing } from '@/theme/metrics';
import type { ColorRole } from '@/theme/palettes';

import { ValuationSummary } from './valuation-summary';

interface BookSummaryCardProps {
  clients: Schemas['Client'][];
  isRestrictedOnly: boolean;
  onToggleRestricted: () => void;
}

export function BookSummaryCard({
  clients,
  isRestrictedOnly,
  onToggleRestricted,
}: BookSummaryCardProps): ReactElement {
  const accounts = useMemo(() => clients.flatMap((client) => client.accounts), [clients]);
  const restrictedCount = accounts.filter(isRestricted).length;
  const hasRestricted = restrictedCount > 0;
  return (
    <Card style={styles.card}>
      <ValuationSummary label="Total book value" accounts={accounts} />
      <Divider bold style={styles.divider} />
      <View style={styles.statistics}>
        <View accessible style={styles.statistic}>
          <SecondaryText>Clients</SecondaryText>
          <CountText count={clients.length} />
        </View>
        <View accessible style={styles.statistic}>
          <SecondaryText>Accounts</SecondaryText>
          <CountText count={accounts.length} />
        </View>
        <Touchable
          role="switch"
          aria-label={`Show only restricted accounts, ${restrictedCount}`}
          aria-checked={isRestrictedOnly}
          disabled={!hasRestricted}
          onPress={onToggleRestricted}
          style={styles.statistic}
        >
          <SecondaryText>Restricted</SecondaryText>
          <View style={styles.filterCount}>
            <CountText count={restrictedCount} color={hasRestricted ? 'primary' : undefined} />
            {hasRestricted && (
              <Icon
                name={isRestrictedOnly ? 'filter' : 'filter-outline'}
                size={16}
                color="primary"
              />
            )}
          </View>
        </Touchable>
      </View>
    </Card>
  );
}

function CountText({ count, color }: { count: number; color?: ColorRole }): ReactElement {
  return (
    <FigureText variant="titleLarge" color={color}>
      {groupThousands(String(count))}
    </FigureText>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  divider: { marginTop: spacing.md, marginBottom: spacing.sm },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  statistic: { flexGrow: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  filterCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
