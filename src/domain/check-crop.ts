import { getDistance, type Corners, type Point } from './check-detection/geometry';

export const MIN_CHECK_WIDTH = 1200;
/** The shape of a personal check: 6 by 2.75 inches. */
export const CHECK_ASPECT_RATIO = 6 / 2.75;
/** The guide frame's share of the viewfinder's width. */
export const GUIDE_WIDTH_RATIO = 0.88;
/** A photo at least this much wider than tall has the shape of a check. */
const MIN_FILLED_ASPECT_RATIO = 2;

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

export function clampValue(value: number, min: number, max: number): number {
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
  if (photo.width / photo.height >= MIN_FILLED_ASPECT_RATIO) {
    return getCenteredCorners(photo, photo);
  }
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
