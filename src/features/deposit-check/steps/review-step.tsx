import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AllocationList } from '@/components/allocation-list';
import { MainAmountText } from '@/components/ui/amount-text';
import { LinkButton } from '@/components/ui/buttons';
import { Overline, Section } from '@/components/ui/headings';
import { ListGroup } from '@/components/ui/list-group';
import { DetailRow } from '@/components/ui/list-row';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { useDependencies } from '@/device/dependencies';
import type { CheckSide } from '@/domain/deposit-draft';
import { parseTypedAmount } from '@/domain/typed-amount';
import { useClients } from '@/queries/clients';
import { useDepositSchedule } from '@/queries/deposit-schedule';
import type { DepositSubmission } from '@/queries/deposit-submission';
import { useAdvisor } from '@/store/session';

import { CheckNumberRow } from '../components/check-number-row';
import { CheckNumberSheet } from '../components/check-number-sheet';
import { CheckPhotos } from '../components/check-photos';
import { DraftWarnings } from '../components/draft-warnings';
import { SaveFailureBanner } from '../components/save-failure-banner';
import { StepLayout } from '../components/step-layout';
import { SubmissionFooter } from '../components/submission-footer';
import type { DraftEditor } from '../hooks/use-draft-editor';
import { formatCutoffTime, formatProcessingDate } from '../labels';

interface ReviewStepProps {
  editor: DraftEditor;
  submission: DepositSubmission;
  onCapture: (side: CheckSide) => void;
  onEdit: () => void;
}

export function ReviewStep({ editor, ...footerProps }: ReviewStepProps): ReactElement {
  const { submission, onCapture, onEdit } = footerProps;
  const { draft } = editor;
  const { isPending } = submission;
  const { haptics } = useDependencies();
  const { policy } = useAdvisor();
  const clientsQuery = useClients();
  const scheduleQuery = useDepositSchedule();
  const [isEditingCheckNumber, setIsEditingCheckNumber] = useState(false);
  // A date that could not be refreshed may be past its cut-off.
  const processingDate = scheduleQuery.error ? undefined : scheduleQuery.data?.processingDate;

  // A refusal can mean that a restriction or the open tax years changed since they were loaded.
  const handleRefusal = useEffectEvent(() => {
    haptics.playError();
    void clientsQuery.refetch();
    void scheduleQuery.refetch();
  });
  const isRefused = submission.refusal !== null;
  useEffect(() => {
    if (isRefused) handleRefusal();
  }, [isRefused]);

  return (
    <StepLayout
      title="Review"
      stepNumber={3}
      onBack={() => !isPending && onEdit()}
      footer={<SubmissionFooter draft={draft} {...footerProps} />}
    >
      <ScreenScrollView onRefresh={scheduleQuery.refetch}>
        <SaveFailureBanner editor={editor} />
        <View>
          <Overline align="center">Check amount</Overline>
          <MainAmountText
            cents={parseTypedAmount(draft.checkAmountText)}
            align="center"
            isAlwaysVisible
          />
        </View>
        <CheckPhotos draft={draft} isDisabled={isPending} onCapture={onCapture} />
        <DraftWarnings draft={draft} />
        <Section
          title="Deposit to"
          accessory={<LinkButton label="Edit" disabled={isPending} onPress={onEdit} />}
        >
          <AllocationList allocations={draft.allocations} isAlwaysVisible />
        </Section>
        <ListGroup>
          <CheckNumberRow
            checkNumber={draft.checkNumber}
            disabled={isPending}
            onPress={() => setIsEditingCheckNumber(true)}
          />
          <DetailRow
            label="Processing date"
            value={processingDate ? formatProcessingDate(processingDate) : 'Set when you submit'}
          />
          <DetailRow label="Daily cut-off" value={formatCutoffTime(policy.depositCutoffTime)} />
          <DetailRow label="Location" value={draft.coordinates ? 'Included' : 'Not included'} />
        </ListGroup>
      </ScreenScrollView>
      {isEditingCheckNumber && (
        <CheckNumberSheet
          checkNumber={draft.checkNumber}
          onSave={(checkNumber) => void editor.updateDraft({ checkNumber })}
          onDismiss={() => setIsEditingCheckNumber(false)}
        />
      )}
    </StepLayout>
  );
}
