import { buildCorners } from '@tests/support/drafts';
import fc from 'fast-check';

import { createCrop, findCropProblem, measureCheck, moveCorner } from '@/domain/check-crop';
import { layOutPhoto, planUpload } from '@/domain/crop-region';

const PHOTO_SIZE = { width: 3000, height: 4000 };
const crop = createCrop(PHOTO_SIZE, buildCorners(300, 1400, 2700, 2500));

test('the photo covers a short viewport, centered', () => {
  expect(layOutPhoto(crop, { width: 300, height: 200 })).toEqual({
    scale: 0.1,
    origin: { x: 0, y: -100 },
  });
});

test('the photo moves to keep a check near its edge in view', () => {
  const highCrop = createCrop(PHOTO_SIZE, buildCorners(300, 320, 2700, 1420));

  expect(layOutPhoto(highCrop, { width: 300, height: 200 }).origin).toEqual({ x: 0, y: -20 });
});

test('the upload is the padded check at 1920 px', () => {
  expect(planUpload(crop)).toMatchObject({
    region: { originX: 180, originY: 1280, width: 2640, height: 1340 },
    size: { width: 1920, height: 975 },
  });
});

test('a small photo is not enlarged', () => {
  const smallCrop = createCrop({ width: 1300, height: 700 }, buildCorners(20, 50, 1280, 630));

  expect(planUpload(smallCrop).size.width).toBe(1300);
});

test('a strongly skewed check is not scaled below 1200 px', () => {
  const skewedCrop = moveCorner(moveCorner(crop, 0, { x: 900, y: 0 }), 2, { x: -900, y: 0 });

  expect(measureCheck(planUpload(skewedCrop).corners).width).toBeGreaterThanOrEqual(1200);
});

describe('any usable crop', () => {
  const distance = fc.integer({ min: -1500, max: 1500 });
  const anyUsableCrop = fc
    .array(fc.record({ x: distance, y: distance }), { minLength: 4, maxLength: 4 })
    .map((offsets) =>
      offsets.reduce((moved, offset, index) => moveCorner(moved, index, offset), crop),
    )
    .filter((movedCrop) => findCropProblem(movedCrop) === null);

  test('keeps its region inside the photo', () => {
    fc.assert(
      fc.property(anyUsableCrop, (usableCrop) => {
        const { originX, originY, width, height } = planUpload(usableCrop).region;

        expect(Math.min(originX, originY)).toBeGreaterThanOrEqual(0);
        expect(originX + width).toBeLessThanOrEqual(PHOTO_SIZE.width);
        expect(originY + height).toBeLessThanOrEqual(PHOTO_SIZE.height);
      }),
    );
  });

  test('uploads a check at least 1200 px wide', () => {
    fc.assert(
      fc.property(anyUsableCrop, (usableCrop) => {
        expect(measureCheck(planUpload(usableCrop).corners).width).toBeGreaterThanOrEqual(1200);
      }),
    );
  });
});
