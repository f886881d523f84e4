/** The brightness plane of a camera frame, in sensor orientation. */
export interface LumaFrame {
  pixels: Uint8Array;
  width: number;
  height: number;
  bytesPerRow: number;
}

/** A small copy of a frame, without row padding. */
export interface LumaGrid {
  pixels: Uint8Array;
  width: number;
  height: number;
}

const GRID_LONG_EDGE = 112;

/** Averages two pixels per cell, which dampens sensor noise, at a cost independent of frame size. */
export const sampleGrid = (frame: LumaFrame): LumaGrid => {
  'worklet';
  const { pixels: source, bytesPerRow } = frame;
  const step = Math.max(frame.width, frame.height) / GRID_LONG_EDGE;
  const width = Math.floor(frame.width / step);
  const height = Math.floor(frame.height / step);
  const diagonalOffset = Math.floor(step / 2) * (bytesPerRow + 1);
  const columns = Int32Array.from({ length: width }, (_, x) => x * step);
  const pixels = new Uint8Array(width * height);

  let target = 0;
  for (let y = 0; y < height; y++) {
    const rowStart = Math.floor(y * step) * bytesPerRow;
    for (let x = 0; x < width; x++) {
      const index = rowStart + columns[x];
      // eslint-disable-next-line no-bitwise -- a division leaves integer arithmetic, which is slower
      pixels[target++] = (source[index] + source[index + diagonalOffset]) >> 1;
    }
  }
  return { pixels, width, height };
};
