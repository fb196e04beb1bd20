import type { FileStore } from '../file-store';

export function createNativeFileStore(): FileStore {
  return null;
}
