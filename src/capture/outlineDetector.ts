// Worklet functions are not hoisted, so each helper is defined before its caller.
import type { Axes } from './edges';
import { findLines } from './lines';
import { sampleGrid, type LumaFrame, type LumaGrid } from './lumaGrid';
import { rateSides, type LinePair } from './sides';

/** The midpoints of a card's four sides, in pixels of the analysis's grid. */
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

/** About this many cells span the frame's long edge, so the cost does not depend on its size. */
const LONG_EDGE_CELL_COUNT = 107;
const CELLS_PER_GRID_PIXEL = 2;
/** A card is 0.71 and a slab 0.6; a tilted phone widens the range. */
const MIN_ASPECT_RATIO = 0.53;
const MAX_ASPECT_RATIO = 0.87;
const MIN_SIDE_FRACTION = 0.3;
const MAX_SLOPE_DIFFERENCE = 0.125;
const MAX_OUTLINE_COUNT = 12;

/** The nearly parallel lines that have the frame's centre between them. */
const findLinePairs = (pixels: Uint8Array, axes: Axes): LinePair[] => {
  'worklet';
  const { alongLength, acrossLength } = axes;
  const minGap = MIN_SIDE_FRACTION * Math.min(alongLength, acrossLength);
  const { before, after } = findLines(pixels, axes);
  const pairs = [];
  for (const first of before) {
    for (const second of after) {
      const gap = second.offset - first.offset;
      if (
        gap >= minGap &&
        Math.abs(first.slope - second.slope) <= MAX_SLOPE_DIFFERENCE
      ) {
        const distance = (first.offset + second.offset - acrossLength) / 2;
        const slope = (first.slope + second.slope) / 2;
        pairs.push({ first, second, gap, distance, slope, acrossLength });
      }
    }
  }
  return pairs;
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

const createOutline = (vertical: LinePair, horizontal: LinePair): Outline => {
  'worklet';
  const shiftX = vertical.slope * horizontal.distance;
  const shiftY = horizontal.slope * vertical.distance;
  return {
    left: (vertical.first.offset + shiftX) / CELLS_PER_GRID_PIXEL,
    right: (vertical.second.offset + shiftX) / CELLS_PER_GRID_PIXEL,
    top: (horizontal.first.offset + shiftY) / CELLS_PER_GRID_PIXEL,
    bottom: (horizontal.second.offset + shiftY) / CELLS_PER_GRID_PIXEL,
  };
};

/** Tries the pairs with the most votes first, and returns the most distinct outline first. */
const findOutlines = (
  verticalPairs: LinePair[],
  horizontalPairs: LinePair[],
): Outline[] => {
  'worklet';
  const matches = [];
  for (const vertical of verticalPairs) {
    for (const horizontal of horizontalPairs) {
      if (matches.length === MAX_OUTLINE_COUNT) {
        break;
      }
      const strength = hasCardShape(vertical, horizontal)
        ? rateSides(vertical, horizontal)
        : 0;
      if (strength > 0) {
        matches.push({ vertical, horizontal, strength });
      }
    }
  }
  return matches
    .sort((first, second) => second.strength - first.strength)
    .map(({ vertical, horizontal }) => createOutline(vertical, horizontal));
};

/** Finds card-shaped outlines around the frame's centre. Stateless, so it can run as a worklet. */
export const analyzeFrame = (frame: LumaFrame): FrameAnalysis => {
  'worklet';
  const { pixels, bytesPerRow } = frame;
  const cellSize = Math.round(
    Math.max(frame.width, frame.height) / LONG_EDGE_CELL_COUNT,
  );
  const columnCount = Math.floor(frame.width / cellSize);
  const rowCount = Math.floor(frame.height / cellSize);
  const pairOffset = Math.floor(cellSize / 2) * (bytesPerRow + 1);
  const verticalPairs = findLinePairs(pixels, {
    alongLength: rowCount,
    acrossLength: columnCount,
    alongStride: cellSize * bytesPerRow,
    acrossStride: cellSize,
    pairOffset,
  });
  const horizontalPairs = findLinePairs(pixels, {
    alongLength: columnCount,
    acrossLength: rowCount,
    alongStride: cellSize,
    acrossStride: cellSize * bytesPerRow,
    pairOffset,
  });
  return {
    grid: sampleGrid(frame, cellSize * CELLS_PER_GRID_PIXEL),
    outlines: findOutlines(verticalPairs, horizontalPairs),
  };
};
