import { encode } from 'jpeg-js';

import type { ImageEditor } from '@/device/image-editor';

const THUMBNAIL_SIZE = { width: 192, height: 256 };
const CHECK_BOUNDS = { left: 16, right: 176, top: 92, bottom: 164 };

/** A light rectangle on a dark ground, in which corner detection finds a check. */
function encodeSchematicCheck(): Uint8Array {
  const { width, height } = THUMBNAIL_SIZE;
  const { left, right, top, bottom } = CHECK_BOUNDS;
  const data = new Uint8Array(width * height * 4).fill(60);
  for (let y = top; y < bottom; y += 1) {
    data.fill(230, (y * width + left) * 4, (y * width + right) * 4);
  }
  return new Uint8Array(encode({ width, height, data }).data);
}

/**
 * Needs no canvas: it reports the size that an edit would give, with the same small JPEG every
 * time. The preview replaces it with one that edits pixels.
 */
export function createFakeImageEditor(): ImageEditor {
  let jpeg: Uint8Array | undefined;
  return {
    async editImage(_uri, { size }) {
      jpeg ??= encodeSchematicCheck();
      return { jpeg, ...size };
    },
  };
}
