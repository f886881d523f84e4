// Worklet functions are not hoisted, so each helper is defined before its caller.
import { findLines, getMean, type Line } from './lines';
import { sampleGrid, type LumaFrame, type LumaGrid } from './lumaGrid';

/** The midpoints of a card's four sides, in grid cells. */
export interface Outline {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface FrameAnalysis {
  grid: LumaGrid;
  /** A bordered or sleeved card has several nested outlines. The most distinct is first. */
  outlines: Outline[];
}

interface LinePair {
  first: Line;
  second: Line;
  gap: number;
  center: number;
  slope: number;
}

interface Side {
  line: Line;
  start: number;
  end: number;
}

/** A card is 0.71 and a slab 0.6; a tilted phone widens the range. */
const MIN_ASPECT_RATIO = 0.53;
const MAX_ASPECT_RATIO = 0.87;
const MIN_SIDE_FRACTION = 0.3;
const MAX_SLOPE_DIFFERENCE = 0.11;
const MIN_SIDE_COVERAGE = 0.5;
const MIN_MEAN_COVERAGE = 0.75;
const MAX_OVERRUN_RATIO = 0.3;
const MAX_OUTLINE_COUNT = 12;
const OVERRUN_LENGTH = 8;
const MIN_OVERRUN_LENGTH = 5;
const MIN_VISIBLE_END_COUNT = 4;

const pairLines = (
  { before, after }: ReturnType<typeof findLines>,
  minGap: number,
): LinePair[] => {
  'worklet';
  return before
    .flatMap(first =>
      after.map(second => ({
        first,
        second,
        gap: second.offset - first.offset,
        center: (first.offset + second.offset) / 2,
        slope: (first.slope + second.slope) / 2,
      })),
    )
    .filter(
      ({ first, second, gap }) =>
        gap >= minGap &&
        Math.abs(first.slope - second.slope) <= MAX_SLOPE_DIFFERENCE,
    );
};

const hasCardShape = (vertical: LinePair, horizontal: LinePair): boolean => {
  'worklet';
  const aspectRatio =
    vertical.gap < horizontal.gap
      ? vertical.gap / horizontal.gap
      : horizontal.gap / vertical.gap;
  return (
    aspectRatio >= MIN_ASPECT_RATIO &&
    aspectRatio <= MAX_ASPECT_RATIO &&
    Math.abs(vertical.slope + horizontal.slope) <= MAX_SLOPE_DIFFERENCE
  );
};

/** The part of `line` between the two lines of `ends`. */
const getSide = (line: Line, ends: LinePair, acrossLength: number): Side => {
  'worklet';
  const distance = line.offset - acrossLength / 2;
  return {
    line,
    start: ends.first.offset + ends.first.slope * distance,
    end: ends.second.offset + ends.second.slope * distance,
  };
};

const getSides = (
  vertical: LinePair,
  horizontal: LinePair,
  grid: LumaGrid,
): Side[] => {
  'worklet';
  return [
    getSide(vertical.first, horizontal, grid.width),
    getSide(vertical.second, horizontal, grid.width),
    getSide(horizontal.first, vertical, grid.height),
    getSide(horizontal.second, vertical, grid.height),
  ];
};

const isCovered = (sides: Side[]): boolean => {
  'worklet';
  let coverageSum = 0;
  for (const { line, start, end } of sides) {
    const coverage = getMean(line.hitSums, start + 1, end);
    if (coverage < MIN_SIDE_COVERAGE) {
      return false;
    }
    coverageSum += coverage;
  }
  return coverageSum / sides.length >= MIN_MEAN_COVERAGE;
};

/**
 * A card's edges end at its corners, unlike those of planks, tiles or a checked cloth. An edge that
 * leaves the frame at its corner shows neither, so it is not counted.
 */
const endsAtCorners = (sides: Side[]): boolean => {
  'worklet';
  let insideStrength = 0;
  let overrunStrength = 0;
  let endCount = 0;
  for (const { line, start, end } of sides) {
    const { strengthSums, length } = line;
    const strength = getMean(strengthSums, start + 1, end);
    if (start >= MIN_OVERRUN_LENGTH) {
      overrunStrength += getMean(
        strengthSums,
        start - OVERRUN_LENGTH,
        start - 1,
      );
      insideStrength += strength;
      endCount++;
    }
    if (end <= length - 1 - MIN_OVERRUN_LENGTH) {
      overrunStrength += getMean(strengthSums, end + 2, end + OVERRUN_LENGTH);
      insideStrength += strength;
      endCount++;
    }
  }
  return (
    endCount >= MIN_VISIBLE_END_COUNT &&
    overrunStrength <= MAX_OVERRUN_RATIO * insideStrength
  );
};

const getWeakestStrength = (sides: Side[]): number => {
  'worklet';
  return Math.min(
    ...sides.map(({ line, start, end }) =>
      getMean(line.strengthSums, start + 1, end),
    ),
  );
};

/** Finds card-shaped outlines around the frame's centre. Stateless, so it can run as a worklet. */
export const analyzeFrame = (frame: LumaFrame): FrameAnalysis => {
  'worklet';
  const grid = sampleGrid(frame);
  const { pixels, width, height } = grid;
  const minGap = MIN_SIDE_FRACTION * Math.min(width, height);
  const verticalLines = findLines(pixels, {
    alongLength: height,
    acrossLength: width,
    alongStride: width,
    acrossStride: 1,
  });
  const horizontalLines = findLines(pixels, {
    alongLength: width,
    acrossLength: height,
    alongStride: 1,
    acrossStride: width,
  });
  const horizontalPairs = pairLines(horizontalLines, minGap);

  const outlines: (Outline & { strength: number })[] = [];
  for (const vertical of pairLines(verticalLines, minGap)) {
    for (const horizontal of horizontalPairs) {
      if (!hasCardShape(vertical, horizontal)) {
        continue;
      }
      const sides = getSides(vertical, horizontal, grid);
      if (isCovered(sides) && endsAtCorners(sides)) {
        const shiftX = vertical.slope * (horizontal.center - height / 2);
        const shiftY = horizontal.slope * (vertical.center - width / 2);
        outlines.push({
          left: vertical.first.offset + shiftX,
          right: vertical.second.offset + shiftX,
          top: horizontal.first.offset + shiftY,
          bottom: horizontal.second.offset + shiftY,
          strength: getWeakestStrength(sides),
        });
      }
    }
  }
  outlines.sort((first, second) => second.strength - first.strength);
  return { grid, outlines: outlines.slice(0, MAX_OUTLINE_COUNT) };
};
