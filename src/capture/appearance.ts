import type { LumaGrid } from './lumaGrid';
import type { Outline } from './outlineDetector';

/** The coarse brightness pattern inside an outline, with mean 0 and length 1. */
export type Appearance = number[];

const CELLS_PER_SIDE = 6;
const SAMPLES_PER_CELL_SIDE = 4;
const SAMPLES_PER_SIDE = CELLS_PER_SIDE * SAMPLES_PER_CELL_SIDE;

const sumValues = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0);

/** The position of one sample between `start` and `end`. */
const locateSample = (start: number, end: number, index: number): number =>
  Math.round(start + ((end - start) * (index + 1)) / (SAMPLES_PER_SIDE + 1));

export const getAppearance = (grid: LumaGrid, outline: Outline): Appearance => {
  const { pixels, width } = grid;
  const cells = new Array<number>(CELLS_PER_SIDE ** 2).fill(0);
  const columns = Array.from({ length: SAMPLES_PER_SIDE }, (_, column) =>
    locateSample(outline.left, outline.right, column),
  );
  for (let row = 0; row < SAMPLES_PER_SIDE; row++) {
    const rowStart = locateSample(outline.top, outline.bottom, row) * width;
    const firstCell = Math.floor(row / SAMPLES_PER_CELL_SIDE) * CELLS_PER_SIDE;
    let column = 0;
    for (let cell = firstCell; cell < firstCell + CELLS_PER_SIDE; cell++) {
      let sum = 0;
      for (let sample = 0; sample < SAMPLES_PER_CELL_SIDE; sample++) {
        sum += pixels[rowStart + columns[column++]] ?? 0;
      }
      cells[cell] += sum;
    }
  }
  const mean = sumValues(cells) / cells.length;
  const deviations = cells.map(cell => cell - mean);
  const length = Math.hypot(...deviations) || 1;
  return deviations.map(deviation => deviation / length);
};

/** The correlation, from -1 to 1. A change of exposure does not affect it. */
export const getSimilarity = (first: Appearance, second: Appearance): number =>
  sumValues(first.map((value, index) => value * second[index]));
