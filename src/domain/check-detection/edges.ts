export type RgbaImage = { data: Uint8Array; width: number; height: number };

/**
 * A point on an edge that runs roughly along one image axis. `along` is its pixel index on that
 * axis and `across` its coordinate on the other, so that one line search serves both axes.
 */
export type EdgePoint = {
  along: number;
  across: number;
  /** Change of `across` per pixel of `along`. */
  slope: number;
  /** Whether the image gets whiter as `across` grows. */
  isRising: boolean;
  /** From 0 to 1. */
  weight: number;
};

export type EdgeMap = { points: EdgePoint[]; alongSize: number; acrossSize: number };

type Axis = { size: number; stride: number };

export const MAX_SLOPE = 0.7;

// Sobel responses, which are four times the step in gray levels. Weights saturate early so that
// black print counts for no more than the faint edge of paper on a light desk.
const MIN_GRADIENT = 12;
const SATURATED_GRADIENT = 48;

export function findEdges(image: RgbaImage): { horizontal: EdgeMap; vertical: EdgeMap } {
  const whiteness = computeWhiteness(image);
  const xAxis = { size: image.width, stride: 1 };
  const yAxis = { size: image.height, stride: image.width };
  return {
    horizontal: findEdgesAlongAxis(whiteness, xAxis, yAxis),
    vertical: findEdgesAlongAxis(whiteness, yAxis, xAxis),
  };
}

/** The minimum color channel separates paper from a colored desk of the same brightness. */
function computeWhiteness({ data, width, height }: RgbaImage): Uint8Array {
  const whiteness = new Uint8Array(width * height);
  for (let index = 0, offset = 0; index < width * height; index++, offset += 4) {
    whiteness[index] = Math.min(data[offset]!, data[offset + 1]!, data[offset + 2]!);
  }
  return whiteness;
}

/** Keeps the local maxima of the Sobel gradient, located to a fraction of a pixel. */
function findEdgesAlongAxis(pixels: Uint8Array, alongAxis: Axis, acrossAxis: Axis): EdgeMap {
  const { size: alongSize, stride: alongStride } = alongAxis;
  const { size: acrossSize, stride: acrossStride } = acrossAxis;
  const points: EdgePoint[] = [];
  const smoothed = new Int16Array(acrossSize);

  for (let along = 1; along < alongSize - 1; along++) {
    for (let across = 0, index = along * alongStride; across < acrossSize; across++) {
      smoothed[across] =
        pixels[index - alongStride]! + 2 * pixels[index]! + pixels[index + alongStride]!;
      index += acrossStride;
    }
    for (let across = 2; across < acrossSize - 2; across++) {
      const gradient = smoothed[across + 1]! - smoothed[across - 1]!;
      if (gradient < MIN_GRADIENT && gradient > -MIN_GRADIENT) continue;
      const previousRatio = (smoothed[across]! - smoothed[across - 2]!) / gradient;
      const nextRatio = (smoothed[across + 2]! - smoothed[across]!) / gradient;
      if (previousRatio >= 1 || nextRatio > 1) continue;
      const index = along * alongStride + across * acrossStride;
      const slope = (4 * (pixels[index - alongStride]! - pixels[index + alongStride]!)) / gradient;
      if (Math.abs(slope) > 1) continue;
      const peakOffset = (nextRatio - previousRatio) / (2 * (2 - previousRatio - nextRatio));
      points.push({
        along,
        across: across + peakOffset,
        slope,
        isRising: gradient > 0,
        weight: Math.min(1, Math.abs(gradient) / SATURATED_GRADIENT),
      });
    }
  }
  return { points, alongSize, acrossSize };
}
