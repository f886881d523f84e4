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

/** Averages four pixels per cell: enough to halve sensor noise, at a cost independent of frame size. */
export const sampleGrid = (frame: LumaFrame): LumaGrid => {
  'worklet';
  const { pixels: source, bytesPerRow } = frame;
  const step = Math.max(frame.width, frame.height) / GRID_LONG_EDGE;
  const width = Math.floor(frame.width / step);
  const height = Math.floor(frame.height / step);
  const columnOffset = Math.floor(step / 2);
  const rowOffset = columnOffset * bytesPerRow;
  const columns = Int32Array.from({ length: width }, (_, x) => x * step);
  const pixels = new Uint8Array(width * height);

  let target = 0;
  for (let y = 0; y < height; y++) {
    const rowStart = Math.floor(y * step) * bytesPerRow;
    for (let x = 0; x < width; x++) {
      const upper = rowStart + columns[x];
      const lower = upper + rowOffset;
      pixels[target++] =
        (source[upper] +
          source[upper + columnOffset] +
          source[lower] +
          source[lower + columnOffset]) /
        4;
    }
  }
  return { pixels, width, height };
};
