import type { FileStore } from '@/device/file-store';

import type { FakeDisk } from './disk';

export function createFakeFileStore(disk: FakeDisk): FileStore {
  async function removeDirectory(directory: string): Promise<void> {
    const paths = (await disk.listPaths()).filter((path) => path.startsWith(`${directory}/`));
    await Promise.all(paths.map(disk.remove));
  }

  return {
    async readFile(path) {
      const bytes = await disk.read<Uint8Array>(`documents/${path}`);
      if (!bytes) throw new Error(`File "${path}" does not exist`);
      return bytes;
    },
    writeFile: (path, bytes) => disk.write(`documents/${path}`, bytes),
    deleteFile: (path) => disk.remove(`documents/${path}`),
    deleteDirectory: (path) => removeDirectory(`documents/${path}`),
    clearPhotoCache: () => removeDirectory('photo-cache'),
  };
}
