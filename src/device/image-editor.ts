import type { Rectangle, Size } from '@/domain/check-crop';

/** Applied in this order: rotate, crop, resize. */
export interface ImageEdits {
  /** Clockwise, in multiples of 90. */
  rotationDegrees?: number;
  /** Whole pixels inside the rotated image. */
  region?: Rectangle;
  /** Whole pixels: for a fractional height iOS adds a translucent row, which looks like an edge. */
  size: Size;
}

export interface EditedImage extends Size {
  jpeg: Uint8Array;
}

export interface ImageEditor {
  editImage(uri: string, edits: ImageEdits): Promise<EditedImage>;
}
