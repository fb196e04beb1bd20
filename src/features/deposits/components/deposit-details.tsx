import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { RegistrationTile } from '@/components/registration-tile';
import { AmountText, MainAmountText, useFreeTextMask } from '@/components/ui/amount-text';
import { Banner } from '@/components/ui/banner';
import { Overline, Section } from '@/components/ui/headings';
import { ListGroup } from '@/components/ui/list-group';
import { DetailRow, ListRow } from '@/components/ui/list-row';
import { SecondaryText } from '@/components/ui/text';
import { formatAccountName } from '@/domain/accounts';
import { formatDate } from '@/domain/dates';
import { formatContribution } from '@/domain/deposits';
import { parseCents } from '@/domain/money';
import { spacing } from '@/theme/metrics';

import { CheckImages } from './check-images';
import { DepositStatusBadge } from './deposit-status-badge';
import { StatusTimeline } from './status-timeline';

export function DepositDetails({ deposit }: { deposit: Schemas['Deposit'] }): ReactElement {
  const maskFreeText = useFreeTextMask();
  const isStopped = deposit.status === 'Rejected' || deposit.status === 'Cancelled';
  return (
    <>
      <View style={styles.summary}>
        <Overline>{deposit.checkNumber ? `Check ${deposit.checkNumber}` : 'Check amount'}</Overline>
        <MainAmountText cents={parseCents(deposit.checkAmount)} />
        <DepositStatusBadge status={deposit.status} />
      </View>
      {deposit.rejectReason !== null && (
        <Banner
          tone="error"
          title="Why it was rejected"
          message={maskFreeText(deposit.rejectReason)}
        />
      )}
      <CheckImages deposit={deposit} />
      <StatusTimeline deposit={deposit} />
      <Section title="Deposit to">
        <ListGroup>
          {deposit.allocations.map((allocation) => (
            <ListRow
              key={allocation.accountId}
              leading={<RegistrationTile registration={allocation.registration} />}
              title={formatAccountName(allocation)}
              subtitle={allocation.clientName}
              values={<AmountText cents={parseCents(allocation.amount)} />}
            >
              {allocation.contributionType && (
                <SecondaryText>{formatContribution(allocation)}</SecondaryText>
              )}
            </ListRow>
          ))}
        </ListGroup>
      </Section>
      <ListGroup>
        <DetailRow label="Reference" value={deposit.reference} />
        {!isStopped && (
          <DetailRow label="Processing date" value={formatDate(deposit.processingDate)} />
        )}
        <DetailRow
          label="Location"
          value={deposit.capturedLat === null ? 'Not included' : 'Included'}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 2, paddingBottom: spacing.xs },
});
