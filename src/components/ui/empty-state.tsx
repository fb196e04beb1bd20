import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';

import type { Action } from './banner';
import { ActionButton } from './buttons';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} isLarge />
      <View style={styles.text}>
        <Text variant="titleLarge" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="onSurfaceVariant" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <ActionButton mode="contained-tonal" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { gap: spacing.xs, maxWidth: 320 },
});
