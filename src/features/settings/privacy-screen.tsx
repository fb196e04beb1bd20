import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/headings';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/metrics';

interface Statement {
  icon: IconName;
  title: string;
  text: string;
}

const STATEMENTS_BY_SECTION: Record<string, Statement[]> = {
  Disclosures: [
    {
      icon: 'briefcase-outline',
      title: 'For professional use only',
      text: 'Repbook is for investment professionals. It is not material for the public.',
    },
    {
      icon: 'scale-balance',
      title: 'Not advice',
      text: 'Information shown is not investment, legal or tax advice. Quotes may be delayed.',
    },
  ],
  'Personal data linked to you': [
    {
      icon: 'map-marker-outline',
      title: 'Location',
      text: 'If you allow it, a deposit tells your firm where you photographed the check.',
    },
    {
      icon: 'image-outline',
      title: 'User content',
      text: 'Your firm receives the check photos and deposit details that you submit. It also receives each photo you take, to test that it can be read.',
    },
    {
      icon: 'card-account-details-outline',
      title: 'Identifiers',
      text: 'Your user ID, rep code, network address and a random ID for this installation.',
    },
    {
      icon: 'history',
      title: 'Usage data',
      text: 'Your firm records your sign-ins, the client data that this app loads, and your deposit actions.',
    },
  ],
  'On this phone': [
    {
      icon: 'database-lock-outline',
      title: 'Offline data',
      text: 'Client data is encrypted, shown for up to 24 hours, and deleted when you sign out.',
    },
    {
      icon: 'file-lock-outline',
      title: 'Drafts and check photos',
      text: 'These are encrypted too. Photos are deleted 30 days after a deposit is accepted, rejected or cancelled.',
    },
    {
      icon: 'bug-outline',
      title: 'Error reports',
      text: 'If your firm turns them on, Sentry receives the type of an error and its place in the app’s code. Reports hold no names, account numbers or images.',
    },
  ],
};

export function PrivacyScreen(): ReactElement {
  return (
    <ScreenLayout title="Privacy and disclosures">
      <ScreenScrollView>
        {Object.entries(STATEMENTS_BY_SECTION).map(([sectionTitle, statements]) => (
          <Section key={sectionTitle} title={sectionTitle}>
            <ListGroup>
              {statements.map(({ icon, title, text }) => (
                <View key={title} accessible style={styles.statement}>
                  <IconTile icon={icon} />
                  <View style={styles.text}>
                    <Text variant="titleMedium">{title}</Text>
                    <Text color="onSurfaceVariant">{text}</Text>
                  </View>
                </View>
              ))}
            </ListGroup>
          </Section>
        ))}
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
});
