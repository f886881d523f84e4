import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a number from `min` to `max`. */
export type Random = (min: number, max: number) => number;

export const createRandom = (seed: number): Random => {
  const generator = mersenne(seed);
  return (min, max) => min + uniformFloat32(generator) * (max - min);
};

/** Luma at a position, in units of the frame's short edge. */
export type Surface = (x: number, y: number) => number;

const LATTICE_SIZE = 64;

/** Smooth noise from -1 to 1, with one feature per unit. */
export const createNoise = (random: Random): Surface => {
  const lattice = Array.from({ length: LATTICE_SIZE ** 2 }, () =>
    random(-1, 1),
  );
  const read = (column: number, row: number) =>
    lattice.at((column + row * LATTICE_SIZE) % lattice.length)!;
  const interpolate = (start: number, end: number, position: number) =>
    start + (end - start) * (position - Math.floor(position));
  return (x, y) => {
    const [column, row] = [Math.floor(x), Math.floor(y)];
    return interpolate(
      interpolate(read(column, row), read(column + 1, row), x),
      interpolate(read(column, row + 1), read(column + 1, row + 1), x),
      y,
    );
  };
};

const isOnSeam = (position: number, spacing: number) =>
  (position + 10) % spacing < 0.012;

const createWood = (random: Random): Surface => {
  const noise = createNoise(random);
  const luma = random(60, 170);
  const contrast = random(8, 22);
  return (x, y) =>
    luma + contrast * (noise(x * 60, y * 2) + noise(x * 12, y) / 2);
};

export const BACKGROUNDS = {
  darkMat: random => {
    const luma = random(15, 50);
    return () => luma;
  },
  lightDesk: random => {
    const luma = random(170, 235);
    return () => luma;
  },
  wood: createWood,
  planks: random => {
    const wood = createWood(random);
    const spacing = random(0.25, 0.5);
    return (x, y) => wood(y, x) * (isOnSeam(y, spacing) ? 0.4 : 1);
  },
  fabric: random => {
    const noise = createNoise(random);
    const luma = random(50, 180);
    return (x, y) =>
      luma + 20 * noise(x * 120, y * 120) + 10 * noise(x * 6, y * 6);
  },
  granite: random => {
    const noise = createNoise(random);
    const luma = random(80, 170);
    return (x, y) => luma + 30 * noise(x * 40, y * 40);
  },
  // Each tile has a card's proportions.
  tiles: random => {
    const luma = random(110, 210);
    const spacing = random(0.3, 0.55);
    return (x, y) =>
      luma * (isOnSeam(x, spacing) || isOnSeam(y, spacing * 1.4) ? 0.6 : 1);
  },
  checkedCloth: random => {
    const spacing = random(0.08, 0.2);
    const getStripe = (position: number) =>
      Math.floor((position + 10) / spacing) % 2;
    return (x, y) => 200 - 45 * (getStripe(x) + getStripe(y));
  },
} satisfies Record<string, (random: Random) => Surface>;

export type BackgroundName = keyof typeof BACKGROUNDS;
export const BACKGROUND_NAMES = Object.keys(BACKGROUNDS) as BackgroundName[];
