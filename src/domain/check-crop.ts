import { getDistance, type Corners, type Point } from './check-detection/geometry';

const MIN_CHECK_WIDTH = 1200;
const UPLOAD_WIDTH = 1920;
/** The shape of a personal check: 6 by 2.75 inches. */
export const CHECK_ASPECT_RATIO = 6 / 2.75;
/** The guide frame's share of the viewfinder's width. */
export const GUIDE_WIDTH_RATIO = 0.88;
/** A photo at least this much wider than tall has the shape of a check. */
const MIN_FILLED_ASPECT_RATIO = 2;
/** The margin kept around the check, as a fraction of its width, in case a corner is inside it. */
const PADDING_RATIO = 0.05;

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  originX: number;
  originY: number;
}

/** Where the check is in a photo. The size and corners are in pixels of the rotated photo. */
export interface CheckCrop extends Size {
  /** Clockwise: 0, 90, 180 or 270. */
  rotationDegrees: number;
  corners: Corners;
}

function mapCorners(corners: Corners, transform: (corner: Point, index: number) => Point): Corners {
  return corners.map(transform) as Corners;
}

export function scaleCorners(corners: Corners, scale: number): Corners {
  return mapCorners(corners, ({ x, y }) => ({ x: x * scale, y: y * scale }));
}

export function translateCorners(corners: Corners, offset: Point): Corners {
  return mapCorners(corners, ({ x, y }) => ({ x: x + offset.x, y: y + offset.y }));
}

/** Scales `size` to `width`, with a height in whole pixels. */
export function scaleToWidth(size: Size, width: number): Size {
  return { width, height: Math.round((size.height * width) / size.width) };
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function clampPoint({ x, y }: Point, { width, height }: Size): Point {
  return { x: clampValue(x, 0, width), y: clampValue(y, 0, height) };
}

/** Measures the check as the server does: by the longer of each pair of opposite edges. */
export function measureCheck([topLeft, topRight, bottomRight, bottomLeft]: Corners): Size {
  return {
    width: Math.max(getDistance(topLeft, topRight), getDistance(bottomLeft, bottomRight)),
    height: Math.max(getDistance(topLeft, bottomLeft), getDistance(topRight, bottomRight)),
  };
}

function getCenteredCorners(photo: Size, { width, height }: Size): Corners {
  const [left, top] = [(photo.width - width) / 2, (photo.height - height) / 2];
  return [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
  ];
}

function chooseInitialCorners(photo: Size, detectedCorners: Corners | null): Corners {
  if (detectedCorners && !isUndersized(detectedCorners)) return detectedCorners;
  // A check that fills the photo shows no edges, so detection finds printed lines or nothing.
  if (photo.width / photo.height >= MIN_FILLED_ASPECT_RATIO)
    return getCenteredCorners(photo, photo);
  const guideWidth = photo.width * GUIDE_WIDTH_RATIO;
  const guideSize = { width: guideWidth, height: guideWidth / CHECK_ASPECT_RATIO };
  return detectedCorners ?? getCenteredCorners(photo, guideSize);
}

/** Starts from the best guess at the check's corners, turned so that the check is horizontal. */
export function createCrop({ width, height }: Size, detectedCorners: Corners | null): CheckCrop {
  const size = { width, height };
  const corners = mapCorners(chooseInitialCorners(size, detectedCorners), (corner) =>
    clampPoint(corner, size),
  );
  const crop = { ...size, rotationDegrees: 0, corners };
  return isSideways(corners) ? rotateCrop(crop) : crop;
}

/** Rotates the photo by 90 degrees clockwise. The corners stay on the same parts of it. */
export function rotateCrop({ width, height, rotationDegrees, corners }: CheckCrop): CheckCrop {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  return {
    width: height,
    height: width,
    rotationDegrees: (rotationDegrees + 90) % 360,
    corners: mapCorners([bottomLeft, topLeft, topRight, bottomRight], ({ x, y }) => ({
      x: height - y,
      y: x,
    })),
  };
}

export function moveCorner(crop: CheckCrop, cornerIndex: number, offset: Point): CheckCrop {
  const corners = mapCorners(crop.corners, ({ x, y }, index) =>
    index === cornerIndex ? clampPoint({ x: x + offset.x, y: y + offset.y }, crop) : { x, y },
  );
  return { ...crop, corners };
}

function isUndersized(corners: Corners): boolean {
  return measureCheck(corners).width < MIN_CHECK_WIDTH;
}

function isSideways(corners: Corners): boolean {
  const { width, height } = measureCheck(corners);
  return height > width;
}

function isConvexAndClockwise(corners: Corners): boolean {
  return corners.every((start, index) => {
    const middle = corners[(index + 1) % 4]!;
    const end = corners[(index + 2) % 4]!;
    return (middle.x - start.x) * (end.y - middle.y) > (middle.y - start.y) * (end.x - middle.x);
  });
}

export type CropProblem = 'invalidCorners' | 'sideways' | 'undersized';

export function findCropProblem({ corners }: CheckCrop): CropProblem | null {
  if (!isConvexAndClockwise(corners)) return 'invalidCorners';
  if (isSideways(corners)) return 'sideways';
  return isUndersized(corners) ? 'undersized' : null;
}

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
