import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/api/context';
import { findDeposit } from '@/api/deposit-requests';
import { useDependencies } from '@/device/dependencies';
import { areImagesExpired, IMAGE_RETENTION_MS } from '@/domain/image-retention';

import { useDraftStore } from './deposit-drafts';

const RETENTION_INTERVAL_MS = 60 * 60 * 1000;

/** While mounted, deletes the images of each deposit whose final status is 30 days old. */
export function useImageRetention(): void {
  const api = useApi();
  const store = useDraftStore();
  const { fileStore } = useDependencies();

  // A crash during capture leaves an unencrypted photo behind.
  useEffect(() => void fileStore.clearPhotoCache(), [fileStore]);

  useQuery({
    queryKey: ['image-retention'],
    async queryFn() {
      const now = Date.now();
      for (const draftId of await store.listClosedDraftIds(now - IMAGE_RETENTION_MS)) {
        const deposit = await findDeposit(api, draftId);
        if (!deposit || areImagesExpired(deposit, now)) await store.deleteDraftAndImages(draftId);
      }
      return null;
    },
    staleTime: RETENTION_INTERVAL_MS,
    refetchInterval: RETENTION_INTERVAL_MS,
  });
}
