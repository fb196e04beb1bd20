import { encode } from 'jpeg-js';

import {
  DETECTION_THUMBNAIL_WIDTH,
  detectCheckCorners,
  detectCheckCornersInJpeg,
  type Corners,
  type Point,
  type RgbaImage,
} from '@/domain/check-detection';
import { getDistance } from '@/domain/check-detection/geometry';

type Layer = { corners: Corners; color: number[] };

const WALNUT = [90, 60, 40];
const PAPER = [225, 232, 236];
const INK = [30, 30, 30];
const PORTRAIT_HEIGHT = 170;

/** A rectangle at the center of the portrait thumbnail. */
function createRectangle(width: number, height: number, degrees = 0): Corners {
  const radians = (degrees * Math.PI) / 180;
  const rotatePoint = (x: number, y: number) => ({
    x: (DETECTION_THUMBNAIL_WIDTH + x * Math.cos(radians) - y * Math.sin(radians)) / 2,
    y: (PORTRAIT_HEIGHT + x * Math.sin(radians) + y * Math.cos(radians)) / 2,
  });
  return [
    rotatePoint(-width, -height),
    rotatePoint(width, -height),
    rotatePoint(width, height),
    rotatePoint(-width, height),
  ];
}

function containsPoint(corners: Corners, { x, y }: Point): boolean {
  return corners.every((start, index) => {
    const end = corners[(index + 1) % corners.length]!;
    return (end.x - start.x) * (y - start.y) >= (end.y - start.y) * (x - start.x);
  });
}

function drawThumbnail(layers: Layer[], getDeskColor = (_point: Point) => WALNUT): RgbaImage {
  const width = DETECTION_THUMBNAIL_WIDTH;
  const data = new Uint8Array(4 * width * PORTRAIT_HEIGHT);
  for (let index = 0; index < width * PORTRAIT_HEIGHT; index++) {
    const point = { x: (index % width) + 0.5, y: Math.floor(index / width) + 0.5 };
    const topLayer = layers.findLast(({ corners }) => containsPoint(corners, point));
    data.set([...(topLayer?.color ?? getDeskColor(point)), 255], 4 * index);
  }
  return { data, width, height: PORTRAIT_HEIGHT };
}

function getOakColor({ x }: Point): number[] {
  return [205, 165, 115].map((level) => level + 12 * Math.sin(x * x));
}

function getGraniteColor({ x, y }: Point): number[] {
  return Array(3).fill(130 + 30 * Math.sin(x * x * y + y * y));
}

function getMaxCornerError(actual: Corners | null, expected: Corners): number {
  if (!actual) return Infinity;
  return Math.max(...actual.map((corner, index) => getDistance(corner, expected[index]!)));
}

describe('detectCheckCorners', () => {
  const corners = createRectangle(108, 49, 4);
  const check = { corners, color: PAPER };

  test.each<[string, Corners]>([
    ['across a portrait photo', createRectangle(108, 50)],
    ['along a portrait photo', createRectangle(64, 140)],
    ['tilted clockwise', createRectangle(100, 46, 25)],
    ['tilted counterclockwise', createRectangle(100, 46, -25)],
    [
      'in perspective',
      [
        { x: 20, y: 60 },
        { x: 108, y: 63 },
        { x: 119, y: 107 },
        { x: 8, y: 104 },
      ],
    ],
  ])('finds a check %s, clockwise from the top-left corner', (_name, expected) => {
    const image = drawThumbnail([{ corners: expected, color: PAPER }]);

    expect(getMaxCornerError(detectCheckCorners(image), expected)).toBeLessThan(1);
  });

  test.each([
    ['wood grain', getOakColor],
    ['granite', getGraniteColor],
    ['a desk lighter than the paper', () => [240, 240, 240]],
  ])('finds a check on %s', (_name, getDeskColor) => {
    const image = drawThumbnail([check], getDeskColor);

    expect(getMaxCornerError(detectCheckCorners(image), corners)).toBeLessThan(2);
  });

  test("prefers the paper's edge to a printed border", () => {
    const image = drawThumbnail([
      check,
      { corners: createRectangle(100, 41, 4), color: INK },
      { corners: createRectangle(96, 37, 4), color: PAPER },
    ]);

    expect(getMaxCornerError(detectCheckCorners(image), corners)).toBeLessThan(1);
  });

  test('ignores a pen that lies under the check', () => {
    const image = drawThumbnail([{ corners: createRectangle(4, 160, 10), color: PAPER }, check]);

    expect(getMaxCornerError(detectCheckCorners(image), corners)).toBeLessThan(1);
  });

  test.each([
    ['a plain desk', drawThumbnail([])],
    ['bare granite', drawThumbnail([], getGraniteColor)],
    ['square paper', drawThumbnail([{ corners: createRectangle(90, 90), color: PAPER }])],
    ['a small label', drawThumbnail([{ corners: createRectangle(40, 18), color: PAPER }])],
    ['an empty image', { data: new Uint8Array(), width: 0, height: 0 }],
  ])('returns null for %s', (_name, image) => {
    expect(detectCheckCorners(image)).toBeNull();
  });

  test('finds square paper when the aspect ratio is not limited', () => {
    const square = createRectangle(90, 90);
    const image = drawThumbnail([{ corners: square, color: PAPER }]);

    const detected = detectCheckCorners(image, { isAspectRatioLimited: false });

    expect(getMaxCornerError(detected, square)).toBeLessThan(1);
  });
});

describe('detectCheckCornersInJpeg', () => {
  afterEach(() => jest.restoreAllMocks());

  test("decodes without Node's Buffer", () => {
    const corners = createRectangle(108, 49, 4);
    const bytes = Uint8Array.from(encode(drawThumbnail([{ corners, color: PAPER }]), 85).data);
    jest.spyOn(Buffer, 'alloc').mockImplementation(() => {
      throw new ReferenceError('Buffer is not defined');
    });

    expect(getMaxCornerError(detectCheckCornersInJpeg(bytes), corners)).toBeLessThan(1);
  });
});
