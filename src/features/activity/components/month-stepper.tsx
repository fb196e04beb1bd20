import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { formatMonth, shiftMonth } from '@/domain/date-ranges';
import { sizes } from '@/theme/metrics';

interface MonthStepperProps {
  month: string;
  maxMonth: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, maxMonth, onChange }: MonthStepperProps): ReactElement {
  const title = formatMonth(month);
  useAnnouncement(title);

  function renderStepButton(label: string, icon: IconName, monthCount: number): ReactElement {
    const shiftedMonth = shiftMonth(month, monthCount);
    const targetMonth = shiftedMonth < maxMonth ? shiftedMonth : maxMonth;
    const isDisabled = targetMonth === month;
    return (
      <Touchable
        aria-label={label}
        disabled={isDisabled}
        onPress={() => onChange(targetMonth)}
        style={styles.button}
      >
        <Icon name={icon} color={isDisabled ? 'outlineVariant' : 'onSurface'} />
      </Touchable>
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStepButton('Previous year', 'chevron-double-left', -12)}
      {renderStepButton('Previous month', 'chevron-left', -1)}
      <Text variant="titleMedium" align="center" maxFontSizeMultiplier={1.2} style={styles.title}>
        {title}
      </Text>
      {renderStepButton('Next month', 'chevron-right', 1)}
      {renderStepButton('Next year', 'chevron-double-right', 12)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
