import { MAX_SLOPE, type EdgeMap, type EdgePoint } from './edges';

/** `across = intercept + slope * along`, in the coordinates of an `EdgeMap`. */
type LineEquation = { intercept: number; slope: number };

export type Line = LineEquation & {
  /** At each index, how many of the line's pixels with a smaller `along` lie on an edge. */
  cumulativeSupport: Float32Array;
};

const SLOPE_STEP = 0.025;
const SLOPE_COUNT = Math.round((2 * MAX_SLOPE) / SLOPE_STEP) + 1;
const VOTE_SLOPE_TOLERANCE = 0.15;
const INLIER_SLOPE_TOLERANCE = 0.6;
const INLIER_DISTANCE = 1.5;
// High enough for the short side of a check to outvote long, faint wood grain.
const MAX_VOTE = 12;
const MIN_LINE_VOTES = 15;
// Low enough for the faint edge of paper on a light desk to support a line as black print does.
const FULL_SUPPORT_STRENGTH = 3;
const LINE_COUNT_PER_POLARITY = 8;

/** Returns the strongest straight edges, ordered by their position across the image. */
export function findLines(edges: EdgeMap): Line[] {
  const center = edges.alongSize / 2;
  return [true, false]
    .flatMap((isRising) => {
      const points = edges.points.filter((point) => point.isRising === isRising);
      return findHoughPeaks({ ...edges, points }).map((peak) =>
        fitLine(selectInliers(points, peak), edges.alongSize),
      );
    })
    .filter((line) => Number.isFinite(line.slope))
    .sort((first, second) => getAcross(first, center) - getAcross(second, center));
}

export function getAcross(line: LineEquation, along: number): number {
  return line.intercept + line.slope * along;
}

/** Keeps the best slope for each point at which a line can cross the image's center. */
function findHoughPeaks(edges: EdgeMap): LineEquation[] {
  const center = edges.alongSize / 2;
  const accumulator = accumulateVotes(edges);
  const bestByCrossing = Array.from({ length: edges.acrossSize }, (_, crossing) => {
    const row = accumulator.subarray(crossing * SLOPE_COUNT, (crossing + 1) * SLOPE_COUNT);
    const votes = Math.max(...row);
    return { crossing, slope: getSlope(row.indexOf(votes)), votes };
  });

  return bestByCrossing
    .filter(
      ({ crossing, votes }) =>
        votes >= MIN_LINE_VOTES &&
        votes > (bestByCrossing[crossing - 1]?.votes ?? 0) &&
        votes >= (bestByCrossing[crossing + 1]?.votes ?? 0),
    )
    .sort((first, second) => second.votes - first.votes)
    .slice(0, LINE_COUNT_PER_POLARITY)
    .map(({ crossing, slope }) => ({ intercept: crossing - slope * center, slope }));
}

/** Each point votes for the lines through it. Rows are center crossings and columns are slopes. */
function accumulateVotes({ points, alongSize, acrossSize }: EdgeMap): Float32Array {
  const accumulator = new Float32Array(acrossSize * SLOPE_COUNT);
  for (const { along, across, slope, strength } of points) {
    const vote = Math.min(strength, MAX_VOTE);
    const firstIndex = getSlopeIndex(slope - VOTE_SLOPE_TOLERANCE);
    const lastIndex = getSlopeIndex(slope + VOTE_SLOPE_TOLERANCE);
    const distanceToCenter = alongSize / 2 - along;
    let crossing = across + getSlope(firstIndex) * distanceToCenter;
    for (let index = firstIndex; index <= lastIndex; index++) {
      // Rounds without a call, which is costly here in an interpreter.
      const row = (crossing + 0.5) | 0;
      if (row > 0 && row < acrossSize) accumulator[row * SLOPE_COUNT + index]! += vote;
      crossing += SLOPE_STEP * distanceToCenter;
    }
  }
  return accumulator;
}

function getSlope(index: number): number {
  return index * SLOPE_STEP - MAX_SLOPE;
}

function getSlopeIndex(slope: number): number {
  return Math.max(0, Math.min(SLOPE_COUNT - 1, Math.round((slope + MAX_SLOPE) / SLOPE_STEP)));
}

function selectInliers(points: EdgePoint[], { intercept, slope }: LineEquation): EdgePoint[] {
  return points.filter(
    (point) =>
      Math.abs(intercept + slope * point.along - point.across) <= INLIER_DISTANCE &&
      Math.abs(point.slope - slope) <= INLIER_SLOPE_TOLERANCE,
  );
}

/** Weighted least squares. */
function fitLine(points: EdgePoint[], alongSize: number): Line {
  const cumulativeSupport = new Float32Array(alongSize);
  let [weightSum, alongSum, acrossSum, squareSum, productSum] = [0, 0, 0, 0, 0];
  for (const { along, across, strength } of points) {
    cumulativeSupport[along + 1] = Math.min(1, strength / FULL_SUPPORT_STRENGTH);
    const weight = Math.min(strength, MAX_VOTE) ** 2;
    weightSum += weight;
    alongSum += weight * along;
    acrossSum += weight * across;
    squareSum += weight * along * along;
    productSum += weight * along * across;
  }
  for (let along = 1; along < alongSize; along++) {
    cumulativeSupport[along]! += cumulativeSupport[along - 1]!;
  }
  const slope =
    (weightSum * productSum - alongSum * acrossSum) / (weightSum * squareSum - alongSum ** 2);
  return { intercept: (acrossSum - slope * alongSum) / weightSum, slope, cumulativeSupport };
}
