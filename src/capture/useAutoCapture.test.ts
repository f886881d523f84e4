import { renderHook } from '@testing-library/react-native';
import { createRandom } from '../../tests/support/backgrounds';
import {
  createCardImage,
  createCardPose,
  createFrameRenderer,
  type CardPose,
} from '../../tests/support/cameraFrames';
import type { CameraProps, OutlineState } from '../services/platform';
import { analyzeFrame } from './outlineDetector';
import { createCaptureHistory, useAutoCapture } from './useAutoCapture';

const FRAME_INTERVAL_MS = 100;
const card = createCardPose();
const otherCard = createCardPose({ image: createCardImage(2) });

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

const startCamera = (
  overrides: Partial<CameraProps> = {},
  history = createCaptureHistory(),
) => {
  const render = createFrameRenderer('wood', createRandom(1));
  const captureTimes: number[] = [];
  const states: OutlineState[] = [];
  const props: CameraProps = {
    isActive: true,
    isTorchOn: false,
    isAutoCaptureEnabled: true,
    onOutlineStateChange: state => states.push(state),
    onAutoCapture: () => captureTimes.push(Date.now()),
    onError: () => {},
  };
  const { result, rerender } = renderHook(
    (cameraProps: CameraProps) => useAutoCapture(history, cameraProps),
    {
      initialProps: { ...props, ...overrides },
    },
  );

  /** `getPose` receives the seconds since this call. */
  const play = (
    durationMs: number,
    getPose: (seconds: number) => CardPose | null,
  ) => {
    for (
      let elapsedMs = 0;
      elapsedMs < durationMs;
      elapsedMs += FRAME_INTERVAL_MS
    ) {
      result.current.handleAnalysis(
        analyzeFrame(render(getPose(elapsedMs / 1000))),
      );
      jest.advanceTimersByTime(FRAME_INTERVAL_MS);
    }
  };

  return {
    captureTimes,
    states,
    play,
    show: (pose: CardPose | null, durationMs: number) =>
      play(durationMs, () => pose),
    captureManually: () => result.current.markCaptured(),
    enableAutoCapture: () => rerender(props),
  };
};

test('captures once the outline has been stable for 0.8 s', () => {
  const camera = startCamera();
  camera.show(null, 1000);
  camera.show(card, 2000);
  expect(camera.captureTimes).toEqual([1800]);
});

test('reports each change of the outline state', () => {
  const camera = startCamera();
  camera.show(card, 1000);
  camera.show(null, 1000);
  expect(camera.states).toEqual(['steadying', 'captured', 'searching']);
});

test('does not capture an empty table', () => {
  const camera = startCamera();
  camera.show(null, 2000);
  expect(camera.captureTimes).toEqual([]);
});

test('does not capture a moving card', () => {
  const camera = startCamera();
  camera.play(3000, seconds => ({ ...card, y: 0.12 * seconds - 0.18 }));
  expect(camera.captureTimes).toEqual([]);
});

test('captures despite the tremor of a hand', () => {
  const camera = startCamera();
  camera.play(1000, seconds => ({
    ...card,
    x: 0.008 * Math.sin(seconds * 40),
  }));
  expect(camera.captureTimes).toEqual([800]);
});

test('keeps timing through one frame without an outline', () => {
  const camera = startCamera();
  camera.play(1000, seconds => (seconds === 0.4 ? null : card));
  expect(camera.captureTimes).toEqual([800]);
});

test('does not capture a card again after it moves within the frame', () => {
  const camera = startCamera();
  camera.show(card, 1000);
  camera.play(500, seconds => ({ ...card, y: 0.4 * seconds }));
  camera.show({ ...card, y: 0.2 }, 2000);
  expect(camera.captureTimes).toHaveLength(1);
});

test('does not capture a card again after it is briefly hidden', () => {
  const camera = startCamera();
  camera.show(card, 1000);
  camera.show(null, 300);
  camera.show(card, 2000);
  expect(camera.captureTimes).toHaveLength(1);
});

test('does not capture a card again after the camera was stopped', () => {
  const camera = startCamera();
  camera.show(card, 1000);
  jest.advanceTimersByTime(30_000);
  camera.show({ ...card, x: 0.1, shortSide: 0.5 }, 2000);
  expect(camera.captureTimes).toHaveLength(1);
});

test('does not capture a card again while a restarted camera is still focusing', () => {
  const camera = startCamera();
  camera.show(card, 1000);
  jest.advanceTimersByTime(30_000);
  camera.show(null, 1500);
  camera.show(card, 2000);
  expect(camera.captureTimes).toHaveLength(1);
});

test('does not capture the back that another camera has photographed', () => {
  const history = createCaptureHistory();
  const scanCamera = startCamera({}, history);
  const backCamera = startCamera({ isAutoCaptureEnabled: false }, history);
  scanCamera.show(card, 1000);
  jest.advanceTimersByTime(5000);
  backCamera.show(otherCard, 1000);
  backCamera.captureManually();
  jest.advanceTimersByTime(5000);
  scanCamera.show(otherCard, 2000);
  expect(scanCamera.captureTimes).toHaveLength(1);
});

test('captures a card that replaced the last one while the camera was stopped', () => {
  const camera = startCamera();
  camera.show(card, 1000);
  jest.advanceTimersByTime(30_000);
  camera.show(otherCard, 2000);
  expect(camera.captureTimes).toHaveLength(2);
});

test('captures a second copy after the first leaves the frame', () => {
  const camera = startCamera();
  camera.show(card, 1000);
  camera.show(null, 600);
  camera.show(card, 1000);
  expect(camera.captureTimes).toHaveLength(2);
});

test('captures the next card after the system clock is set back', () => {
  const camera = startCamera();
  camera.show(card, 1000);
  jest.setSystemTime(Date.now() - 60_000);
  camera.show(null, 600);
  camera.show(otherCard, 2000);
  expect(camera.captureTimes).toHaveLength(2);
});

test('does not repeat a manual capture', () => {
  const camera = startCamera();
  camera.show(card, 300);
  camera.captureManually();
  camera.show(card, 2000);
  expect(camera.captureTimes).toEqual([]);
});

test('does not capture in manual mode', () => {
  const camera = startCamera({ isAutoCaptureEnabled: false });
  camera.show(card, 2000);
  expect(camera.captureTimes).toEqual([]);
});

test('does not repeat a manual capture when auto capture is switched on', () => {
  const camera = startCamera({ isAutoCaptureEnabled: false });
  camera.show(card, 300);
  camera.captureManually();
  camera.enableAutoCapture();
  camera.show(card, 2000);
  expect(camera.captureTimes).toEqual([]);
});
