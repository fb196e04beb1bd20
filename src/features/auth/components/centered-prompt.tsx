import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/metrics';

interface CenteredPromptProps {
  image: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Fills the free height of a scroll view. */
export function CenteredPrompt({
  image,
  title,
  message,
  children,
}: CenteredPromptProps): ReactElement {
  return (
    <View style={styles.prompt}>
      <View style={styles.image}>{image}</View>
      <View style={styles.text}>
        <Text role="heading" variant="headlineSmall" align="center">
          {title}
        </Text>
        <Text variant="bodyLarge" color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  image: { alignSelf: 'center' },
  text: { alignSelf: 'center', gap: spacing.sm, maxWidth: 340 },
});
