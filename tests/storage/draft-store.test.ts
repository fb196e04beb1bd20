import { createFakeCrashReporter } from '@dev/fakes/crash-reporter';
import { createFakeCryptography } from '@dev/fakes/cryptography';
import { createMemoryDisk } from '@dev/fakes/disk';
import { createFakeFileStore } from '@dev/fakes/file-store';
import { createFakeKeyValueStore, createFakeSecureStore } from '@dev/fakes/key-value-store';
import { buildDraft, buildPhoto, storeDraft } from '@tests/support/drafts';
import { toByteArray } from 'base64-js';

import { createDraftStore } from '@/storage/draft-store';

import storedDraftV1 from './stored-draft-v1.json';

let disk, device, store;

beforeEach(() => {
  disk = createMemoryDisk();
  device = {
    crashReporter: createFakeCrashReporter(),
    cryptography: createFakeCryptography(),
    fileStore: createFakeFileStore(disk),
    keyValueStore: createFakeKeyValueStore(disk),
    secureStore: createFakeSecureStore(disk),
  };
  store = createDraftStore(device, '1');
});

async function listReadableDrafts(draftStore) {
  return (await draftStore.listDrafts()).drafts;
}

async function readFrontImage(draftStore, { id, photos }) {
  return new TextDecoder().decode(await draftStore.readImage(id, photos.front.imageId));
}

test('a draft stored in format version 1 still reads', async () => {
  for (const storeName of ['secureStore', 'keyValueStore']) {
    for (const [key, value] of Object.entries(storedDraftV1[storeName])) {
      await device[storeName].setItem(key, value);
    }
  }
  for (const [path, base64] of Object.entries(storedDraftV1.base64Files)) {
    await device.fileStore.writeFile(path, toByteArray(base64));
  }

  const [draft] = await listReadableDrafts(store);

  const photo = buildPhoto({ imageId: expect.any(String) });
  expect(draft).toEqual(
    buildDraft({
      checkNumber: '1042',
      coordinates: { latitude: 37.5, longitude: -122.25 },
      photos: { front: photo, back: photo },
      updatedAt: 1_799_500_000_000,
    }),
  );
  expect(await readFrontImage(store, draft)).toBe('front pixels');
});

test('a new launch lists the drafts, newest first', async () => {
  const olderDraft = await storeDraft(store, { id: 'older', updatedAt: 1 });
  const newerDraft = await storeDraft(store, { id: 'newer', updatedAt: 2 });

  expect(await listReadableDrafts(createDraftStore(device, '1'))).toEqual([newerDraft, olderDraft]);
});

test('neither a draft nor its images are stored in plaintext or base64', async () => {
  await storeDraft(store);

  const values = await Promise.all((await disk.listPaths()).map(disk.read));

  const contents = values.flatMap((value) => [Buffer.from(value), Buffer.from(value, 'base64')]);
  expect(contents.join()).not.toMatch(/Alvarez|pixels/);
});

test('a second advisor sees no draft and no image', async () => {
  const draft = await storeDraft(store);
  const otherStore = createDraftStore(device, '2');

  expect(await listReadableDrafts(otherStore)).toEqual([]);
  await expect(readFrontImage(otherStore, draft)).rejects.toThrow();
});

describe('an unreadable draft', () => {
  beforeEach(async () => {
    await storeDraft(store, { id: 'corrupt' });
    await device.keyValueStore.setItem('deposit-drafts.v1.1.corrupt', 'AAAA');
  });

  test('is listed by id beside the readable drafts', async () => {
    const intactDraft = await storeDraft(store, { id: 'intact' });

    expect(await store.listDrafts()).toEqual({
      drafts: [intactDraft],
      unreadableDraftIds: ['corrupt'],
    });
  });

  test('is reported as an error', async () => {
    await store.listDrafts();

    expect(device.crashReporter.reportedErrors).toHaveLength(1);
  });
});

test('a secure store failure does not replace the key', async () => {
  const draft = await storeDraft(store);
  const relaunchedStore = createDraftStore(device, '1');
  jest.spyOn(device.secureStore, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(relaunchedStore.listDrafts()).rejects.toThrow('Keychain is locked');
  expect(await listReadableDrafts(relaunchedStore)).toEqual([draft]);
});

test('concurrent first saves keep every draft', async () => {
  const drafts = ['a', 'b', 'c'].map((id) => buildDraft({ id }));

  await Promise.all(drafts.map((draft) => createDraftStore(device, '1').saveDraft(draft)));

  expect(await listReadableDrafts(store)).toEqual(drafts);
});

test('deleting a draft leaves nothing of it', async () => {
  await storeDraft(store);

  await store.deleteDraftAndImages('draft-1');

  expect((await disk.listPaths()).join()).not.toContain('draft-1');
  expect(await store.listClosedDraftIds(Infinity)).toEqual([]);
});

test('closing a draft retains its images', async () => {
  const draft = await storeDraft(store);

  await store.closeDraft(draft.id);

  expect(await listReadableDrafts(store)).toEqual([]);
  expect(await readFrontImage(store, draft)).toBe('front pixels');
});

test('an open draft is never listed as closed', async () => {
  await storeDraft(store, { id: 'open' });
  await storeDraft(store, { id: 'closed' });
  await store.closeDraft('closed');

  expect(await store.listClosedDraftIds(Infinity)).toEqual(['closed']);
});
