import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { Banner } from '@/components/ui/banner';
import { ActionButton } from '@/components/ui/buttons';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { Text } from '@/components/ui/text';
import { useDependencies } from '@/device/dependencies';
import { useBiometricStatus } from '@/device/use-biometric-status';
import { BIOMETRIC_METHODS, describeBiometricFailure } from '@/domain/biometrics';
import { spacing } from '@/theme/metrics';

import { AuthErrorBanner } from './auth-error-banner';
import { CenteredPrompt } from './centered-prompt';

const BENEFITS = [
  { icon: 'cloud-off-outline', text: 'It works even when you’re offline.' },
  { icon: 'shield-check-outline', text: 'Your biometrics never leave this phone.' },
  { icon: 'clock-outline', text: 'You still sign in once every 12 hours.' },
] as const;

interface BiometricOfferProps {
  message?: string;
  isPending: boolean;
  error: unknown;
  onAccept: () => void;
  onDecline: () => void;
}

export function BiometricOffer({
  message = 'Get back into Repbook without typing your password and a code.',
  isPending,
  error,
  onAccept,
  onDecline,
}: BiometricOfferProps): ReactElement {
  const { linking } = useDependencies();
  const status = useBiometricStatus();
  if (!status) return <ScreenLayout>{null}</ScreenLayout>;

  const { method, failure } = status;
  const { name, icon } = BIOMETRIC_METHODS[method];
  const footer = (
    <>
      {failure ? (
        <>
          <Banner tone="warning" message={describeBiometricFailure(failure, method)} />
          <ActionButton label="Open phone settings" onPress={linking.openSettings} />
        </>
      ) : (
        <>
          <AuthErrorBanner error={error} method={method} />
          <ActionButton
            label={`Turn on ${name}`}
            loading={isPending}
            disabled={hasErrorCode(error, 'second_factor_stale')}
            onPress={onAccept}
          />
        </>
      )}
      <ActionButton label="Not now" mode="text" disabled={isPending} onPress={onDecline} />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <ScreenScrollView>
        <CenteredPrompt
          image={<IconTile icon={icon} tone="primary" isLarge />}
          title={`Unlock with ${name}`}
          message={message}
        >
          <Card style={styles.benefits}>
            {BENEFITS.map((benefit) => (
              <View key={benefit.icon} style={styles.benefit}>
                <IconTile icon={benefit.icon} />
                <Text style={styles.benefitText}>{benefit.text}</Text>
              </View>
            ))}
          </Card>
        </CenteredPrompt>
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: spacing.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});
