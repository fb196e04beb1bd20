import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LinkButton } from '@/components/ui/buttons';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useIsSingleColumn } from '@/components/ui/use-is-single-column';
import { radii, spacing } from '@/theme/metrics';

interface SectionNoticeProps {
  icon: IconName;
  message: string;
  onRetry?: () => Promise<unknown>;
}

/** Replaces one section's content while the rest of the screen stays usable. */
export function SectionNotice({ icon, message, onRetry }: SectionNoticeProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  return (
    <Card style={[styles.card, !isSingleColumn && styles.row]}>
      {!isSingleColumn && <IconTile icon={icon} />}
      <Text color="onSurfaceVariant" style={!isSingleColumn && styles.message}>
        {message}
      </Text>
      {onRetry && <LinkButton label="Try again" onPress={() => void onRetry()} />}
    </Card>
  );
}

export function SectionError(props: Required<Omit<SectionNoticeProps, 'icon'>>): ReactElement {
  return <SectionNotice icon="alert-circle-outline" {...props} />;
}

export function QuotesNotConfiguredNotice(): ReactElement {
  return <SectionNotice icon="chart-line" message="Your firm hasn’t set up quotes." />;
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', padding: spacing.md, borderRadius: radii.list },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
