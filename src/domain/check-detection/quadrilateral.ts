import { getDistance, type Corners, type Point } from './geometry';
import { getAcross, type Line } from './lines';

/** Where two lines cross, with each line's cumulative support at that point. */
type Intersection = Point & { horizontalSupport: number; verticalSupport: number };

// The share of each side that must lie on an edge.
const MIN_SIDE_SUPPORT_RATIO = 0.3;

/**
 * Returns the quadrilateral whose outline lies most on edges. The score grows with length, so the
 * paper's outline beats a border printed inside it.
 */
export function findBestQuadrilateral(
  horizontalLines: Line[],
  verticalLines: Line[],
  isSizeAllowed: (width: number, height: number) => boolean,
): Corners | null {
  const rows = horizontalLines.map((horizontal) =>
    verticalLines.map((vertical) => intersectLines(horizontal, vertical)),
  );
  let best: Corners | null = null;
  let bestScore = 0;

  for (const [topRow, bottomRow] of listPairs(rows)) {
    const verticalSides = topRow.flatMap((top, index) => {
      const bottom = bottomRow[index];
      if (!top || !bottom) return [];
      const score = scoreSide(bottom.verticalSupport - top.verticalSupport, bottom.y - top.y);
      return score === -Infinity ? [] : [{ top, bottom, score }];
    });
    for (const [left, right] of listPairs(verticalSides)) {
      const score =
        left.score +
        right.score +
        scoreHorizontalSide(left.top, right.top) +
        scoreHorizontalSide(left.bottom, right.bottom);
      if (score <= bestScore) continue;
      const width = (getDistance(left.top, right.top) + getDistance(left.bottom, right.bottom)) / 2;
      const height =
        (getDistance(left.top, left.bottom) + getDistance(right.top, right.bottom)) / 2;
      if (!isSizeAllowed(width, height)) continue;
      best = [left.top, right.top, right.bottom, left.bottom];
      bestScore = score;
    }
  }
  // Lines are fitted to pixel indices, and a pixel's center is half a pixel past its index.
  return best && (best.map(({ x, y }) => ({ x: x + 0.5, y: y + 0.5 })) as Corners);
}

/** Returns null when the lines cross outside the image. */
function intersectLines(horizontal: Line, vertical: Line): Intersection | null {
  const x = getAcross(vertical, horizontal.intercept) / (1 - vertical.slope * horizontal.slope);
  const y = getAcross(horizontal, x);
  const horizontalSupport = horizontal.cumulativeSupport[Math.round(x)];
  const verticalSupport = vertical.cumulativeSupport[Math.round(y)];
  if (horizontalSupport === undefined || verticalSupport === undefined) return null;
  return { x, y, horizontalSupport, verticalSupport };
}

function scoreHorizontalSide(left: Intersection, right: Intersection): number {
  return scoreSide(right.horizontalSupport - left.horizontalSupport, right.x - left.x);
}

function scoreSide(support: number, length: number): number {
  const score = support - MIN_SIDE_SUPPORT_RATIO * length;
  return length > 0 && score > 0 ? score : -Infinity;
}

function listPairs<Item>(items: Item[]): [Item, Item][] {
  return items.flatMap((first, index) =>
    items.slice(index + 1).map((second): [Item, Item] => [first, second]),
  );
}
