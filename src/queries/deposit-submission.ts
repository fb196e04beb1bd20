import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useApi } from '@/api/context';
import { findDeposit, postDeposit } from '@/api/deposit-requests';
import { ApiError, getErrorMessage, hasErrorCode } from '@/api/errors';
import type { Schemas } from '@/api/types';
import type { CheckSide, DepositDraft } from '@/domain/deposit-draft';
import { buildDepositMetadata } from '@/domain/deposit-metadata';
import { describeRefusal, type Refusal } from '@/domain/deposit-refusals';
import { useIsOffline } from '@/store/connectivity';

import { DRAFTS_QUERY_KEY, useDraftStore } from './deposit-drafts';
import { DEPOSITS_QUERY_KEY } from './deposits';

export interface Receipt {
  deposit: Schemas['Deposit'];
  /** An earlier attempt created the deposit, so it lacks any change made since. */
  wasSubmittedEarlier: boolean;
}

export interface DepositSubmission {
  /** Does nothing while another call is pending. */
  submitDraft(draft: DepositDraft): void;
  /** Asks whether an earlier attempt created a deposit, and sends nothing. */
  checkOutcome(draft: DepositDraft): void;
  clearRefusal(): void;
  isPending: boolean;
  /** The upload ended without an answer, and the deposit is being looked up. */
  isRecovering: boolean;
  receipt: Receipt | null;
  refusal: Refusal | null;
}

class UnreadableImageError extends Error {
  constructor(readonly side: CheckSide) {
    super(`The stored image for side "${side}" is missing or cannot be decrypted`);
  }
}

/** Whether the request may have been carried out: a 5xx can follow the server's commit. */
function isInconclusive(error: unknown): boolean {
  return !(error instanceof ApiError) || error.status === null || error.status >= 500;
}

/** Returns null when no response arrived, which the offline and unknown-outcome states cover. */
function describeFailure(error: Error): Refusal | null {
  if (error instanceof UnreadableImageError) {
    return { message: `The ${error.side} photo can’t be opened. Retake it.`, fixStep: error.side };
  }
  const retryRefusal = { message: getErrorMessage(error), fixStep: null };
  if (!(error instanceof ApiError)) return retryRefusal;
  return error.status === null ? null : (describeRefusal(error.body) ?? retryRefusal);
}

/** `setOutcomeUnknown` stores the draft's flag, so that it outlives a crash during the upload. */
export function useDepositSubmission(
  setOutcomeUnknown: (isOutcomeUnknown: boolean) => Promise<unknown>,
): DepositSubmission {
  const api = useApi();
  const store = useDraftStore();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const [isRecovering, setIsRecovering] = useState(false);
  // A second tap can arrive before the render that shows the first as pending.
  const isRunningRef = useRef(false);

  async function findEarlierDeposit(draft: DepositDraft): Promise<Receipt | null> {
    const deposit = await findDeposit(api, draft.id);
    return deposit && { deposit, wasSubmittedEarlier: true };
  }

  async function readImage({ id, photos }: DepositDraft, side: CheckSide): Promise<Uint8Array> {
    const photo = photos[side];
    const jpeg = photo && (await store.readImage(id, photo.imageId).catch(() => null));
    if (!jpeg) throw new UnreadableImageError(side);
    return jpeg;
  }

  async function recoverFromError(draft: DepositDraft, error: unknown): Promise<Receipt> {
    const wasSubmittedEarlier = hasErrorCode(error, 'idempotency_conflict');
    if (!isInconclusive(error) && !wasSubmittedEarlier) {
      await setOutcomeUnknown(false);
      throw error;
    }
    setIsRecovering(true);
    const deposit = await findDeposit(api, draft.id).catch(() => null);
    setIsRecovering(false);
    if (!deposit) throw error;
    return { deposit, wasSubmittedEarlier };
  }

  async function sendDraft(draft: DepositDraft): Promise<Receipt> {
    // While the server is unreachable this lookup fails, and so blocks the upload.
    const earlierReceipt =
      (draft.isOutcomeUnknown || isOffline) && (await findEarlierDeposit(draft));
    if (earlierReceipt) return earlierReceipt;

    const metadata = buildDepositMetadata(draft);
    const frontImage = await readImage(draft, 'front');
    const backImage = await readImage(draft, 'back');
    await setOutcomeUnknown(true);
    try {
      const deposit = await postDeposit(api, draft.id, { frontImage, backImage }, metadata);
      return { deposit, wasSubmittedEarlier: false };
    } catch (error) {
      return recoverFromError(draft, error);
    }
  }

  const mutation = useMutation({
    mutationFn: (getReceipt: () => Promise<Receipt | null>) => getReceipt(),
    async onSuccess(receipt) {
      if (!receipt) return;
      // A draft that fails to close keeps its flag, and resolves when it is next opened.
      await store.closeDraft(receipt.deposit.idempotencyKey).catch(() => undefined);
      void queryClient.invalidateQueries({ queryKey: DRAFTS_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: DEPOSITS_QUERY_KEY });
    },
    onSettled: () => void (isRunningRef.current = false),
  });

  function runExclusively(getReceipt: () => Promise<Receipt | null>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutation.mutate(getReceipt);
  }

  return {
    submitDraft: (draft) => runExclusively(() => sendDraft(draft)),
    checkOutcome: (draft) => runExclusively(() => findEarlierDeposit(draft).catch(() => null)),
    clearRefusal() {
      if (mutation.isError) mutation.reset();
    },
    isPending: mutation.isPending,
    isRecovering,
    receipt: mutation.data ?? null,
    refusal: mutation.error && describeFailure(mutation.error),
  };
}
