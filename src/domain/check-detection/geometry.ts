export type Point = { x: number; y: number };

/** Clockwise from the top-left corner. */
export type Corners = [Point, Point, Point, Point];

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}
