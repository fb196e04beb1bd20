import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { Schemas } from '@/api/types';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useIsNarrowWindow } from '@/components/ui/use-is-narrow-window';
import { useContactLink } from '@/components/use-contact-link';
import { createEmailLink, createMapLink, createPhoneLink } from '@/domain/contact-links';

const CONTACT_ROWS = [
  { kind: 'phone', icon: 'phone-outline', actionLabel: 'Call', emptyTitle: 'No phone on file' },
  { kind: 'email', icon: 'email-outline', actionLabel: 'Email', emptyTitle: 'No email on file' },
  { kind: 'map', icon: 'map-marker-outline', actionLabel: 'Map', emptyTitle: 'No address on file' },
] as const;

export function ContactList({ client }: { client: Schemas['Client'] }): ReactElement {
  const { openLink, failureSheet } = useContactLink();
  const isNarrow = useIsNarrowWindow();
  const links = {
    phone: client.phone ? createPhoneLink(client.phone) : null,
    email: client.email ? createEmailLink(client.email) : null,
    map: createMapLink(client.address, Platform.OS),
  };

  if (!links.phone && !links.email && !links.map) {
    return (
      <ListGroup>
        <ListRow
          leading={<IconTile icon="card-account-phone-outline" />}
          title="No contact details on file"
          subtitle="Your branch administrator can add them."
        />
      </ListGroup>
    );
  }

  return (
    <>
      <ListGroup>
        {CONTACT_ROWS.map(({ kind, icon, actionLabel, emptyTitle }) => {
          const link = links[kind];
          if (!link) {
            return (
              <ListRow key={kind} leading={<IconTile icon={icon} />} title={emptyTitle} disabled />
            );
          }
          const [title = '', subtitle = actionLabel] = link.lines;
          return (
            <ListRow
              key={kind}
              aria-label={`${actionLabel} ${link.lines.join(', ')}`}
              leading={<IconTile icon={icon} tone="primary" />}
              title={title}
              maxTitleLines={0}
              subtitle={subtitle}
              hasChevron={!isNarrow}
              onPress={() => openLink(link)}
            />
          );
        })}
      </ListGroup>
      {failureSheet}
    </>
  );
}
