import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { LinkButton } from '@/components/ui/buttons';
import { Section } from '@/components/ui/headings';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { formatMaskedNumber, REGISTRATION_LABELS } from '@/domain/accounts';

import { AccountRow } from './account-row';

export function ClientAccounts({ client }: { client: Schemas['Client'] }): ReactElement {
  const router = useRouter();
  const hasAccounts = client.accounts.length > 0;
  const startDeposit = (): void =>
    router.push({ pathname: '/deposit-check', params: { clientId: client.id } });
  return (
    <Section
      title="Accounts"
      accessory={hasAccounts && <LinkButton label="Deposit check" onPress={startDeposit} />}
    >
      <ListGroup>
        {client.accounts.map((account) => (
          <AccountRow
            key={account.id}
            account={account}
            title={REGISTRATION_LABELS[account.registration]}
            subtitle={formatMaskedNumber(account.numberLast4)}
          />
        ))}
        {!hasAccounts && (
          <ListRow
            leading={<IconTile icon="briefcase-outline" />}
            title="No open accounts"
            subtitle="They appear here once your firm opens them."
          />
        )}
      </ListGroup>
    </Section>
  );
}
