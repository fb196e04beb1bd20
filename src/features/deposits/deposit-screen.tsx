import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { MaskAmountsButton } from '@/components/mask-amounts-button';
import { ActionButton } from '@/components/ui/buttons';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { QueryContent } from '@/components/ui/query-content';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { Toast } from '@/components/ui/toast';
import { useCancelDeposit, useDeposit } from '@/queries/deposits';

import { DepositDetails } from './components/deposit-details';

function getCancelErrorMessage(error: Error): string {
  return hasErrorCode(error, 'invalid_status_change')
    ? 'This deposit can no longer be cancelled.'
    : getErrorMessage(error);
}

export function DepositScreen({ depositId }: { depositId: string }): ReactElement {
  const router = useRouter();
  const query = useDeposit(depositId);
  const cancellation = useCancelDeposit(depositId);
  const [isConfirming, setIsConfirming] = useState(false);

  function renderFooter(): ReactElement | null {
    switch (query.data?.status) {
      case 'Submitted':
        return (
          <ActionButton
            label="Cancel deposit"
            mode="contained-tonal"
            isDestructive
            loading={cancellation.isPending}
            onPress={() => setIsConfirming(true)}
          />
        );
      case 'Rejected':
        return (
          <ActionButton
            label="Fix and resubmit"
            onPress={() =>
              router.push({ pathname: '/deposit-check', params: { resubmitDepositId: depositId } })
            }
          />
        );
      default:
        return null;
    }
  }

  return (
    <ScreenLayout
      title="Deposit"
      headerAccessory={<MaskAmountsButton />}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={renderFooter()}
    >
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {(deposit) => (
          <ScreenScrollView onRefresh={query.refetch}>
            <DepositDetails deposit={deposit} />
          </ScreenScrollView>
        )}
      </QueryContent>
      {cancellation.error && (
        <Toast message={getCancelErrorMessage(cancellation.error)} onDismiss={cancellation.reset} />
      )}
      {isConfirming && (
        <ConfirmationSheet
          title="Cancel this deposit?"
          message="The back office won’t process the check. You can deposit it again later."
          confirmLabel="Yes, cancel it"
          dismissLabel="Keep deposit"
          onConfirm={() => cancellation.mutate()}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
}
