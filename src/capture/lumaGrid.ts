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

/** Shrinks a frame by `step`. Averaging two pixels of each square dampens noise and aliasing. */
export const sampleGrid = (frame: LumaFrame, step: number): LumaGrid => {
  'worklet';
  const { pixels: source, bytesPerRow } = frame;
  const width = Math.floor(frame.width / step);
  const height = Math.floor(frame.height / step);
  const diagonalOffset = Math.floor(step / 2) * (bytesPerRow + 1);
  const pixels = new Uint8Array(width * height);

  let target = 0;
  for (let y = 0; y < height; y++) {
    const start = y * step * bytesPerRow;
    const end = start + width * step;
    for (let index = start; index < end; index += step) {
      // eslint-disable-next-line no-bitwise -- a division leaves integer arithmetic, which is slower
      pixels[target++] = (source[index] + source[index + diagonalOffset]) >> 1;
    }
  }
  return { pixels, width, height };
};
