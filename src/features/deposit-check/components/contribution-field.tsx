import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatAccountName } from '@/domain/accounts';
import type { DraftAllocation } from '@/domain/deposit-draft';
import { formatContribution, type Contribution } from '@/domain/deposits';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import { FieldError } from './field-error';

interface ContributionFieldProps {
  allocation: DraftAllocation;
  taxYears: readonly number[];
  errorMessage: string | undefined;
  onChange: (contribution: Contribution) => void;
}

function listContributions(taxYears: readonly number[]): Contribution[] {
  return [
    ...taxYears.map((taxYear) => ({ contributionType: 'Contribution' as const, taxYear })),
    { contributionType: 'Rollover', taxYear: null },
    { contributionType: 'Transfer', taxYear: null },
  ];
}

/** The type and tax year of a deposit to an IRA or Roth account. */
export function ContributionField({
  allocation,
  taxYears,
  errorMessage,
  onChange,
}: ContributionFieldProps): ReactElement {
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const accountName = formatAccountName(allocation);
  const label = formatContribution(allocation) ?? 'Choose deposit type';
  const options = listContributions(taxYears).map((value) => ({
    value,
    label: formatContribution(value) ?? '',
  }));

  return (
    <>
      <Touchable
        aria-label={`${label}, ${accountName}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}
      >
        <View style={[styles.chip, { backgroundColor: colors.primaryContainer }]}>
          <Text variant="labelMedium" color="primary" style={styles.label}>
            {label}
          </Text>
          <Icon name="chevron-down" size={16} color="primary" />
        </View>
      </Touchable>
      <FieldError message={errorMessage} />
      {isSheetOpen && (
        <OptionSheet
          title={`Deposit to ${accountName}`}
          options={options}
          value={options.find((option) => option.label === label)?.value}
          onSelect={onChange}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The chip is drawn slimmer than its touch target.
  target: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -10,
    paddingVertical: 10,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 10,
    paddingRight: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
