import type { LumaFrame, LumaGrid } from '../../src/capture/lumaGrid';
import {
  BACKGROUNDS,
  createNoise,
  createRandom,
  type BackgroundName,
  type Random,
} from './backgrounds';

/** Lengths are in units of the frame's short edge, from its centre. */
export interface CardPose {
  image: LumaGrid;
  x: number;
  y: number;
  shortSide: number;
  angle: number;
  /** The perspective of a tilted phone: the change of scale per unit of y. */
  tilt: number;
}

const SENSOR_NOISE = 6;
const SHADOW_WIDTH = 0.008;
const ROW_PADDING = 16;

const drawCard = (
  scene: Float32Array,
  width: number,
  height: number,
  pose: CardPose,
) => {
  const { image } = pose;
  const scale = Math.min(image.width, image.height) / pose.shortSide;
  const shadowPixels = SHADOW_WIDTH * scale;
  const [sine, cosine] = [Math.sin(pose.angle), Math.cos(pose.angle)];
  for (let row = 0; row < height; row++) {
    const y = (row - height / 2) / width - pose.y;
    const rowScale = scale / (1 + pose.tilt * y);
    for (let column = 0; column < width; column++) {
      const x = column / width - 0.5 - pose.x;
      const u = (x * cosine + y * sine) * rowScale + image.width / 2;
      const v = (y * cosine - x * sine) * rowScale + image.height / 2;
      if (u < 0 || v < 0) {
        continue;
      }
      if (u < image.width && v < image.height) {
        scene[row * width + column] =
          image.pixels[Math.floor(v) * image.width + Math.floor(u)];
      } else if (
        u < image.width + shadowPixels &&
        v < image.height + shadowPixels
      ) {
        scene[row * width + column] *= 0.85;
      }
    }
  }
};

/** Returns a function that renders a frame of a table, with uneven light and sensor noise. */
export const createFrameRenderer = (
  backgroundName: BackgroundName,
  random: Random,
  width = 240,
) => {
  const height = (width * 4) / 3;
  const bytesPerRow = width + ROW_PADDING;
  const surface = BACKGROUNDS[backgroundName](random);
  const [skew, lightX, lightY] = [
    random(-0.1, 0.1),
    random(-0.2, 0.2),
    random(-0.2, 0.2),
  ];
  const createPlane = (getValue: (x: number, y: number) => number) =>
    new Float32Array(width * height).map((_, index) =>
      getValue((index % width) / width, Math.floor(index / width) / width),
    );
  const table = createPlane((x, y) => surface(x + skew * y, y - skew * x));
  const light = createPlane(
    (x, y) => 0.9 + lightX * (x - 0.5) + lightY * (y - 0.67),
  );
  const noise = createPlane(() => random(-SENSOR_NOISE, SENSOR_NOISE));

  return (pose: CardPose | null): LumaFrame => {
    const scene = table.slice();
    if (pose !== null) {
      drawCard(scene, width, height, pose);
    }
    const noiseOffset = Math.floor(random(0, noise.length));
    const pixels = new Uint8ClampedArray(bytesPerRow * height);
    for (let index = 0; index < scene.length; index++) {
      pixels[index + Math.floor(index / width) * ROW_PADDING] =
        scene[index] * light[index] +
        noise[(index + noiseOffset) % noise.length];
    }
    return {
      pixels: new Uint8Array(pixels.buffer),
      width,
      height,
      bytesPerRow,
    };
  };
};

/** A 5:7 card with a white border, around a blotchy picture that differs by `seed`. */
export const createCardImage = (seed: number): LumaGrid => {
  const [width, height, border] = [100, 140, 4];
  const noise = createNoise(createRandom(seed));
  const pixels = new Uint8Array(width * height).map((_, index) => {
    const [x, y] = [index % width, Math.floor(index / width)];
    const isBorder = Math.min(x, y, width - 1 - x, height - 1 - y) < border;
    return isBorder ? 245 : 120 + 90 * noise(x / 25, y / 25);
  });
  return { pixels, width, height };
};

export const createCardPose = (
  overrides: Partial<CardPose> = {},
): CardPose => ({
  image: createCardImage(1),
  x: 0,
  y: 0,
  shortSide: 0.55,
  angle: 0,
  tilt: 0,
  ...overrides,
});
