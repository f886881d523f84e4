// Worklet functions are not hoisted, so each helper is defined before its caller.
// The inner loops use an index, since an iterator is several times slower in an interpreter.
import { findEdges, type Axes, type ScanLine } from './edges';

/** across = offset + slope * (along - alongLength / 2) */
export interface Line {
  offset: number;
  slope: number;
  /** Element n counts the line's edges on the first n scan lines. */
  hitSums: number[];
  /** Element n sums the magnitudes of their gradients. */
  strengthSums: number[];
}

interface Peak extends Pick<Line, 'offset' | 'slope'> {
  score: number;
}

/** Up to 11 degrees either way. */
const SLOPES = [-0.18, -0.12, -0.06, 0, 0.06, 0.12, 0.18];
const LINES_PER_SIDE = 4;
const MIN_VOTES = 3;
/** A card with a side this close to the edge of the frame would be cut off in the photo. */
const MIN_MARGIN = 2;
/** A line that runs on into the rim of the frame belongs to the table, so the rim counts against it. */
const RIM_SCAN_LINE_COUNT = 2;
const RIM_PENALTY = 5;

/** The votes for each offset at one slope: a Hough transform. */
const countVotes = (
  scanLines: ScanLine[],
  isRising: boolean,
  slope: number,
  acrossLength: number,
): Uint8Array => {
  'worklet';
  const votes = new Uint8Array(acrossLength);
  const end = scanLines.length - RIM_SCAN_LINE_COUNT;
  for (let index = RIM_SCAN_LINE_COUNT; index < end; index++) {
    const scanLine = scanLines[index];
    const positions = isRising
      ? scanLine.risingPositions
      : scanLine.fallingPositions;
    const shift = Math.round(slope * scanLine.distance);
    for (let edge = positions.length - 1; edge >= 0; edge--) {
      const offset = positions[edge] - shift;
      if (offset >= 0 && offset < acrossLength) {
        votes[offset]++;
      }
    }
  }
  return votes;
};

/** How many of `scanLines` have an edge on the line between `offset` and `offset + 1`. */
const countCrossings = (
  scanLines: ScanLine[],
  isRising: boolean,
  offset: number,
  slope: number,
): number => {
  'worklet';
  let count = 0;
  for (let index = 0; index < scanLines.length; index++) {
    const { gradients, distance } = scanLines[index];
    const across = offset + Math.round(slope * distance);
    const gradient = gradients[across] || gradients[across + 1];
    if (isRising ? gradient > 0 : gradient < 0) {
      count++;
    }
  }
  return count;
};

/** The best slope of each offset that beats its neighbours. */
const findPeaks = (
  scanLines: ScanLine[],
  isRising: boolean,
  acrossLength: number,
): Peak[] => {
  'worklet';
  const bestCounts = new Uint8Array(acrossLength);
  const bestSlopes = new Float64Array(acrossLength);
  const end = acrossLength - 1 - MIN_MARGIN;
  for (const slope of SLOPES) {
    const votes = countVotes(scanLines, isRising, slope, acrossLength);
    let current = votes[MIN_MARGIN];
    for (let across = MIN_MARGIN; across < end; across++) {
      // A slanted edge alternates between two adjacent offsets.
      const next = votes[across + 1];
      const count = current + next;
      if (count >= MIN_VOTES && count > bestCounts[across]) {
        bestCounts[across] = count;
        bestSlopes[across] = slope;
      }
      current = next;
    }
  }

  const rim = [
    ...scanLines.slice(0, RIM_SCAN_LINE_COUNT),
    ...scanLines.slice(-RIM_SCAN_LINE_COUNT),
  ];
  const peaks = [];
  for (let across = MIN_MARGIN; across < end; across++) {
    const count = bestCounts[across];
    if (
      count > 0 &&
      count > bestCounts[across - 1] &&
      count >= bestCounts[across + 1]
    ) {
      const slope = bestSlopes[across];
      const score =
        count - RIM_PENALTY * countCrossings(rim, isRising, across, slope);
      if (score >= MIN_VOTES) {
        peaks.push({ offset: across + 0.5, slope, score });
      }
    }
  }
  return peaks;
};

const traceLine = ({ offset, slope }: Peak, scanLines: ScanLine[]): Line => {
  'worklet';
  const hitSums = [0];
  const strengthSums = [0];
  let hitSum = 0;
  let strengthSum = 0;
  for (let index = 0; index < scanLines.length; index++) {
    const { gradients, distance } = scanLines[index];
    const across = Math.round(offset + slope * distance);
    const gradient =
      gradients[across] || gradients[across + 1] || gradients[across - 1];
    if (gradient) {
      hitSum++;
      strengthSum += Math.abs(gradient);
    }
    hitSums.push(hitSum);
    strengthSums.push(strengthSum);
  }
  return { offset, slope, hitSums, strengthSums };
};

/** The straight edges on either side of the frame's centre, those with the most votes first. */
export const findLines = (
  pixels: Uint8Array,
  axes: Axes,
): { before: Line[]; after: Line[] } => {
  'worklet';
  const scanLines = findEdges(pixels, axes);
  // Separate votes keep a line from drifting between the two edges of a card's border.
  const peaks = [
    ...findPeaks(scanLines, true, axes.acrossLength),
    ...findPeaks(scanLines, false, axes.acrossLength),
  ].sort((first, second) => second.score - first.score);
  const traceSide = (isBefore: boolean) =>
    peaks
      .filter(({ offset }) => offset < axes.acrossLength / 2 === isBefore)
      .slice(0, LINES_PER_SIDE)
      .map(peak => traceLine(peak, scanLines));
  return { before: traceSide(true), after: traceSide(false) };
};
