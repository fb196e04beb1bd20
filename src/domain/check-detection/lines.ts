import { MAX_SLOPE, type EdgeMap, type EdgePoint } from './edges';

/** `across = intercept + slope * along`, in the coordinates of an `EdgeMap`. */
type LineEquation = { intercept: number; slope: number };

export type Line = LineEquation & {
  /** At each index, the total weight of the line's edge points with a smaller `along`. */
  cumulativeSupport: Float32Array;
};

const SLOPE_STEP = 0.025;
const SLOPE_COUNT = Math.round((2 * MAX_SLOPE) / SLOPE_STEP) + 1;
const VOTE_SLOPE_TOLERANCE = 0.15;
const INLIER_SLOPE_TOLERANCE = 0.4;
const INLIER_DISTANCE = 1.5;
const MIN_VOTES = 5;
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
    .sort((first, second) => getAcross(first, center) - getAcross(second, center));
}

export function getAcross(line: LineEquation, along: number): number {
  return line.intercept + line.slope * along;
}

/** Each point votes for the lines through it, by slope and by where they cross the center. */
function findHoughPeaks({ points, alongSize, acrossSize }: EdgeMap): LineEquation[] {
  const center = alongSize / 2;
  const accumulator = new Float32Array(acrossSize * SLOPE_COUNT);
  const bestByCrossing = Array.from({ length: acrossSize }, (_, crossing) => ({
    crossing,
    slope: 0,
    votes: 0,
  }));

  for (const { along, across, slope: pointSlope, weight } of points) {
    const lastIndex = getSlopeIndex(pointSlope + VOTE_SLOPE_TOLERANCE);
    for (
      let index = getSlopeIndex(pointSlope - VOTE_SLOPE_TOLERANCE);
      index <= lastIndex;
      index++
    ) {
      const slope = index * SLOPE_STEP - MAX_SLOPE;
      const crossing = Math.round(across + slope * (center - along));
      const best = bestByCrossing[crossing];
      if (!best) continue;
      const votes = (accumulator[crossing * SLOPE_COUNT + index]! += weight);
      if (votes > best.votes) {
        best.votes = votes;
        best.slope = slope;
      }
    }
  }

  return bestByCrossing
    .filter(
      ({ crossing, votes }) =>
        votes >= MIN_VOTES &&
        votes > (bestByCrossing[crossing - 1]?.votes ?? 0) &&
        votes >= (bestByCrossing[crossing + 1]?.votes ?? 0),
    )
    .sort((first, second) => second.votes - first.votes)
    .slice(0, LINE_COUNT_PER_POLARITY)
    .map(({ crossing, slope }) => ({ intercept: crossing - slope * center, slope }));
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
  for (const { along, across, weight } of points) {
    cumulativeSupport[along + 1] = weight;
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
