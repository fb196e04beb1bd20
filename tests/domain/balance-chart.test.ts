import fc from 'fast-check';

import {
  computeChange,
  computeChartGeometry,
  findNearestIndex,
  selectSeries,
} from '@/domain/balance-chart';
import { asCents } from '@/domain/money';

// With the inset of 2, coordinates run from 2 to 102.
const size = { width: 104, height: 104 };

function buildPoints(...values) {
  return values.map((value, index) => ({ date: `2026-03-0${index + 1}`, value: asCents(value) }));
}

test.each([
  ['2025-01-21', '1Y'],
  ['2025-01-22', 'since Jan 22, 2025'],
])('a range from Saturday 2025-01-18 with a first close on %s is "%s"', (date, expected) => {
  const snapshot = {
    history: [{ date, value: '100.00' }],
    ranges: [{ range: '1Y', startDate: '2025-01-18', netReturnPct: null }],
  };

  expect(selectSeries(snapshot, '1Y').periodLabel).toBe(expected);
});

describe('computeChange', () => {
  test('is (last − first) / first × 100', () => {
    expect(computeChange(buildPoints(200, 900, 250))).toEqual({ cents: 50, percent: 25 });
  });

  test('measures a scrubbed point from the first', () => {
    expect(computeChange(buildPoints(200, 150, 250), 1)).toEqual({ cents: -50, percent: -25 });
  });

  test('has no percentage when the first value is 0', () => {
    expect(computeChange(buildPoints(0, 500))).toEqual({ cents: 500, percent: null });
  });

  test('is null for one point', () => {
    expect(computeChange(buildPoints(500))).toBeNull();
  });
});

describe('computeChartGeometry', () => {
  test('joins closes with straight segments', () => {
    expect(computeChartGeometry(buildPoints(10, 30, 20), size).linePath).toBe('M2,102L52,2L102,52');
  });

  test('adds no point for a missing day', () => {
    const [first, second, , , fifth] = buildPoints(10, 20, 0, 0, 30);

    const { plottedPoints } = computeChartGeometry([first, second, fifth], size);

    expect(plottedPoints.map(({ x }) => x)).toEqual([2, 27, 102]);
  });

  test('draws a less negative value higher', () => {
    expect(computeChartGeometry(buildPoints(-1000, -500), size).linePath).toBe('M2,102L102,2');
  });

  test('centers a flat line, which has no high or low', () => {
    expect(computeChartGeometry(buildPoints(7, 7), size)).toMatchObject({
      linePath: 'M2,52L102,52',
      extremes: null,
    });
  });

  test('centers a single point', () => {
    expect(computeChartGeometry(buildPoints(7), size).plottedPoints).toMatchObject([
      { x: 52, y: 52 },
    ]);
  });

  test('has empty paths without points', () => {
    expect(computeChartGeometry([], size)).toMatchObject({ linePath: '', areaPath: '' });
  });
});

test('findNearestIndex agrees with a linear search', () => {
  const coordinateSets = fc.uniqueArray(fc.nat(400), { minLength: 1 });
  fc.assert(
    fc.property(coordinateSets, fc.integer({ min: -50, max: 450 }), (coordinateSet, target) => {
      const coordinates = [...coordinateSet].sort((left, right) => left - right);
      const distances = coordinates.map((coordinate) => Math.abs(coordinate - target));
      expect(findNearestIndex(coordinates, target)).toBe(distances.indexOf(Math.min(...distances)));
    }),
  );
});
