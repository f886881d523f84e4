import {
  createProjection,
  findNearestIndex,
  PLOT_INSET,
} from './chartGeometry';

it('spaces points by time, with the highest value at the top', () => {
  const points = [
    { time: 0, value: 10 },
    { time: 1, value: 30 },
    { time: 4, value: 20 },
  ];
  const project = createProjection(points, 100 + 2 * PLOT_INSET, 100);
  expect(project(points[1])).toEqual({ x: PLOT_INSET + 25, y: PLOT_INSET });
});

it('puts a single point at the right edge, halfway up', () => {
  const point = { time: 5, value: 40 };
  expect(createProjection([point], 200, 100)(point)).toEqual({
    x: 200 - PLOT_INSET,
    y: 50,
  });
});

it('scrubs to the nearest point, also past the edge', () => {
  const positions = [0, 40, 100].map(x => ({ x, y: 0 }));
  expect([-20, 60, 300].map(x => findNearestIndex(positions, x))).toEqual([
    0, 1, 2,
  ]);
});
