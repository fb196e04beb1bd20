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
  /** The gradient as a multiple of the threshold for an edge. */
  strength: number;
};

export type EdgeMap = { points: EdgePoint[]; alongSize: number; acrossSize: number };

type Axis = { size: number; stride: number };

export const MAX_SLOPE = 0.7;

// The Sobel response to a step of one gray level.
const SOBEL_GAIN = 4;
// The threshold for an edge follows the desk's texture, between these steps in gray levels.
const MIN_THRESHOLD = 2;
const MAX_THRESHOLD = 15;
const THRESHOLD_TO_TEXTURE_RATIO = 1.5;
const TEXTURE_SAMPLE_INTERVAL = 37;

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

/** The median step between nearby pixels measures wood grain, stone and fabric. */
function chooseThreshold(pixels: Uint8Array, stride: number): number {
  const steps: number[] = [];
  for (let index = stride; index < pixels.length - stride; index += TEXTURE_SAMPLE_INTERVAL) {
    steps.push(Math.abs(pixels[index + stride]! - pixels[index - stride]!));
  }
  const medianStep = Uint8Array.from(steps).sort()[Math.floor(steps.length / 2)] ?? 0;
  return Math.min(MAX_THRESHOLD, Math.max(MIN_THRESHOLD, THRESHOLD_TO_TEXTURE_RATIO * medianStep));
}

/** Keeps the local maxima of the Sobel gradient, located to a fraction of a pixel. */
function findEdgesAlongAxis(pixels: Uint8Array, alongAxis: Axis, acrossAxis: Axis): EdgeMap {
  const { size: alongSize, stride: alongStride } = alongAxis;
  const { size: acrossSize, stride: acrossStride } = acrossAxis;
  const minGradient = SOBEL_GAIN * chooseThreshold(pixels, acrossStride);
  const getAlongStep = (index: number) =>
    pixels[index + alongStride]! - pixels[index - alongStride]!;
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
      if (gradient < minGradient && gradient > -minGradient) continue;
      const previousRatio = (smoothed[across]! - smoothed[across - 2]!) / gradient;
      const nextRatio = (smoothed[across + 2]! - smoothed[across]!) / gradient;
      if (previousRatio >= 1 || nextRatio > 1) continue;
      const index = along * alongStride + across * acrossStride;
      const alongGradient =
        getAlongStep(index - acrossStride) +
        2 * getAlongStep(index) +
        getAlongStep(index + acrossStride);
      const slope = -alongGradient / gradient;
      if (Math.abs(slope) > 1) continue;
      const peakOffset = (nextRatio - previousRatio) / (2 * (2 - previousRatio - nextRatio));
      points.push({
        along,
        across: across + peakOffset,
        slope,
        isRising: gradient > 0,
        strength: Math.abs(gradient) / minGradient,
      });
    }
  }
  return { points, alongSize, acrossSize };
}
