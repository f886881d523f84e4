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
  /** The grid's extent along the line. */
  length: number;
  /** The running count of edge pixels on the line. */
  hitSums: number[];
  /** The running sum of their gradients. */
  strengthSums: number[];
}

/** Indexed by offset * SLOPES.length + slope index. */
interface Votes {
  center: Uint8Array;
  rim: Uint8Array;
}

/** Up to 11 degrees either way. */
const SLOPES = [-0.2, -0.15, -0.1, -0.05, 0, 0.05, 0.1, 0.15, 0.2];
const MIN_GRADIENT = 7;
const MAX_GRADIENT_THRESHOLD = 24;
const TEXTURE_FACTOR = 2;
const LINES_PER_SIDE = 4;
const MIN_VOTES = 6;
/** A card with a side this close to the edge of the frame would be cut off in the photo. */
const MIN_MARGIN = 2;
/** Every second row crosses a side often enough, at half the cost. */
const SCAN_STEP = 2;
/** A line that runs on into the rim of the frame belongs to the table, so the rim votes against it. */
const RIM_START = 0.41;
const RIM_PENALTY = 3;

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
  const voteCount = acrossLength * slopeCount;
  const rowLimit = (acrossLength - 2) * slopeCount;
  const gradientStride = 2 * acrossStride;
  const edges = new Uint8Array(pixels.length);
  // Separate counts keep a line from drifting between the two edges of a card's border.
  const [rising, falling] = [0, 1].map(() => ({
    center: new Uint8Array(voteCount),
    rim: new Uint8Array(voteCount),
  }));
  const voteOffsets = new Int32Array(slopeCount);

  for (let along = 1; along < alongLength - 1; along += SCAN_STEP) {
    const distance = along - alongLength / 2;
    const region =
      Math.abs(distance) > alongLength * RIM_START ? 'rim' : 'center';
    const risingVotes = rising[region];
    const fallingVotes = falling[region];
    for (let slopeIndex = 0; slopeIndex < slopeCount; slopeIndex++) {
      const shift = Math.round(SLOPES[slopeIndex] * distance);
      voteOffsets[slopeIndex] = slopeIndex - shift * slopeCount;
    }
    let index = along * alongStride;
    let previous = 0;
    let current = 0;
    for (let row = 0; row < rowLimit; row += slopeCount) {
      const difference = pixels[index + gradientStride] - pixels[index];
      const next = difference < 0 ? -difference : difference;
      if (current >= threshold && current > previous && current >= next) {
        const tangent =
          pixels[index + alongStride] - pixels[index - alongStride];
        if (tangent < current && -tangent < current) {
          edges[index] = current;
          const isRising =
            pixels[index + acrossStride] > pixels[index - acrossStride];
          const votes = isRising ? risingVotes : fallingVotes;
          for (let slopeIndex = 0; slopeIndex < slopeCount; slopeIndex++) {
            const voteIndex = row + voteOffsets[slopeIndex];
            if (voteIndex >= 0 && voteIndex < voteCount) {
              votes[voteIndex]++;
            }
          }
        }
      }
      previous = current;
      current = next;
      index += acrossStride;
    }
  }
  return { edges, rising, falling };
};

/** The best slope of each offset that beats its neighbours. */
const findPeaks = ({ center, rim }: Votes, acrossLength: number) => {
  'worklet';
  const slopeCount = SLOPES.length;
  const peaks = [];
  let previousCount = 0;
  let wasIncreasing = false;
  let previousIndex = 0;
  for (let across = 0; across < acrossLength - 1; across++) {
    let bestCount = 0;
    let bestIndex = 0;
    for (
      let index = across * slopeCount, end = index + slopeCount;
      index < end;
      index++
    ) {
      // A slanted edge alternates between two adjacent offsets.
      const count = center[index] + center[index + slopeCount];
      if (count > bestCount) {
        bestCount = count;
        bestIndex = index;
      }
    }
    if (
      wasIncreasing &&
      previousCount >= bestCount &&
      previousCount >= MIN_VOTES
    ) {
      peaks.push({
        offset: across - 0.5,
        slope: SLOPES[previousIndex % slopeCount],
        score:
          previousCount -
          RIM_PENALTY * (rim[previousIndex] + rim[previousIndex + slopeCount]),
      });
    }
    wasIncreasing = bestCount > previousCount;
    previousCount = bestCount;
    previousIndex = bestIndex;
  }
  return peaks.filter(
    ({ score, offset }) =>
      score >= MIN_VOTES &&
      offset >= MIN_MARGIN &&
      offset <= acrossLength - 1 - MIN_MARGIN,
  );
};

const traceLine = (
  { offset, slope }: Pick<Line, 'offset' | 'slope'>,
  edges: Uint8Array,
  axes: Axes,
): Line => {
  'worklet';
  const { alongLength, acrossLength, alongStride, acrossStride } = axes;
  const hitSums = [0];
  const strengthSums = [0];
  let hitSum = 0;
  let strengthSum = 0;
  for (let along = 1; along < alongLength - 1; along += SCAN_STEP) {
    const across = Math.round(offset + slope * (along - alongLength / 2));
    if (across > 0 && across < acrossLength - 1) {
      const index = along * alongStride + across * acrossStride;
      const strength =
        edges[index] ||
        edges[index + acrossStride] ||
        edges[index - acrossStride];
      hitSum += strength ? 1 : 0;
      strengthSum += strength;
    }
    hitSums.push(hitSum);
    strengthSums.push(strengthSum);
  }
  return { offset, slope, length: alongLength, hitSums, strengthSums };
};

/** The mean of one of a line's running sums from `start` to `end` along it, within the grid. */
export const getMean = (sums: number[], start: number, end: number): number => {
  'worklet';
  const startIndex = Math.max(Math.round(start / SCAN_STEP), 0);
  const endIndex = Math.min(Math.round(end / SCAN_STEP), sums.length - 1);
  return endIndex > startIndex
    ? (sums[endIndex] - sums[startIndex]) / (endIndex - startIndex)
    : 0;
};

/** The strongest straight edges on either side of the grid's centre. */
export const findLines = (
  pixels: Uint8Array,
  axes: Axes,
): { before: Line[]; after: Line[] } => {
  'worklet';
  const { edges, rising, falling } = findEdges(pixels, axes);
  const peaks = [rising, falling]
    .flatMap(votes => findPeaks(votes, axes.acrossLength))
    .sort((first, second) => second.score - first.score);
  const traceSide = (isBefore: boolean) =>
    peaks
      .filter(({ offset }) => offset < axes.acrossLength / 2 === isBefore)
      .slice(0, LINES_PER_SIDE)
      .map(peak => traceLine(peak, edges, axes));
  return { before: traceSide(true), after: traceSide(false) };
};
