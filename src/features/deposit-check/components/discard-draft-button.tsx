import { useState, type ReactElement } from 'react';

import { DiscardDraftSheet } from '@/components/discard-draft-sheet';
import { Banner } from '@/components/ui/banner';
import { ActionButton } from '@/components/ui/buttons';

import type { DraftEditor } from '../hooks/use-draft-editor';
import { useLeaveFlow } from '../hooks/use-leave-flow';

export function DiscardDraftButton({ editor }: { editor: DraftEditor }): ReactElement {
  const leaveFlow = useLeaveFlow();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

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
        <DiscardDraftSheet
          isOutcomeUnknown={editor.draft.isOutcomeUnknown}
          onConfirm={() => editor.discardDraft().then(leaveFlow, () => setHasFailed(true))}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
