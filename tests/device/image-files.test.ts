import { ImageManipulator } from 'expo-image-manipulator';

import { createNativeFileStore } from '@/device/native/file-store';
import { createNativeImageEditor } from '@/device/native/image-editor';

const mockEntries = new Map();

jest.mock('expo-file-system', () => {
  function Entry(...segments) {
    const path = segments.join('/');
    return {
      exists: mockEntries.has(path),
      bytes: async () => mockEntries.get(path),
      create: () => mockEntries.set(path, null),
      write: (bytes) => mockEntries.set(path, bytes),
      delete() {
        if (!mockEntries.delete(path)) throw new Error(`"${path}" does not exist`);
      },
    };
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'cache', document: 'documents' } };
});

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => mockEntries.clear());

describe('image editor', () => {
  const region = { originX: 10, originY: 20, width: 2400, height: 1200 };
  const size = { width: 1920, height: 960 };
  let operations;

  beforeEach(() => {
    operations = [];
    const image = {
      async saveAsync() {
        mockEntries.set('edited.jpg', Uint8Array.of(1));
        return { uri: 'edited.jpg', width: 1920, height: 960 };
      },
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue({
      rotate: (degrees) => operations.push({ degrees }),
      crop: (rectangle) => operations.push(rectangle),
      resize: (size) => operations.push(size),
      renderAsync: async () => image,
      release: jest.fn(),
    });
  });

  test('it rotates, then crops, then resizes', async () => {
    const edits = { rotationDegrees: 90, region, size };

    await createNativeImageEditor().editImage('photo.jpg', edits);

    expect(operations).toEqual([{ degrees: 90 }, region, size]);
  });

  test('it reduces a thumbnail by halves', async () => {
    await createNativeImageEditor().editImage('photo.jpg', { size: { width: 128, height: 171 } });

    expect(operations.map(({ width }) => width)).toEqual([1024, 512, 256, 128]);
  });

  test('it returns the bytes with their size', async () => {
    const image = await createNativeImageEditor().editImage('photo.jpg', { size });

    expect(image).toEqual({ jpeg: Uint8Array.of(1), ...size });
  });

  test('it leaves no unencrypted file', async () => {
    await createNativeImageEditor().editImage('photo.jpg', { size });

    expect(mockEntries.size).toBe(0);
  });
});

describe('file store', () => {
  const fileStore = createNativeFileStore();

  test('files go in the document directory', async () => {
    await fileStore.writeFile('drafts/image', Uint8Array.of(7));

    expect([...mockEntries]).toEqual([['documents/drafts/image', Uint8Array.of(7)]]);
  });

  test('deleting a missing file succeeds', async () => {
    await expect(fileStore.deleteFile('missing')).resolves.toBeUndefined();
  });

  test('clearing the photo cache deletes only the two photo directories', async () => {
    for (const name of ['Camera', 'ImageManipulator', 'Fonts']) {
      mockEntries.set(`cache/${name}`, {});
    }

    await fileStore.clearPhotoCache();

    expect([...mockEntries.keys()]).toEqual(['cache/Fonts']);
  });
});
