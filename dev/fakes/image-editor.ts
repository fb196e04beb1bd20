import type { ImageEditor } from '@/device/image-editor';

import type { FakeDisk } from './disk';

export function createFakeImageEditor(_disk: FakeDisk): ImageEditor {
  return null;
}
