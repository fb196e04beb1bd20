import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AmountText } from '@/components/ui/amount-text';
import { ActionButton } from '@/components/ui/buttons';
import { ListGroup } from '@/components/ui/list-group';
import { DetailRow } from '@/components/ui/list-row';
import { SecondaryText } from '@/components/ui/text';
import { getIneligibilityReason } from '@/domain/deposit-rules';
import { parseOptionalCents } from '@/domain/money';
import { spacing } from '@/theme/metrics';

const BALANCE_FIELDS = [
  { field: 'cash', label: 'Cash' },
  { field: 'margin', label: 'Margin balance' },
  { field: 'moneyMarket', label: 'Money-market balance' },
  { field: 'total', label: 'Total value' },
  { field: 'availableToWithdraw', label: 'Cash available to withdraw' },
] as const;

interface BalancesProps {
  account: Schemas['Account'];
  balance: Schemas['Balance'];
}

export function Balances({ account, balance }: BalancesProps): ReactElement {
  const router = useRouter();
  return (
    <View style={styles.stack}>
      <ListGroup>
        {BALANCE_FIELDS.map(({ field, label }) => (
          <DetailRow
            key={field}
            label={label}
            value={<AmountText cents={parseOptionalCents(balance[field])} />}
          />
        ))}
      </ListGroup>
      {getIneligibilityReason(account) === null ? (
        <ActionButton
          label="Deposit check"
          icon="camera-outline"
          onPress={() =>
            router.push({ pathname: '/deposit-check', params: { accountId: account.id } })
          }
        />
      ) : (
        <SecondaryText align="center">This account can’t take check deposits.</SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
