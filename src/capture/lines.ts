// Worklet functions are not hoisted, so each helper is defined before its caller.

/**
 * Addresses a grid for lines of one direction: `along` runs with the line and `across` at a right
 * angle to it, so the same code finds vertical and horizontal lines.
 */
export interface Axes {
  alongLength: number;
  acrossLength: number;
  alongStride: number;
  acrossStride: number;
}

/** across = offset + slope * (along - alongLength / 2) */
export interface Line {
  offset: number;
  slope: number;
  /** Entry n counts the edge pixels on the line before `along` = n. */
  cumulativeHits: Uint8Array;
}

/** Up to 11 degrees either way. */
const SLOPES = [-0.2, -0.15, -0.1, -0.05, 0, 0.05, 0.1, 0.15, 0.2];
const MIN_GRADIENT = 7;
const MAX_GRADIENT_THRESHOLD = 40;
const TEXTURE_FACTOR = 2;
const LINES_PER_SIDE = 5;
const MIN_VOTES = 14;

/** The rim of the frame is background, so its gradients measure the table's texture. */
const getGradientThreshold = (pixels: Uint8Array, axes: Axes): number => {
  'worklet';
  const { alongLength, acrossLength, alongStride, acrossStride } = axes;
  let sum = 0;
  for (const along of [1, alongLength - 2]) {
    for (let across = 1; across < acrossLength - 1; across++) {
      const index = along * alongStride + across * acrossStride;
      sum += Math.abs(
        pixels[index + acrossStride] - pixels[index - acrossStride],
      );
    }
  }
  const threshold = (TEXTURE_FACTOR * sum) / (2 * acrossLength);
  return Math.min(Math.max(threshold, MIN_GRADIENT), MAX_GRADIENT_THRESHOLD);
};

/** Marks gradient maxima, and lets each vote for the lines through it (a Hough transform). */
const findEdges = (pixels: Uint8Array, axes: Axes) => {
  'worklet';
  const { alongLength, acrossLength, alongStride, acrossStride } = axes;
  const threshold = Math.round(getGradientThreshold(pixels, axes));
  const slopeCount = SLOPES.length;
  const edges = new Uint8Array(pixels.length);
  const votes = new Uint8Array(acrossLength * slopeCount);
  const voteOffsets = new Int32Array(slopeCount);

  for (let along = 1; along < alongLength - 1; along++) {
    for (let slopeIndex = 0; slopeIndex < slopeCount; slopeIndex++) {
      const shift = Math.round(SLOPES[slopeIndex] * (along - alongLength / 2));
      voteOffsets[slopeIndex] = slopeIndex - shift * slopeCount;
    }
    let index = along * alongStride;
    let previous = 0;
    let current = 0;
    for (let across = 0; across < acrossLength - 2; across++) {
      let next = pixels[index + 2 * acrossStride] - pixels[index];
      if (next < 0) {
        next = -next;
      }
      if (current >= threshold && current > previous && current >= next) {
        const tangent =
          pixels[index + alongStride] - pixels[index - alongStride];
        if (tangent < current && -tangent < current) {
          edges[index] = 1;
          const row = across * slopeCount;
          for (let slopeIndex = 0; slopeIndex < slopeCount; slopeIndex++) {
            // A typed array ignores the votes for offsets outside the grid.
            votes[row + voteOffsets[slopeIndex]]++;
          }
        }
      }
      previous = current;
      current = next;
      index += acrossStride;
    }
  }
  return { edges, votes };
};

/** The best slope of each offset that beats its neighbours, strongest first. */
const findPeaks = (votes: Uint8Array, acrossLength: number) => {
  'worklet';
  const slopeCount = SLOPES.length;
  const best = [];
  for (let across = 0; across < acrossLength - 1; across++) {
    const peak = { offset: across + 0.5, slope: 0, voteCount: 0 };
    for (let slopeIndex = 0; slopeIndex < slopeCount; slopeIndex++) {
      const index = across * slopeCount + slopeIndex;
      // A slanted edge alternates between two adjacent offsets.
      const voteCount = votes[index] + votes[index + slopeCount];
      if (voteCount > peak.voteCount) {
        peak.voteCount = voteCount;
        peak.slope = SLOPES[slopeIndex];
      }
    }
    best.push(peak);
  }
  return best
    .filter(
      ({ voteCount }, index, all) =>
        voteCount >= MIN_VOTES &&
        voteCount > (all[index - 1]?.voteCount ?? 0) &&
        voteCount >= (all[index + 1]?.voteCount ?? 0),
    )
    .sort((first, second) => second.voteCount - first.voteCount);
};

const traceLine = (
  { offset, slope }: Pick<Line, 'offset' | 'slope'>,
  edges: Uint8Array,
  axes: Axes,
): Line => {
  'worklet';
  const { alongLength, acrossLength, alongStride, acrossStride } = axes;
  const cumulativeHits = new Uint8Array(alongLength + 1);
  let hitCount = 0;
  for (let along = 0; along < alongLength; along++) {
    const across = Math.floor(offset + slope * (along - alongLength / 2));
    const index = along * alongStride + across * acrossStride;
    if (
      across >= 0 &&
      across < acrossLength - 1 &&
      (edges[index] || edges[index + acrossStride])
    ) {
      hitCount++;
    }
    cumulativeHits[along + 1] = hitCount;
  }
  return { offset, slope, cumulativeHits };
};

/** The strongest straight edges on either side of the grid's centre. */
export const findLines = (
  pixels: Uint8Array,
  axes: Axes,
): { before: Line[]; after: Line[] } => {
  'worklet';
  const { edges, votes } = findEdges(pixels, axes);
  const peaks = findPeaks(votes, axes.acrossLength);
  const traceSide = (isBefore: boolean) =>
    peaks
      .filter(({ offset }) => offset < axes.acrossLength / 2 === isBefore)
      .slice(0, LINES_PER_SIDE)
      .map(peak => traceLine(peak, edges, axes));
  return { before: traceSide(true), after: traceSide(false) };
};
