import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { summarizeDraft } from '@/domain/deposit-draft';
import { useDepositDrafts } from '@/queries/deposit-drafts';

/** Offers the most recently changed draft. The Deposits tab lists them all. */
export function ResumeDraftBanner(): ReactElement | null {
  const router = useRouter();
  const draft = useDepositDrafts().data?.[0];
  if (!draft) return null;
  const { title, progress } = summarizeDraft(draft);
  return (
    <Banner
      tone="primary"
      icon="file-document-edit-outline"
      title="Unfinished deposit"
      message={`${title} · ${progress}`}
      action={{
        label: 'Resume',
        onPress: () => router.push({ pathname: '/deposit-check', params: { draftId: draft.id } }),
      }}
    />
  );
}
