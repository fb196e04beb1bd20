import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AllocationList } from '@/components/allocation-list';
import { useFreeTextMask } from '@/components/ui/amount-mask';
import { MainAmountText } from '@/components/ui/amount-text';
import { Banner } from '@/components/ui/banner';
import { Overline, Section } from '@/components/ui/headings';
import { ListGroup } from '@/components/ui/list-group';
import { DetailRow } from '@/components/ui/list-row';
import { formatDate } from '@/domain/dates';
import { parseCents } from '@/domain/money';
import { spacing } from '@/theme/metrics';

import { CheckImages } from './check-images';
import { DepositStatusBadge } from './deposit-status-badge';
import { StatusTimeline } from './status-timeline';

export function DepositDetails({ deposit }: { deposit: Schemas['Deposit'] }): ReactElement {
  const maskFreeText = useFreeTextMask();
  const isRejectedOrCancelled = deposit.status === 'Rejected' || deposit.status === 'Cancelled';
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
        <AllocationList allocations={deposit.allocations} />
      </Section>
      <ListGroup>
        <DetailRow label="Reference" value={deposit.reference} />
        {!isRejectedOrCancelled && (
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
