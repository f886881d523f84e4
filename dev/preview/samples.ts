import {
  analyzeFrame,
  type FrameAnalysis,
} from '../../src/capture/outlineDetector';
import { deviceState, EMPTY_TABLE_IMAGE } from './deviceState';

const urlsByPath = import.meta.glob<string>('../samples/*.jpg', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** File name in dev/samples to URL. */
export const SAMPLE_URLS = Object.fromEntries(
  Object.entries(urlsByPath).map(([path, url]) => [
    path.replace('../samples/', ''),
    url,
  ]),
);

const FRAME_WIDTH = 480;
const FRAME_HEIGHT = 640;

/** Runs the phone's outline detector on a sample image. */
const analyzeSample = async (fileName: string): Promise<FrameAnalysis> => {
  const response = await fetch(SAMPLE_URLS[fileName]);
  const bitmap = await createImageBitmap(await response.blob());
  const context = new OffscreenCanvas(FRAME_WIDTH, FRAME_HEIGHT).getContext(
    '2d',
  )!;
  context.filter = 'grayscale(1)';
  context.drawImage(bitmap, 0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  const { data } = context.getImageData(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  return analyzeFrame({
    pixels: new Uint8Array(FRAME_WIDTH * FRAME_HEIGHT).map(
      (_, index) => data[index * 4],
    ),
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
    bytesPerRow: FRAME_WIDTH,
  });
};

/** Long enough for auto capture to see the previous card leave. */
const SWAP_DURATION_MS = 700;

const analyses = new Map<string, Promise<FrameAnalysis>>();
let swapEndTime = 0;

deviceState.subscribe((state, previousState) => {
  if (state.cameraImage !== previousState.cameraImage) {
    swapEndTime = Date.now() + SWAP_DURATION_MS;
  }
});

export const finishSwap = () => {
  swapEndTime = 0;
};

/** What the sensor sees now: the chosen sample, or the empty table while cards are swapped. */
export const getCurrentAnalysis = (): Promise<FrameAnalysis> => {
  const fileName =
    Date.now() < swapEndTime
      ? EMPTY_TABLE_IMAGE
      : deviceState.getState().cameraImage;
  const analysis = analyses.get(fileName) ?? analyzeSample(fileName);
  analyses.set(fileName, analysis);
  return analysis;
};
