import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { getMissingSides, type CheckSide, type DepositDraft } from '@/domain/deposit-draft';
import { useDepositSubmission } from '@/queries/deposit-submission';

import { useCaptureLocation } from './hooks/use-capture-location';
import { useDraftEditor } from './hooks/use-draft-editor';
import { AmountsStep } from './steps/amounts-step';
import { CaptureStep } from './steps/capture-step';
import { ConfirmationStep } from './steps/confirmation-step';
import { ReviewStep } from './steps/review-step';

type FormStepName = 'amounts' | 'review';

interface CaptureStepState {
  name: 'capture';
  side: CheckSide;
  /** Where Back leads. */
  origin: FormStepName;
  /** Where the flow goes once it has both photos. */
  destination: FormStepName;
}

type Step = { name: FormStepName; accountSearch?: string } | CaptureStepState;

interface DepositFlowProps {
  initialFields?: Partial<DepositDraft>;
  /** Opens the account picker with this search text. */
  initialAccountSearch?: string;
}

/** Owns one draft, and moves it through the steps. */
export function DepositFlow({
  initialFields,
  initialAccountSearch,
}: DepositFlowProps): ReactElement {
  const editor = useDraftEditor(initialFields);
  const { draft, updateDraft } = editor;
  const submission = useDepositSubmission((isOutcomeUnknown) => updateDraft({ isOutcomeUnknown }));
  const [step, setStep] = useState<Step>({ name: 'amounts', accountSearch: initialAccountSearch });

  const requestLocation = useCaptureLocation((coordinates) => {
    // Saving after submission has begun would bring a closed draft back.
    if (!submission.isPending && !submission.receipt) void updateDraft({ coordinates });
  });

  const checkEarlierAttempt = useEffectEvent(() => {
    if (draft.isOutcomeUnknown) submission.checkOutcome(draft);
  });
  useEffect(() => checkEarlierAttempt(), []);

  function startReview(): void {
    submission.clearRefusal();
    const [side] = getMissingSides(draft);
    if (side) setStep({ name: 'capture', side, origin: 'amounts', destination: 'review' });
    else setStep({ name: 'review' });
  }

  function startCapture(side: CheckSide, origin: FormStepName): void {
    setStep({ name: 'capture', side, origin, destination: origin });
  }

  function finishCapture(captureStep: CaptureStepState): void {
    submission.clearRefusal();
    if (!draft.coordinates) requestLocation();
    const side = getMissingSides(draft).find((missingSide) => missingSide !== captureStep.side);
    setStep(side ? { ...captureStep, side } : { name: captureStep.destination });
  }

  if (submission.receipt) return <ConfirmationStep receipt={submission.receipt} />;
  switch (step.name) {
    case 'amounts':
      return (
        <AmountsStep
          editor={editor}
          initialAccountSearch={step.accountSearch}
          refusal={submission.refusal}
          onCapture={(side) => startCapture(side, 'amounts')}
          onReview={startReview}
        />
      );
    case 'capture':
      return (
        <CaptureStep
          key={step.side}
          side={step.side}
          editor={editor}
          onBack={() => setStep({ name: step.origin })}
          onSaved={() => finishCapture(step)}
        />
      );
    case 'review':
      return (
        <ReviewStep
          editor={editor}
          submission={submission}
          onCapture={(side) => startCapture(side, 'review')}
          onEdit={() => setStep({ name: 'amounts' })}
        />
      );
  }
}
