import { buildCorners } from '@tests/support/drafts';

import { createCrop, findCropProblem, moveCorner, rotateCrop } from '@/domain/check-crop';

const PHOTO_SIZE = { width: 3000, height: 4000 };
const crop = createCrop(PHOTO_SIZE, buildCorners(300, 1400, 2700, 2500));

test('without detected corners the crop is the guide frame', () => {
  expect(createCrop(PHOTO_SIZE, null).corners).toEqual(buildCorners(180, 1395, 2820, 2605));
});

test.each([
  ['nothing', null],
  ['its printed border', buildCorners(30, 20, 1170, 520)],
])('a check that fills the photo is kept whole when detection finds %s', (_name, corners) => {
  expect(createCrop({ width: 1200, height: 550 }, corners).corners).toEqual(
    buildCorners(0, 0, 1200, 550),
  );
});

test('a vertical check is turned horizontal', () => {
  expect(createCrop(PHOTO_SIZE, buildCorners(1000, 500, 2200, 3200))).toEqual({
    width: 4000,
    height: 3000,
    rotationDegrees: 90,
    corners: buildCorners(800, 1000, 3500, 2200),
  });
});

test('four rotations restore the crop', () => {
  expect(rotateCrop(rotateCrop(rotateCrop(rotateCrop(crop))))).toEqual(crop);
});

test('a corner stops at the edge of the photo', () => {
  expect(moveCorner(crop, 0, { x: -900, y: 10 }).corners[0]).toEqual({ x: 0, y: 1410 });
});

test.each([
  [1199, 'undersized'],
  [1200, null],
])('a check %i px wide has the problem %s', (width, expected) => {
  expect(findCropProblem(createCrop(PHOTO_SIZE, buildCorners(0, 0, width, 550)))).toBe(expected);
});

test('a corner dragged past the opposite one is a problem', () => {
  expect(findCropProblem(moveCorner(crop, 0, { x: 2600, y: 1500 }))).toBe('invalidCorners');
});

test('a check rotated onto its end is a problem', () => {
  expect(findCropProblem(rotateCrop(crop))).toBe('sideways');
});
