import type { FakeCamera } from '@dev/fakes/camera';

import type { ImageEditor } from '@/device/image-editor';

const JPEG_OPTIONS = { type: 'image/jpeg', quality: 0.85 };

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Shows the fake camera a queued image, or else a sample check from the dev server. */
export function createPhotoLoader(apiUrl: string): FakeCamera['loadPhoto'] {
  return async (side, queuedImageUri) => {
    const blob = await fetchBlob(queuedImageUri ?? `${apiUrl}/dev/sample-checks/${side}`);
    const { width, height } = await createImageBitmap(blob);
    return { uri: URL.createObjectURL(blob), width, height };
  };
}

function rotateImage(image: ImageBitmap, degrees: number): OffscreenCanvas {
  const { width, height } = image;
  const canvas =
    degrees % 180 === 0 ? new OffscreenCanvas(width, height) : new OffscreenCanvas(height, width);
  const context = canvas.getContext('2d')!;
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.drawImage(image, -width / 2, -height / 2);
  return canvas;
}

export function createCanvasImageEditor(): ImageEditor {
  return {
    async editImage(uri, { rotationDegrees = 0, region, size }) {
      const { width, height } = size;
      const rotated = rotateImage(await createImageBitmap(await fetchBlob(uri)), rotationDegrees);
      const scale = width / (region ?? rotated).width;
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d')!;
      context.imageSmoothingQuality = 'high';
      context.scale(scale, scale);
      context.drawImage(rotated, -(region?.originX ?? 0), -(region?.originY ?? 0));
      const blob = await canvas.convertToBlob(JPEG_OPTIONS);
      return { jpeg: new Uint8Array(await blob.arrayBuffer()), width, height };
    },
  };
}
