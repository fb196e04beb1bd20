import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatAsOf } from '@/domain/dates';
import { useIsOffline } from '@/store/connectivity';
import { sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import { Banner } from './banner';
import { BottomInsetContext } from './bottom-inset-context';
import { HeaderButton } from './buttons';
import { CompactTextProvider, Text } from './text';

interface ScreenLayoutProps {
  /** Without a title the screen has no header, only the notice. */
  title?: string;
  /** A tab has a large title, no back button, and the tab bar below it. */
  isTab?: boolean;
  /** Shown at the end of the header, such as a `HeaderButton`. */
  headerAccessory?: ReactNode;
  /** Replaces the back button's default of leaving the screen. */
  onBack?: () => void;
  /** When the data on screen was fetched, for the offline banner. 0 means that there is none. */
  dataUpdatedAt?: number;
  /** Buttons that stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe area, header, professional-use notice and offline banner. */
export function ScreenLayout({
  title,
  isTab = false,
  headerAccessory,
  onBack,
  dataUpdatedAt,
  footer,
  children,
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const bottomInset = isTab ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;
  const frameStyle = {
    backgroundColor: useColors().background,
    paddingTop: insets.top + spacing.xs,
    paddingBottom: footer ? bottomInset : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const offlineMessage = dataUpdatedAt
    ? `Offline – showing data as of ${formatAsOf(dataUpdatedAt)}`
    : 'Offline';

  return (
    <View style={[styles.fill, frameStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <CompactTextProvider>
          <View style={styles.top}>
            {title !== undefined && (
              <View style={styles.header}>
                {!isTab && <BackButton onBack={onBack} />}
                <Text
                  role="heading"
                  variant={isTab ? 'headlineSmall' : 'titleLarge'}
                  align={isTab ? undefined : 'center'}
                  numberOfLines={2}
                  style={styles.fill}
                >
                  {title}
                </Text>
                <View style={styles.accessory}>{headerAccessory}</View>
              </View>
            )}
            <Text variant="notice" color="onSurfaceVariant" align={isTab ? undefined : 'center'}>
              {/* The notice wraps between its sentences. */}
              For professional use only.
              Not&nbsp;investment,&nbsp;legal&nbsp;or&nbsp;tax&nbsp;advice.
            </Text>
            {isOffline && (
              <Banner tone="neutral" icon="cloud-off-outline" message={offlineMessage} />
            )}
          </View>
        </CompactTextProvider>
        <View style={[styles.fill, { paddingBottom: bodyInset }]}>
          <BottomInsetContext value={bodyInset}>{children}</BottomInsetContext>
        </View>
        {footer && (
          <View style={styles.footer}>
            <CompactTextProvider>{footer}</CompactTextProvider>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

function BackButton({ onBack }: Pick<ScreenLayoutProps, 'onBack'>): ReactElement {
  const router = useRouter();
  const leaveScreen = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
  return <HeaderButton icon="chevron-left" label="Back" onPress={onBack ?? leaveScreen} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  top: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  accessory: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
  },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
});
