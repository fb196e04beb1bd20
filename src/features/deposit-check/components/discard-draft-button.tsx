import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { ActionButton } from '@/components/ui/buttons';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';

import type { DraftEditor } from '../hooks/use-draft-editor';
import { useLeaveFlow } from '../hooks/use-leave-flow';

export function DiscardDraftButton({ editor }: { editor: DraftEditor }): ReactElement {
  const leaveFlow = useLeaveFlow();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const message = editor.draft.isOutcomeUnknown
    ? 'This deposit may have reached your firm, and discarding the draft won’t cancel it. Look in Deposits before you deposit this check again.'
    : 'Its amounts and check photos will be deleted from this phone.';

  return (
    <>
      {hasFailed && <Banner tone="error" message="Couldn’t discard the draft. Try again." />}
      <ActionButton
        label="Discard draft"
        mode="text"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title="Discard this draft?"
          message={message}
          confirmLabel="Discard"
          dismissLabel="Keep draft"
          onConfirm={() => editor.discardDraft().then(leaveFlow, () => setHasFailed(true))}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
