import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { GroupHeading } from '@/components/ui/headings';
import { IconTile } from '@/components/ui/icon-tile';
import { InitialsAvatar } from '@/components/ui/initials-avatar';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SecondaryText } from '@/components/ui/text';
import { Toast } from '@/components/ui/toast';
import { useDependencies } from '@/device/dependencies';
import { useBiometricStatus } from '@/device/use-biometric-status';
import { refreshProfile } from '@/store/advisor-profile';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updatePreferences } from '@/store/preferences';
import { useAdvisor } from '@/store/session';
import { spacing } from '@/theme/metrics';

import { BiometricRow } from './components/biometric-row';
import { ChoiceRow } from './components/choice-row';
import { NotificationRow } from './components/notification-row';
import { OfflineDataRow } from './components/offline-data-row';
import { SignOutRow } from './components/sign-out-row';
import { useAdvisorSettings } from './hooks/use-advisor-settings';

const TIMEOUT_OPTIONS = ([5, 10, 15] as const).map((value) => ({ value, label: `${value} min` }));

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const { appVersion } = useDependencies();
  const { displayName, repCode } = useAdvisor();
  const appearance = useAppSelector(({ preferences }) => preferences.appearance);
  const biometricStatus = useBiometricStatus();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const showError = (error: unknown): void => setErrorMessage(getErrorMessage(error));
  const { settings, saveSettings } = useAdvisorSettings(showError);

  return (
    <ScreenLayout title="Settings" isTab>
      {biometricStatus && (
        <ScreenScrollView
          onRefresh={() => dispatch(refreshProfile()).catch(showError)}
          contentContainerStyle={styles.content}
        >
          <View>
            <ListGroup>
              <ListRow
                title={displayName}
                subtitle={`Rep code ${repCode}`}
                leading={<InitialsAvatar name={displayName} />}
              />
            </ListGroup>
            <GroupHeading title="Security" />
            <ListGroup>
              <BiometricRow status={biometricStatus} onError={showError} />
              <ChoiceRow
                label="Session timeout"
                options={TIMEOUT_OPTIONS}
                value={settings.sessionTimeoutMin}
                onChange={(sessionTimeoutMin) => saveSettings({ sessionTimeoutMin })}
              />
            </ListGroup>
            <GroupHeading title="Preferences" />
            <ListGroup>
              <NotificationRow onError={showError} />
              <ChoiceRow
                label="Appearance"
                options={APPEARANCE_OPTIONS}
                value={appearance}
                onChange={(value) =>
                  dispatch(updatePreferences({ appearance: value })).catch(showError)
                }
              />
            </ListGroup>
          </View>
          <ListGroup>
            <OfflineDataRow />
            <ListRow
              title="Privacy and disclosures"
              leading={<IconTile icon="shield-lock-outline" />}
              hasChevron
              onPress={() => router.navigate('/privacy')}
            />
            <SignOutRow />
          </ListGroup>
          <SecondaryText align="center">Repbook {appVersion}</SecondaryText>
        </ScreenScrollView>
      )}
      {errorMessage && <Toast message={errorMessage} onDismiss={() => setErrorMessage(null)} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
