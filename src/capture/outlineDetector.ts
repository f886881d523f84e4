// Worklet functions are not hoisted, so each helper is defined before its caller.
import { findLines, type Line } from './lines';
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
  /** A bordered or sleeved card has several nested outlines. The largest is first. */
  outlines: Outline[];
}

interface LinePair {
  first: Line;
  second: Line;
  gap: number;
  center: number;
  slope: number;
}

/** A card is 0.71 and a slab 0.6; a tilted phone widens the range. */
const MIN_ASPECT_RATIO = 0.53;
const MAX_ASPECT_RATIO = 0.87;
const MIN_SIDE_FRACTION = 0.3;
const MAX_SLOPE_DIFFERENCE = 0.11;
const MIN_SIDE_COVERAGE = 0.45;
const MIN_MEAN_COVERAGE = 0.7;
const MAX_OVERRUN_COVERAGE = 0.35;
const OVERRUN_LENGTH = 12;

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

/** The share of edge pixels on `line` from `start` to `end`, within the grid. */
const getCoverage = (line: Line, start: number, end: number): number => {
  'worklet';
  const hits = line.cumulativeHits;
  const startIndex = Math.max(Math.round(start), 0);
  const endIndex = Math.min(Math.round(end), hits.length - 1);
  return endIndex > startIndex
    ? (hits[endIndex] - hits[startIndex]) / (endIndex - startIndex)
    : 0;
};

/** Measures `line` between the two lines of `ends`, and just beyond them. */
const measureSide = (line: Line, ends: LinePair) => {
  'worklet';
  const distance = line.offset - (ends.first.cumulativeHits.length - 1) / 2;
  const start = ends.first.offset + ends.first.slope * distance;
  const end = ends.second.offset + ends.second.slope * distance;
  return {
    coverage: getCoverage(line, start + 1, end),
    overrun:
      (getCoverage(line, start - OVERRUN_LENGTH, start - 1) +
        getCoverage(line, end + 2, end + OVERRUN_LENGTH)) /
      2,
  };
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

/** A card's edges end at its corners, unlike those of planks, tiles or a checked cloth. */
const hasClosedEdges = (vertical: LinePair, horizontal: LinePair): boolean => {
  'worklet';
  let coverageSum = 0;
  let overrunSum = 0;
  for (const [line, ends] of [
    [vertical.first, horizontal],
    [vertical.second, horizontal],
    [horizontal.first, vertical],
    [horizontal.second, vertical],
  ] as const) {
    const { coverage, overrun } = measureSide(line, ends);
    if (coverage < MIN_SIDE_COVERAGE) {
      return false;
    }
    coverageSum += coverage;
    overrunSum += overrun;
  }
  return (
    coverageSum / 4 >= MIN_MEAN_COVERAGE &&
    overrunSum / 4 <= MAX_OVERRUN_COVERAGE
  );
};

const getPerimeter = ({ left, right, top, bottom }: Outline): number => {
  'worklet';
  return 2 * (right - left + bottom - top);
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

  const outlines: Outline[] = [];
  for (const vertical of pairLines(verticalLines, minGap)) {
    for (const horizontal of horizontalPairs) {
      if (
        hasCardShape(vertical, horizontal) &&
        hasClosedEdges(vertical, horizontal)
      ) {
        const shiftX = vertical.slope * (horizontal.center - height / 2);
        const shiftY = horizontal.slope * (vertical.center - width / 2);
        outlines.push({
          left: vertical.first.offset + shiftX,
          right: vertical.second.offset + shiftX,
          top: horizontal.first.offset + shiftY,
          bottom: horizontal.second.offset + shiftY,
        });
      }
    }
  }
  outlines.sort((first, second) => getPerimeter(second) - getPerimeter(first));
  return { grid, outlines };
};
