import { useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AllocationList } from '@/components/allocation-list';
import { MainAmountText } from '@/components/ui/amount-text';
import { Banner } from '@/components/ui/banner';
import { ActionButton } from '@/components/ui/buttons';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { DetailRow } from '@/components/ui/list-row';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useDependencies } from '@/device/dependencies';
import { parseCents } from '@/domain/money';
import type { Receipt } from '@/queries/deposit-submission';
import { spacing } from '@/theme/metrics';

import { useLeaveFlow } from '../hooks/use-leave-flow';
import { formatProcessingDate } from '../labels';

export function ConfirmationStep({ receipt }: { receipt: Receipt }): ReactElement {
  const { deposit, wasSubmittedEarlier } = receipt;
  const { haptics } = useDependencies();
  const router = useRouter();
  const leaveFlow = useLeaveFlow();
  const title = wasSubmittedEarlier ? 'Already submitted' : 'Deposit submitted';
  useAnnouncement(`${title}. Reference ${deposit.reference}`);
  useEffect(() => haptics.playSuccess(), [haptics]);

  function openDeposit(): void {
    router.replace({ pathname: '/deposits/[depositId]', params: { depositId: deposit.id } });
  }

  return (
    <ScreenLayout
      footer={
        <>
          <ActionButton label="Done" onPress={leaveFlow} />
          <ActionButton label="View deposit" mode="text" onPress={openDeposit} />
        </>
      }
    >
      <ScreenScrollView>
        <View style={styles.summary}>
          <IconTile icon="check" tone="success" isLarge />
          <Text role="heading" variant="titleLarge" align="center" style={styles.title}>
            {title}
          </Text>
          <MainAmountText cents={parseCents(deposit.checkAmount)} isAlwaysVisible />
          <Text color="onSurfaceVariant" align="center">
            Keep the paper check until it’s accepted.
          </Text>
        </View>
        {wasSubmittedEarlier && (
          <Banner
            tone="primary"
            message="Your earlier attempt went through with these details. Any change made since wasn’t applied."
          />
        )}
        <ListGroup>
          <DetailRow
            label="Reference"
            value={
              <Text variant="titleMedium" selectable>
                {deposit.reference}
              </Text>
            }
          />
          {deposit.checkNumber && <DetailRow label="Check number" value={deposit.checkNumber} />}
          <DetailRow label="Processing date" value={formatProcessingDate(deposit.processingDate)} />
        </ListGroup>
        <AllocationList allocations={deposit.allocations} isAlwaysVisible />
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  title: { marginTop: spacing.md },
});
