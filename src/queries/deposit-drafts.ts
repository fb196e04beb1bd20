import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { toJpegDataUri } from '@/api/deposit-requests';
import { useDependencies } from '@/device/dependencies';
import { isDraftEmpty, type DepositDraft } from '@/domain/deposit-draft';
import { createDraftStore, type DraftListing, type DraftStore } from '@/storage/draft-store';
import { useAdvisor } from '@/store/session';

import type { DataQuery } from './data-query';

export const DRAFTS_QUERY_KEY = ['deposit-drafts'];

export function useDraftStore(): DraftStore {
  const dependencies = useDependencies();
  const advisorId = useAdvisor().id;
  return useMemo(() => createDraftStore(dependencies, advisorId), [dependencies, advisorId]);
}

function useDraftListing<Data>(select: (listing: DraftListing) => Data): DataQuery<Data> {
  const store = useDraftStore();
  return useQuery({ queryKey: DRAFTS_QUERY_KEY, queryFn: () => store.listDrafts(), select });
}

/** The advisor's drafts on this phone, most recently changed first. */
export function useDepositDrafts(): DataQuery<DepositDraft[]> {
  return useDraftListing(({ drafts }) => drafts);
}

export function useUnreadableDraftIds(): DataQuery<string[]> {
  return useDraftListing(({ unreadableDraftIds }) => unreadableDraftIds);
}

/** Stores a draft, or deletes it once it is empty. */
export function useSaveDraft(): UseMutationResult<void, Error, DepositDraft> {
  const store = useDraftStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (draft) =>
      isDraftEmpty(draft) ? store.deleteDraftAndImages(draft.id) : store.saveDraft(draft),
    // This runs on every keystroke, and a refetch would decrypt every draft.
    onSuccess: (_result, draft) =>
      queryClient.setQueryData<DraftListing>(DRAFTS_QUERY_KEY, (listing) => {
        if (!listing) return undefined;
        const otherDrafts = listing.drafts.filter(({ id }) => id !== draft.id);
        return { ...listing, drafts: isDraftEmpty(draft) ? otherDrafts : [draft, ...otherDrafts] };
      }),
  });
}

/** Deletes a draft and its images. Its variable is the draft's id. */
export function useDiscardDraft(): UseMutationResult<void, Error, string> {
  const store = useDraftStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (draftId) => store.deleteDraftAndImages(draftId),
    onSettled: () => queryClient.invalidateQueries({ queryKey: DRAFTS_QUERY_KEY }),
  });
}

/** A draft's image as a data URI, decrypted in memory only. */
export function useDraftImageUri(draftId: string, imageId: string): DataQuery<string> {
  const store = useDraftStore();
  return useQuery({
    queryKey: ['draft-image', draftId, imageId],
    queryFn: async () => toJpegDataUri(await store.readImage(draftId, imageId)),
    staleTime: Infinity,
  });
}
