import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, type Action } from '@/components/ui/banner';
import { ActionButton } from '@/components/ui/buttons';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { CheckSide, DepositDraft } from '@/domain/deposit-draft';
import { formatCents } from '@/domain/money';
import { parseTypedAmount } from '@/domain/typed-amount';
import type { DepositSubmission } from '@/queries/deposit-submission';
import { useIsOffline } from '@/store/connectivity';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme/metrics';

/** Submit appears where Review and Use photo were, so a double tap on those must not reach it. */
const ENABLE_DELAY_MS = 400;

interface SubmissionFooterProps {
  draft: DepositDraft;
  submission: DepositSubmission;
  onCapture: (side: CheckSide) => void;
  onEdit: () => void;
}

export function SubmissionFooter(props: SubmissionFooterProps): ReactElement {
  const { draft, submission } = props;
  // With a connection but no answer from the server, Submit stays enabled to ask it again.
  const isDeviceConnected = useAppSelector((state) => state.connectivity.isDeviceConnected);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.footer}>
      <SubmissionBanner {...props} />
      <ActionButton
        label={submission.isPending ? 'Submitting…' : getSubmitLabel(draft)}
        disabled={!isDeviceConnected || !hasDelayElapsed}
        loading={submission.isPending}
        onPress={() => submission.submitDraft(draft)}
      />
    </View>
  );
}

function getSubmitLabel(draft: DepositDraft): string {
  if (draft.isOutcomeUnknown) return 'Retry';
  const checkAmount = parseTypedAmount(draft.checkAmountText);
  return checkAmount === null ? 'Submit' : `Submit ${formatCents(checkAmount)}`;
}

function getFixAction({
  submission,
  onCapture,
  onEdit,
}: SubmissionFooterProps): Action | undefined {
  const fixStep = submission.refusal?.fixStep;
  if (!fixStep) return undefined;
  if (fixStep === 'amounts') return { label: 'Fix', onPress: onEdit };
  return { label: 'Retake', onPress: () => onCapture(fixStep) };
}

function SubmissionBanner(props: SubmissionFooterProps): ReactElement | null {
  const { draft, submission } = props;
  const isOffline = useIsOffline();
  if (submission.isRecovering) return <UnknownOutcomeBanner message="Asking your firm…" />;
  if (submission.isPending) return null;
  if (submission.refusal) {
    return (
      <Banner tone="error" message={submission.refusal.message} action={getFixAction(props)} />
    );
  }
  if (draft.isOutcomeUnknown) {
    return (
      <UnknownOutcomeBanner message="Your firm’s server didn’t confirm it. Retrying is safe: the check can’t be deposited twice." />
    );
  }
  if (!isOffline) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title="You can’t submit while offline"
      message="Your draft stays on this phone. Nothing is sent until you tap Submit."
    />
  );
}

function UnknownOutcomeBanner({ message }: { message: string }): ReactElement {
  const title = 'We don’t know if this went through';
  useAnnouncement(`${title}. ${message}`);
  return <Banner tone="warning" icon="help-circle-outline" title={title} message={message} />;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
