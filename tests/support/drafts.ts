import { buildAccount } from '@dev/fake-api/responses/clients';

import { createAllocation } from '@/domain/deposit-allocations';
import { createDraft } from '@/domain/deposit-draft';

export function buildAllocation(fields = {}) {
  return { ...createAllocation(buildAccount(), 'Margaret Alvarez'), amountText: '500', ...fields };
}

/** $300 and $200, for two clients. */
export function buildSplitAllocations() {
  return [
    buildAllocation({ amountText: '300' }),
    buildAllocation({ accountId: '21', clientId: '2', amountText: '200' }),
  ];
}

export function buildCorners(left, top, right, bottom) {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

export function buildPhoto(fields = {}) {
  const corners = buildCorners(90, 90, 1830, 890);
  return { imageId: 'image-1', width: 1920, height: 980, corners, warnings: [], ...fields };
}

/** A $500 check for one account, with both photos. */
export function buildDraft(fields = {}) {
  return createDraft('draft-1', {
    checkAmountText: '500',
    allocations: [buildAllocation()],
    photos: { front: buildPhoto(), back: buildPhoto() },
    ...fields,
  });
}

/** Stores `buildDraft(fields)` with an image for each side. */
export async function storeDraft(store, fields = {}) {
  const { id } = buildDraft(fields);
  const storePhoto = async (text) =>
    buildPhoto({ imageId: await store.saveImage(id, new TextEncoder().encode(text)) });
  const photos = { front: await storePhoto('front pixels'), back: await storePhoto('back pixels') };
  const draft = buildDraft({ photos, ...fields });
  await store.saveDraft(draft);
  return draft;
}
