import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../file-store';

/** Where expo-camera and expo-image-manipulator write. Each recreates its directory. */
const PHOTO_CACHE_DIRECTORY_NAMES = ['Camera', 'ImageManipulator'];

function deleteEntry(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export function createNativeFileStore(): FileStore {
  return {
    readFile: async (path) => new File(Paths.document, path).bytes(),
    async writeFile(path, bytes) {
      const file = new File(Paths.document, path);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    },
    deleteFile: async (path) => deleteEntry(new File(Paths.document, path)),
    deleteDirectory: async (path) => deleteEntry(new Directory(Paths.document, path)),
    async clearPhotoCache() {
      for (const name of PHOTO_CACHE_DIRECTORY_NAMES) deleteEntry(new Directory(Paths.cache, name));
    },
  };
}
