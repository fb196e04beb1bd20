import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { EditedImage, ImageEditor } from '../image-editor';

const JPEG_QUALITY = 0.85;
/**
 * Android resizes bilinearly, which skips most pixels in one large reduction and turns a desk's
 * texture into noise. Halving through these widths averages the pixels instead.
 */
const INTERMEDIATE_WIDTHS = [1024, 512, 256];

/** The library encodes only to an unencrypted file, so that file is deleted once it is read. */
async function encodeJpeg(image: ImageRef): Promise<EditedImage> {
  const { uri, width, height } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  const file = new File(uri);
  const jpeg = await file.bytes().finally(() => file.delete());
  return { jpeg, width, height };
}

export function createNativeImageEditor(): ImageEditor {
  return {
    async editImage(uri, { rotationDegrees, region, size }) {
      const context = ImageManipulator.manipulate(uri);
      if (rotationDegrees) context.rotate(rotationDegrees);
      if (region) context.crop(region);
      for (const width of INTERMEDIATE_WIDTHS) {
        if (width > size.width) context.resize({ width });
      }
      context.resize(size);
      try {
        return await encodeJpeg(await context.renderAsync());
      } finally {
        context.release();
      }
    },
  };
}
