import type { Camera } from '@/device/camera';

import type { FakeDisk } from './disk';

export function createFakeCamera(_disk: FakeDisk): Camera {
  return null;
}
