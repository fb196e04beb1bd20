import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { SecondaryText, Text } from '@/components/ui/text';
import { formatDayHeading, formatTime } from '@/domain/dates';
import { DEPOSIT_STATUS_LABELS, isOpenStatus } from '@/domain/deposits';
import { radii, spacing } from '@/theme/metrics';
import { tones, type Tone } from '@/theme/palettes';
import { useColors } from '@/theme/themes';

import { STATUS_STYLES } from '../status-styles';

interface TimelineStep {
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
}

function buildSteps(deposit: Schemas['Deposit']): TimelineStep[] {
  const pastSteps = deposit.events.map(({ status, occurredAt }) => ({
    title: DEPOSIT_STATUS_LABELS[status],
    detail: `${formatDayHeading(occurredAt)} at ${formatTime(occurredAt)}`,
    ...STATUS_STYLES[status],
  }));
  const pendingStep: TimelineStep = {
    title: 'Decision',
    detail: 'Waiting for the back office',
    icon: 'dots-horizontal',
    tone: 'neutral',
  };
  return isOpenStatus(deposit.status) ? [...pastSteps, pendingStep] : pastSteps;
}

export function StatusTimeline({ deposit }: { deposit: Schemas['Deposit'] }): ReactElement {
  const colors = useColors();
  const steps = buildSteps(deposit);
  return (
    <Card style={styles.card}>
      {steps.map(({ title, detail, icon, tone }, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <View key={title} accessible style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.marker, { backgroundColor: colors[tones[tone].background] }]}>
                <Icon name={icon} size={18} color={tones[tone].foreground} />
              </View>
              {hasNextStep && (
                <View style={[styles.connector, { backgroundColor: colors.outlineVariant }]} />
              )}
            </View>
            <View style={[styles.text, hasNextStep && styles.spacedText]}>
              <Text variant="titleMedium">{title}</Text>
              <SecondaryText>{detail}</SecondaryText>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.list },
  step: { flexDirection: 'row', gap: spacing.lg },
  rail: { alignItems: 'center' },
  marker: {
    width: 32,
    height: 32,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: { flex: 1, width: 2 },
  text: { flex: 1 },
  spacedText: { paddingBottom: spacing.lg },
});
