import { useState, type ReactElement } from 'react';

import { DiscardDraftSheet } from '@/components/discard-draft-sheet';
import { Banner } from '@/components/ui/banner';
import { formatCount } from '@/domain/numbers';
import { useDiscardDraft, useUnreadableDraftIds } from '@/queries/deposit-drafts';

/** Counts the drafts that cannot be read, and discards them one at a time. */
export function UnreadableDraftBanner(): ReactElement | null {
  const draftIds = useUnreadableDraftIds().data ?? [];
  const discardMutation = useDiscardDraft();
  const [isConfirming, setIsConfirming] = useState(false);
  const [draftId] = draftIds;
  if (draftId === undefined) return null;
  return (
    <>
      <Banner
        tone="error"
        icon="file-alert-outline"
        title={`${formatCount(draftIds.length, 'draft')} can’t be opened`}
        message={
          discardMutation.isError
            ? 'Couldn’t discard the draft. Try again.'
            : 'If a check you started isn’t listed below, start its deposit again.'
        }
        action={{ label: 'Discard', onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <DiscardDraftSheet
          isOutcomeUnknown
          onConfirm={() => discardMutation.mutate(draftId)}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
