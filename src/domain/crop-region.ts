import {
  clampValue,
  measureCheck,
  MIN_CHECK_WIDTH,
  scaleCorners,
  scaleToWidth,
  translateCorners,
  type CheckCrop,
  type Rectangle,
  type Size,
} from './check-crop';
import type { Corners, Point } from './check-detection/geometry';

const UPLOAD_WIDTH = 1920;
/** The margin kept around the check, as a fraction of its width, in case a corner is inside it. */
const PADDING_RATIO = 0.05;

/** The check with a margin, in whole pixels inside the rotated photo. */
function getPaddedRegion(crop: CheckCrop): Rectangle {
  const padding = measureCheck(crop.corners).width * PADDING_RATIO;
  const xValues = crop.corners.map(({ x }) => x);
  const yValues = crop.corners.map(({ y }) => y);
  const left = Math.max(0, Math.floor(Math.min(...xValues) - padding));
  const top = Math.max(0, Math.floor(Math.min(...yValues) - padding));
  const right = Math.min(crop.width, Math.ceil(Math.max(...xValues) + padding));
  const bottom = Math.min(crop.height, Math.ceil(Math.max(...yValues) + padding));
  return { originX: left, originY: top, width: right - left, height: bottom - top };
}

interface PhotoLayout {
  /** Points on the screen per pixel of the photo. */
  scale: number;
  /** The rotated photo's top left corner in the viewport, in points. */
  origin: Point;
}

/** Covers `viewport` with the photo, shrunk or moved only as needed to show all of the check. */
export function layOutPhoto(crop: CheckCrop, viewport: Size): PhotoLayout {
  const region = getPaddedRegion(crop);
  const scale = Math.min(
    Math.max(viewport.width / crop.width, viewport.height / crop.height),
    viewport.width / region.width,
    viewport.height / region.height,
  );
  function getOffset(dimension: keyof Size, regionStart: number): number {
    const centeredOffset = (viewport[dimension] - crop[dimension] * scale) / 2;
    const minOffset = -regionStart * scale;
    const maxOffset = viewport[dimension] - (regionStart + region[dimension]) * scale;
    return clampValue(centeredOffset, minOffset, maxOffset);
  }
  const origin = { x: getOffset('width', region.originX), y: getOffset('height', region.originY) };
  return { scale, origin };
}

interface UploadPlan {
  /** The part of the rotated photo to keep. */
  region: Rectangle;
  /** The size to resize `region` to. A photo is never enlarged. */
  size: Size;
  /** In pixels of the resized region. */
  corners: Corners;
}

export function planUpload(crop: CheckCrop): UploadPlan {
  const region = getPaddedRegion(crop);
  // A strongly skewed check is much narrower than its region.
  const minScale = MIN_CHECK_WIDTH / measureCheck(crop.corners).width;
  const minWidth = Math.floor(region.width * minScale) + 1;
  const width = Math.min(region.width, Math.max(UPLOAD_WIDTH, minWidth));
  const regionCorners = translateCorners(crop.corners, { x: -region.originX, y: -region.originY });
  return {
    region,
    size: scaleToWidth(region, width),
    corners: scaleCorners(regionCorners, width / region.width),
  };
}
