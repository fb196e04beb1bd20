import { area, line } from 'd3-shape';

import type { Schemas } from '@/api/types';

import { shiftDate } from './date-ranges';
import { formatShortDate } from './dates';
import { asCents, parseCents, type Cents } from './money';
import { computePercent } from './numbers';

/** Keeps the line's stroke inside the plot. */
const PLOT_INSET = 2;
/** A range can start on a three-day weekend, which has no close. */
const MAX_CLOSED_DAY_COUNT = 3;

export interface ChartPoint {
  date: string;
  value: Cents;
}

export interface BalanceSeries {
  /** "1Y", or "since Jan 6" when the closes start later than the range. */
  periodLabel: string;
  /** Daily closes, oldest first. */
  points: ChartPoint[];
  netReturnPercent: number | null;
}

export function selectSeries(
  { history, ranges }: Schemas['AccountSnapshot'],
  range: Schemas['HistoryRange'],
): BalanceSeries {
  const summary = ranges.find((candidate) => candidate.range === range);
  if (!summary) throw new RangeError(`ranges has no entry for "${range}"`);
  const points = history
    .filter(({ date }) => date >= summary.startDate)
    .map(({ date, value }) => ({ date, value: parseCents(value) }));
  const firstDate = points[0]?.date ?? summary.startDate;
  const isPartial = firstDate > shiftDate(summary.startDate, MAX_CLOSED_DAY_COUNT);
  return {
    periodLabel: isPartial ? `since ${formatShortDate(firstDate)}` : range,
    points,
    netReturnPercent: summary.netReturnPct === null ? null : Number(summary.netReturnPct),
  };
}

interface BalanceChange {
  cents: Cents;
  /** Null unless the first value is positive: a negative one would show a gain as a loss. */
  percent: number | null;
}

/** The change from the first point to the one at `index`, or null with fewer than two points. */
export function computeChange(
  points: readonly ChartPoint[],
  index = points.length - 1,
): BalanceChange | null {
  const [first, second] = points;
  const last = points[index];
  if (!first || !second || !last) return null;
  const cents = asCents(last.value - first.value);
  return { cents, percent: computePercent(cents, first.value) };
}

export interface PlottedPoint extends ChartPoint {
  x: number;
  y: number;
}

export interface ChartGeometry {
  plottedPoints: PlottedPoint[];
  linePath: string;
  areaPath: string;
  /** Null when every value is the same. */
  extremes: { low: PlottedPoint; high: PlottedPoint } | null;
}

/** Maps `values` linearly onto `start`..`end`. Equal values all map to the middle. */
function createScale(values: number[], start: number, end: number): (value: number) => number {
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  return (value) => start + (end - start) * (span > 0 ? (value - minimum) / span : 0.5);
}

/** Plots `points` by date, joined by straight segments. A missing day adds no point. */
export function computeChartGeometry(
  points: readonly ChartPoint[],
  { width, height }: { width: number; height: number },
): ChartGeometry {
  // Date.parse reads a date-only value as UTC, where every day has the same length.
  const timestamps = points.map(({ date }) => Date.parse(date));
  const values = points.map(({ value }) => value);
  const scaleX = createScale(timestamps, PLOT_INSET, width - PLOT_INSET);
  const scaleY = createScale(values, height - PLOT_INSET, PLOT_INSET);
  const plottedPoints = points.map((point) => ({
    ...point,
    x: scaleX(Date.parse(point.date)),
    y: scaleY(point.value),
  }));
  const coordinates = plottedPoints.map(({ x, y }): [number, number] => [x, y]);
  const pointsByValue = [...plottedPoints].sort((left, right) => left.value - right.value);
  const low = pointsByValue[0];
  const high = pointsByValue.at(-1);
  return {
    plottedPoints,
    linePath: line()(coordinates) ?? '',
    areaPath: area().y0(height)(coordinates) ?? '',
    extremes: low && high && low.value < high.value ? { low, high } : null,
  };
}

/** Binary search for the index in ascending, non-empty `coordinates` that is nearest `target`. */
export function findNearestIndex(coordinates: readonly number[], target: number): number {
  'worklet';
  let lowIndex = 0;
  let highIndex = coordinates.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const boundary = (coordinates[middleIndex]! + coordinates[middleIndex + 1]!) / 2;
    if (target <= boundary) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}
