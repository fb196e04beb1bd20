import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useDependencies } from '@/device/dependencies';
import type { ContactLink } from '@/domain/contact-links';
import { spacing } from '@/theme/metrics';

import { BottomSheet } from './ui/bottom-sheet';
import { ActionButton } from './ui/buttons';
import { Card } from './ui/card';
import { Text } from './ui/text';

const FAILURE_TITLES: Record<ContactLink['kind'], string> = {
  phone: 'Couldn’t start the call',
  email: 'Couldn’t open a mail app',
  map: 'Couldn’t open a maps app',
};

interface ContactLinkControls {
  openLink: (link: ContactLink) => void;
  /** Shows the detail for copying after it could not be opened. The caller renders it. */
  failureSheet: ReactElement | null;
}

export function useContactLink(): ContactLinkControls {
  const { linking } = useDependencies();
  const [failedLink, setFailedLink] = useState<ContactLink | null>(null);
  const dismissSheet = (): void => setFailedLink(null);

  function openLink(link: ContactLink): void {
    if (link.url === null) setFailedLink(link);
    else linking.openUrl(link.url).catch(() => setFailedLink(link));
  }

  const failureSheet = failedLink && (
    <BottomSheet title={FAILURE_TITLES[failedLink.kind]} onDismiss={dismissSheet}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="bodyLarge" color="onSurfaceVariant">
          Touch and hold to copy it instead.
        </Text>
        <Card>
          <Text selectable variant="titleLarge">
            {failedLink.lines.join('\n')}
          </Text>
        </Card>
        <ActionButton label="Done" mode="contained-tonal" onPress={dismissSheet} />
      </ScrollView>
    </BottomSheet>
  );
  return { openLink, failureSheet };
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
