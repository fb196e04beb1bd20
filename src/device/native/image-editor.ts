import type { ImageEditor } from '../image-editor';

export function createNativeImageEditor(): ImageEditor {
  return null;
}
