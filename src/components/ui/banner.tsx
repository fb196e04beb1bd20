import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import { tones, type Tone } from '@/theme/palettes';
import { useColors } from '@/theme/themes';

import { LinkButton } from './buttons';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';
import { useIsSingleColumn } from './use-is-single-column';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string | null;
  action?: Action;
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  const { foreground, background } = tones[tone];
  const isSingleColumn = useIsSingleColumn();
  const isError = tone === 'error';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View style={[styles.banner, { backgroundColor: useColors()[background] }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={foreground} />
      <View style={[styles.fill, !isSingleColumn && styles.twoColumnBody]}>
        <View
          accessible
          role={isError ? 'alert' : 'status'}
          style={[styles.text, !isSingleColumn && styles.fill]}
        >
          {title ? (
            <Text variant="titleSmall" color={foreground}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant={title ? 'bodySmall' : 'bodyMedium'} color={foreground}>
              {message}
            </Text>
          ) : null}
        </View>
        {action && (
          <LinkButton
            {...action}
            color={foreground}
            style={isSingleColumn && styles.stackedAction}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  fill: { flex: 1 },
  twoColumnBody: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { paddingVertical: 10 },
  stackedAction: { alignItems: 'flex-start', marginTop: -spacing.sm },
});
