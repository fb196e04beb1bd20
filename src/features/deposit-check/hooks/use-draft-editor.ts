import { useRef, useState } from 'react';

import { useDependencies } from '@/device/dependencies';
import {
  createDraft,
  isDraftEmpty,
  type CheckSide,
  type DepositDraft,
} from '@/domain/deposit-draft';
import type { PreparedPhoto } from '@/queries/check-photos';
import { useDiscardDraft, useDraftStore, useSaveDraft } from '@/queries/deposit-drafts';

type SaveStatus = 'unsaved' | 'saved' | 'failed';

export interface DraftEditor {
  draft: DepositDraft;
  saveStatus: SaveStatus;
  /** Applies `changes` at once. Resolves to whether they were also stored, and never rejects. */
  updateDraft(changes: Partial<DepositDraft>): Promise<boolean>;
  /** Rejects, and changes nothing, when the image cannot be stored. */
  savePhoto(side: CheckSide, photo: PreparedPhoto, changes: Partial<DepositDraft>): Promise<void>;
  discardDraft(): Promise<void>;
}

/** Holds the open draft, and stores it on every change. */
export function useDraftEditor(initialFields: Partial<DepositDraft> = {}): DraftEditor {
  const { cryptography } = useDependencies();
  const store = useDraftStore();
  const saveMutation = useSaveDraft();
  const discardMutation = useDiscardDraft();
  const [draft, setDraft] = useState(() => createDraft(cryptography.createUuid(), initialFields));
  const [saveStatus, setSaveStatus] = useState<SaveStatus>(initialFields.id ? 'saved' : 'unsaved');
  // Photos and coordinates arrive asynchronously, and must not overwrite newer changes.
  const latestDraftRef = useRef(draft);
  const isDiscardedRef = useRef(false);

  async function updateDraft(changes: Partial<DepositDraft>): Promise<boolean> {
    if (isDiscardedRef.current) return false;
    const updatedDraft = { ...latestDraftRef.current, ...changes, updatedAt: Date.now() };
    latestDraftRef.current = updatedDraft;
    setDraft(updatedDraft);
    try {
      await saveMutation.mutateAsync(updatedDraft);
      setSaveStatus(isDraftEmpty(updatedDraft) ? 'unsaved' : 'saved');
      return true;
    } catch {
      setSaveStatus('failed');
      return false;
    }
  }

  return {
    draft,
    saveStatus,
    updateDraft,

    async savePhoto(side, { jpeg, width, height, corners, analysis }, changes) {
      const imageId = await store.saveImage(draft.id, jpeg);
      const { photos } = latestDraftRef.current;
      const photo = { imageId, width, height, corners, warnings: analysis?.warnings ?? null };
      const isSaved = await updateDraft({ ...changes, photos: { ...photos, [side]: photo } });
      const replacedPhoto = photos[side];
      if (!isSaved || !replacedPhoto) return;
      // If this fails, the file goes later with the draft's directory.
      await store.deleteImage(draft.id, replacedPhoto.imageId).catch(() => undefined);
    },

    async discardDraft() {
      isDiscardedRef.current = true;
      await discardMutation.mutateAsync(draft.id, {
        onError: () => (isDiscardedRef.current = false),
      });
    },
  };
}
