export interface ChartPoint {
  /** Milliseconds since the epoch. */
  time: number;
  value: number;
}

export interface Position {
  x: number;
  y: number;
}

/** Leaves room for the marker at the edges of the plot. */
export const PLOT_INSET = 7;
/** The area's gradient fades out below the lowest value. */
const BOTTOM_INSET = 16;

const createScale = (
  values: number[],
  start: number,
  end: number,
  constantPosition: number,
) => {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return (value: number) =>
    range === 0
      ? constantPosition
      : start + ((value - minimum) / range) * (end - start);
};

/** Returns the function that maps a point to pixels, such that all of `points` fit. */
export const createProjection = (
  points: ChartPoint[],
  width: number,
  height: number,
) => {
  const right = width - PLOT_INSET;
  const scaleTime = createScale(
    points.map(({ time }) => time),
    PLOT_INSET,
    right,
    right,
  );
  const scaleValue = createScale(
    points.map(({ value }) => value),
    height - BOTTOM_INSET,
    PLOT_INSET,
    height / 2,
  );
  return ({ time, value }: ChartPoint): Position => ({
    x: scaleTime(time),
    y: scaleValue(value),
  });
};

export const createLinePath = (positions: Position[]): string =>
  `M${positions.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

export const findNearestIndex = (positions: Position[], x: number): number => {
  const distances = positions.map(position => Math.abs(position.x - x));
  return distances.indexOf(Math.min(...distances));
};
