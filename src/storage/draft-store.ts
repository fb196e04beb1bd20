import { fromByteArray, toByteArray } from 'base64-js';

import type { Dependencies } from '@/device/dependencies';
import type { DepositDraft } from '@/domain/deposit-draft';

import { createTaskQueue } from './task-queue';

export interface DraftListing {
  /** Newest first. */
  drafts: DepositDraft[];
  /** Drafts that cannot be decrypted or parsed. They stay in storage until they are deleted. */
  unreadableDraftIds: string[];
}

/** One advisor's drafts and check images, encrypted. docs/check-deposit.md gives the format. */
export interface DraftStore {
  listDrafts(): Promise<DraftListing>;
  saveDraft(draft: DepositDraft): Promise<void>;
  /** Deletes the draft, if it still exists, and its images. */
  deleteDraftAndImages(draftId: string): Promise<void>;
  /** Deletes a draft that became a deposit, and retains its images. */
  closeDraft(draftId: string): Promise<void>;
  /** Returns the ids that have images but no draft, and were first stored by `latestCreatedAt`. */
  listClosedDraftIds(latestCreatedAt: number): Promise<string[]>;
  /** Returns the new image's id. */
  saveImage(draftId: string, jpeg: Uint8Array): Promise<string>;
  readImage(draftId: string, imageId: string): Promise<Uint8Array>;
  deleteImage(draftId: string, imageId: string): Promise<void>;
}

/** When each draft was first stored, in milliseconds since the epoch, by draft id. */
type DraftIndex = Record<string, number>;

// Shared by every store, because they share the phone's storage.
const enqueueTask = createTaskQueue();

/** Makes `operation` wait for all earlier ones, so that none sees or overwrites a partial write. */
function serializeOperation<Arguments extends unknown[], Result>(
  operation: (...parameters: Arguments) => Promise<Result>,
): (...parameters: Arguments) => Promise<Result> {
  return (...parameters) => enqueueTask(() => operation(...parameters));
}

/** Names the advisor's encryption key in the secure store, and prefixes their drafts and images. */
export function getDraftNamespace(advisorId: string): string {
  return `deposit-drafts.v1.${advisorId}`;
}

export function createDraftStore(dependencies: Dependencies, advisorId: string): DraftStore {
  const { crashReporter, cryptography, fileStore, keyValueStore, secureStore } = dependencies;
  const namespace = getDraftNamespace(advisorId);
  const getRecordKey = (draftId: string): string => `${namespace}.${draftId}`;
  const getImageDirectory = (draftId: string): string => `${namespace}/${draftId}`;
  let encryptionKey: string | undefined;

  async function createEncryptionKey(): Promise<string> {
    const key = await cryptography.createKey();
    await secureStore.setItem(namespace, key);
    return key;
  }

  async function getEncryptionKey(): Promise<string> {
    encryptionKey ??= (await secureStore.getItem(namespace)) ?? (await createEncryptionKey());
    return encryptionKey;
  }

  async function readIndex(): Promise<DraftIndex> {
    return JSON.parse((await keyValueStore.getItem(namespace)) ?? '{}') as DraftIndex;
  }

  /** Runs before any other write, so that a crash leaves no data outside the index. */
  async function addToIndex(draftId: string): Promise<void> {
    const index = await readIndex();
    if (draftId in index) return;
    await keyValueStore.setItem(namespace, JSON.stringify({ ...index, [draftId]: Date.now() }));
  }

  async function readDraft(draftId: string, key: string): Promise<DepositDraft | null> {
    const record = await keyValueStore.getItem(getRecordKey(draftId));
    if (record === null) return null;
    const json = await cryptography.decrypt(toByteArray(record), key);
    return JSON.parse(new TextDecoder().decode(json)) as DepositDraft;
  }

  return {
    listDrafts: serializeOperation(async () => {
      const drafts: DepositDraft[] = [];
      const unreadableDraftIds: string[] = [];
      for (const draftId of Object.keys(await readIndex())) {
        const key = await getEncryptionKey();
        try {
          const draft = await readDraft(draftId, key);
          if (draft) drafts.push(draft);
        } catch (error) {
          crashReporter.reportError(error);
          unreadableDraftIds.push(draftId);
        }
      }
      drafts.sort((first, second) => second.updatedAt - first.updatedAt);
      return { drafts, unreadableDraftIds };
    }),

    saveDraft: serializeOperation(async (draft) => {
      const json = new TextEncoder().encode(JSON.stringify(draft));
      const encrypted = await cryptography.encrypt(json, await getEncryptionKey());
      await addToIndex(draft.id);
      await keyValueStore.setItem(getRecordKey(draft.id), fromByteArray(encrypted));
    }),

    deleteDraftAndImages: serializeOperation(async (draftId) => {
      await keyValueStore.removeItem(getRecordKey(draftId));
      await fileStore.deleteDirectory(getImageDirectory(draftId));
      const index = await readIndex();
      delete index[draftId];
      await keyValueStore.setItem(namespace, JSON.stringify(index));
    }),

    closeDraft: serializeOperation((draftId) => keyValueStore.removeItem(getRecordKey(draftId))),

    listClosedDraftIds: serializeOperation(async (latestCreatedAt) => {
      const draftIds: string[] = [];
      for (const [draftId, createdAt] of Object.entries(await readIndex())) {
        if (createdAt > latestCreatedAt) continue;
        if ((await keyValueStore.getItem(getRecordKey(draftId))) === null) draftIds.push(draftId);
      }
      return draftIds;
    }),

    saveImage: serializeOperation(async (draftId, jpeg) => {
      const imageId = cryptography.createUuid();
      const encrypted = await cryptography.encrypt(jpeg, await getEncryptionKey());
      await addToIndex(draftId);
      await fileStore.writeFile(`${getImageDirectory(draftId)}/${imageId}`, encrypted);
      return imageId;
    }),

    readImage: serializeOperation(async (draftId, imageId) => {
      const encrypted = await fileStore.readFile(`${getImageDirectory(draftId)}/${imageId}`);
      return cryptography.decrypt(encrypted, await getEncryptionKey());
    }),

    deleteImage: serializeOperation((draftId, imageId) =>
      fileStore.deleteFile(`${getImageDirectory(draftId)}/${imageId}`),
    ),
  };
}
