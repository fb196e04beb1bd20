import type { ReactElement } from 'react';

import { ConfirmationSheet } from './ui/confirmation-sheet';

interface DiscardDraftSheetProps {
  /** Whether the draft may already have become a deposit. */
  isOutcomeUnknown: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function DiscardDraftSheet({
  isOutcomeUnknown,
  ...sheetProps
}: DiscardDraftSheetProps): ReactElement {
  const message = isOutcomeUnknown
    ? 'This deposit may have reached your firm, and discarding the draft won’t cancel it. Look in Deposits before you deposit this check again.'
    : 'Its amounts and check photos will be deleted from this phone.';
  return (
    <ConfirmationSheet
      title="Discard this draft?"
      message={message}
      confirmLabel="Yes, discard"
      dismissLabel="Keep draft"
      {...sheetProps}
    />
  );
}
