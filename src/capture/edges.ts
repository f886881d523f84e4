// Worklet functions are not hoisted, so each helper is defined before its caller.

/**
 * Addresses a frame's pixels in square cells, for edges of one direction: `along` runs with the edge
 * and `across` at a right angle to it, so the same code finds vertical and horizontal edges.
 */
export interface Axes {
  alongLength: number;
  acrossLength: number;
  alongStride: number;
  acrossStride: number;
  /** A cell's luma is the sum of two of its pixels, this far apart, which dampens sensor noise. */
  pairOffset: number;
}

/** The edges that one row or column of cells crosses. */
export interface ScanLine {
  /** From the frame's centre, along the edges. */
  distance: number;
  /** The signed gradient of each cell that holds an edge, and 0 elsewhere. */
  gradients: Int16Array;
  /** The dark-to-light edges that continue one of the previous scan line. */
  risingPositions: number[];
  /** The same for light-to-dark edges. */
  fallingPositions: number[];
}

export const SCAN_LINE_COUNT = 27;
const MIN_GRADIENT_THRESHOLD = 17;
const MAX_GRADIENT_THRESHOLD = 56;
const TEXTURE_FACTOR = 2.5;
const TEXTURE_SAMPLE_STEP = 2;

/** The rim of the frame is background, so its gradients measure the table's texture. */
const getGradientThreshold = (pixels: Uint8Array, axes: Axes): number => {
  'worklet';
  const { alongLength, acrossLength, alongStride, acrossStride, pairOffset } =
    axes;
  let sum = 0;
  let count = 0;
  for (const along of [1, alongLength - 2]) {
    for (let across = 2; across < acrossLength; across += TEXTURE_SAMPLE_STEP) {
      const after = along * alongStride + across * acrossStride;
      const before = after - 2 * acrossStride;
      sum += Math.abs(
        pixels[after] +
          pixels[after + pairOffset] -
          (pixels[before] + pixels[before + pairOffset]),
      );
      count++;
    }
  }
  const threshold = Math.round((TEXTURE_FACTOR * sum) / count);
  return Math.min(
    Math.max(threshold, MIN_GRADIENT_THRESHOLD),
    MAX_GRADIENT_THRESHOLD,
  );
};

/**
 * Finds the gradient's extremes in the row or column at `along`. This loop is the detector's largest
 * cost, so it keeps its sliding window in locals and calls no helper.
 */
const scanCells = (
  pixels: Uint8Array,
  axes: Axes,
  along: number,
  threshold: number,
  previousGradients: Int16Array,
): ScanLine => {
  'worklet';
  const { alongLength, acrossLength, alongStride, acrossStride, pairOffset } =
    axes;
  const gradients = new Int16Array(acrossLength);
  const risingPositions = [];
  const fallingPositions = [];
  const fallingThreshold = -threshold;

  let index = along * alongStride;
  let luma = pixels[index] + pixels[index + pairOffset];
  index += acrossStride;
  let nextLuma = pixels[index] + pixels[index + pairOffset];
  let previousGradient = 0;
  let gradient = 0;
  for (let across = 0, end = acrossLength - 2; across < end; across++) {
    index += acrossStride;
    const leadingLuma = pixels[index] + pixels[index + pairOffset];
    const nextGradient = leadingLuma - luma;
    if (
      gradient >= threshold
        ? gradient > previousGradient && gradient >= nextGradient
        : gradient <= fallingThreshold &&
          gradient < previousGradient &&
          gradient <= nextGradient
    ) {
      const after = index - 2 * acrossStride + alongStride;
      const before = after - 2 * alongStride;
      const tangent =
        pixels[after] +
        pixels[after + pairOffset] -
        (pixels[before] + pixels[before + pairOffset]);
      if (tangent * tangent < gradient * gradient) {
        gradients[across] = gradient;
        const neighbor =
          previousGradients[across] ||
          previousGradients[across - 1] ||
          previousGradients[across + 1];
        if (neighbor > 0 && gradient > 0) {
          risingPositions.push(across);
        } else if (neighbor < 0 && gradient < 0) {
          fallingPositions.push(across);
        }
      }
    }
    previousGradient = gradient;
    gradient = nextGradient;
    luma = nextLuma;
    nextLuma = leadingLuma;
  }
  const distance = along - alongLength / 2;
  return { distance, gradients, risingPositions, fallingPositions };
};

/** Scans the middle of each of `SCAN_LINE_COUNT` equal bands of the frame. */
export const findEdges = (pixels: Uint8Array, axes: Axes): ScanLine[] => {
  'worklet';
  const threshold = getGradientThreshold(pixels, axes);
  const bandWidth = axes.alongLength / SCAN_LINE_COUNT;
  const scanLines = [];
  let gradients: Int16Array = new Int16Array(axes.acrossLength);
  for (let band = 0; band < SCAN_LINE_COUNT; band++) {
    const along = Math.floor((band + 0.5) * bandWidth);
    const scanLine = scanCells(pixels, axes, along, threshold, gradients);
    scanLines.push(scanLine);
    gradients = scanLine.gradients;
  }
  return scanLines;
};
