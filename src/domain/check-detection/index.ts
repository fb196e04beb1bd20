import { decode } from 'jpeg-js';

import { findEdges, type RgbaImage } from './edges';
import type { Corners } from './geometry';
import { findLines } from './lines';
import { findBestQuadrilateral } from './quadrilateral';

export type { RgbaImage } from './edges';
export type { Corners, Point } from './geometry';

/** Resize a photo to this width, in either orientation, before detection. */
export const DETECTION_THUMBNAIL_WIDTH = 128;

export type DetectionOptions = {
  /** Set to false to accept paper of any shape. Defaults to true. */
  isAspectRatioLimited?: boolean;
};

// Personal checks are 2.2 times as wide as tall and business checks up to 2.9, before perspective.
const MIN_ASPECT_RATIO = 1.7;
const MAX_ASPECT_RATIO = 3.3;
const MIN_AREA_RATIO = 0.06;

/**
 * Finds a check that lies across or along the image, tilted by up to 30 degrees. Returns its
 * corners in the image's pixels, or null when no outline has a check's shape.
 */
export function detectCheckCorners(
  image: RgbaImage,
  { isAspectRatioLimited = true }: DetectionOptions = {},
): Corners | null {
  const { horizontal, vertical } = findEdges(image);
  const minArea = MIN_AREA_RATIO * image.width * image.height;
  return findBestQuadrilateral(
    findLines(horizontal),
    findLines(vertical),
    (width, height) =>
      width * height >= minArea && (!isAspectRatioLimited || hasCheckAspectRatio(width, height)),
  );
}

/** Throws when `bytes` is not a JPEG. */
export function detectCheckCornersInJpeg(
  bytes: Uint8Array,
  options?: DetectionOptions,
): Corners | null {
  // Without `useTArray`, jpeg-js allocates a Node Buffer, which Hermes lacks.
  return detectCheckCorners(decode(bytes, { useTArray: true }), options);
}

function hasCheckAspectRatio(width: number, height: number): boolean {
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  return aspectRatio >= MIN_ASPECT_RATIO && aspectRatio <= MAX_ASPECT_RATIO;
}
