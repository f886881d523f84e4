// Worklet functions are not hoisted, so each helper is defined before its caller.
import { SCAN_LINE_COUNT } from './edges';
import type { Line } from './lines';

/** Two lines that may be opposite sides of a card. */
export interface LinePair {
  first: Line;
  second: Line;
  gap: number;
  /** From the frame's centre to the middle of the gap. */
  distance: number;
  slope: number;
  /** The frame's extent at a right angle to the lines. */
  acrossLength: number;
}

/** The part of a line between two corners. */
interface Side {
  /** The share of its scan lines that found an edge. */
  coverage: number;
  /** Its mean gradient. */
  strength: number;
  /** An edge that leaves the frame at its corner may or may not end there, so it is not counted. */
  visibleEndCount: number;
  /** The mean gradient beyond each visible end, summed. */
  overrunStrength: number;
}

const MIN_SIDE_COVERAGE = 0.5;
const MIN_MEAN_COVERAGE = 0.75;
const MAX_OVERRUN_RATIO = 0.35;
const MIN_VISIBLE_END_COUNT = 5;
/** In scan lines. */
const OVERRUN_LENGTH = 2;

/** The side of `line`, one of `pair`, between the lines of `ends`. Null if too little of it is an edge. */
const measureSide = (
  line: Line,
  pair: LinePair,
  ends: LinePair,
): Side | null => {
  'worklet';
  const { hitSums, strengthSums } = line;
  const { first, second } = ends;
  const distance = line.offset - pair.acrossLength / 2;
  const scale = SCAN_LINE_COUNT / ends.acrossLength;
  // The scan line nearest to a corner may pass on either side of it, so it is left out.
  const start = Math.floor((first.offset + first.slope * distance) * scale) + 1;
  const end = Math.floor((second.offset + second.slope * distance) * scale);
  if (start < 0 || end > SCAN_LINE_COUNT) {
    return null;
  }
  const coverage = (hitSums[end] - hitSums[start]) / (end - start);
  if (coverage < MIN_SIDE_COVERAGE) {
    return null;
  }

  let visibleEndCount = 0;
  let overrunSum = 0;
  if (start > OVERRUN_LENGTH) {
    overrunSum +=
      strengthSums[start - 1] - strengthSums[start - 1 - OVERRUN_LENGTH];
    visibleEndCount++;
  }
  if (end < SCAN_LINE_COUNT - OVERRUN_LENGTH) {
    overrunSum +=
      strengthSums[end + 1 + OVERRUN_LENGTH] - strengthSums[end + 1];
    visibleEndCount++;
  }
  return {
    coverage,
    strength: (strengthSums[end] - strengthSums[start]) / (end - start),
    visibleEndCount,
    overrunStrength: overrunSum / OVERRUN_LENGTH,
  };
};

/**
 * The strength of the weakest of the four sides, or 0 if they do not enclose a card. A card's edges
 * end at its corners, unlike those of planks, tiles or a checked cloth.
 */
export const rateSides = (vertical: LinePair, horizontal: LinePair): number => {
  'worklet';
  const left = measureSide(vertical.first, vertical, horizontal);
  const right = left && measureSide(vertical.second, vertical, horizontal);
  const top = right && measureSide(horizontal.first, horizontal, vertical);
  const bottom = top && measureSide(horizontal.second, horizontal, vertical);
  if (!bottom) {
    return 0;
  }
  let coverageSum = 0;
  let endCount = 0;
  let insideStrength = 0;
  let overrunStrength = 0;
  const sides = [left, right, top, bottom];
  for (let index = 0; index < sides.length; index++) {
    const side = sides[index];
    coverageSum += side.coverage;
    endCount += side.visibleEndCount;
    insideStrength += side.strength * side.visibleEndCount;
    overrunStrength += side.overrunStrength;
  }
  return coverageSum / sides.length >= MIN_MEAN_COVERAGE &&
    endCount >= MIN_VISIBLE_END_COUNT &&
    overrunStrength <= MAX_OVERRUN_RATIO * insideStrength
    ? Math.min(left.strength, right.strength, top.strength, bottom.strength)
    : 0;
};
