import type { AxiosInstance } from 'axios';
import { fromByteArray } from 'base64-js';

import type { Schemas } from './types';

export function toJpegDataUri(jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(jpeg)}`;
}

/** Images go as data URIs, so an upload writes no unencrypted file. */
function buildForm(images: Record<string, Uint8Array>, metadata: object): FormData {
  const form = new FormData();
  form.append('metadata', JSON.stringify(metadata));
  for (const [fieldName, jpeg] of Object.entries(images)) {
    const part = { uri: toJpegDataUri(jpeg), name: `${fieldName}.jpg`, type: 'image/jpeg' };
    // The DOM's type for FormData does not include React Native's file parts.
    form.append(fieldName, part as unknown as Blob);
  }
  return form;
}

export async function postImageAnalysis(
  api: AxiosInstance,
  image: Uint8Array,
  metadata: Schemas['ImageAnalysisMetadata'],
  signal: AbortSignal,
): Promise<Schemas['ImageAnalysis']> {
  const { data } = await api.postForm<Schemas['ImageAnalysis']>(
    '/deposits/image-analysis',
    buildForm({ image }, metadata),
    { signal },
  );
  return data;
}

export async function postDeposit(
  api: AxiosInstance,
  idempotencyKey: string,
  images: Record<'frontImage' | 'backImage', Uint8Array>,
  metadata: Schemas['DepositMetadata'],
): Promise<Schemas['Deposit']> {
  const form = buildForm(images, metadata);
  const headers = { 'Idempotency-Key': idempotencyKey };
  const { data } = await api.postForm<Schemas['Deposit']>('/deposits', form, { headers });
  return data;
}

/** Returns the deposit that `idempotencyKey` created, or null when the server has none. */
export async function findDeposit(
  api: AxiosInstance,
  idempotencyKey: string,
): Promise<Schemas['Deposit'] | null> {
  const { data } = await api.get<Schemas['DepositList']>('/deposits', {
    params: { idempotencyKey },
  });
  return data.items.find((deposit) => deposit.idempotencyKey === idempotencyKey) ?? null;
}
