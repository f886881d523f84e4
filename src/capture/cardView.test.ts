import { createRandom } from '../../tests/support/backgrounds';
import {
  createCardImage,
  createCardPose,
  createFrameRenderer,
  type CardPose,
} from '../../tests/support/cameraFrames';
import { describeCard, findCard, hasShifted } from './cardView';
import { analyzeFrame } from './outlineDetector';

const render = createFrameRenderer('darkMat', createRandom(1));
const analyzePose = (pose: Partial<CardPose>) =>
  analyzeFrame(render(createCardPose(pose)));

const firstAnalysis = analyzePose({ y: 0.12 });
const card = describeCard(firstAnalysis, firstAnalysis.outlines[0]);

test('finds a moved card of which only the upper half has an outline', () => {
  const { grid, outlines } = analyzePose({ y: -0.12 });
  const { top, bottom } = outlines[0];
  const panel = { ...outlines[0], bottom: (top + bottom) / 2 };
  const found = findCard({ grid, outlines: [panel] }, card);
  expect(found?.outline.bottom).toBeCloseTo(bottom, -1);
});

test('does not take another card for it', () => {
  const analysis = analyzePose({ image: createCardImage(2) });
  expect(findCard(analysis, card)).toBeNull();
});

test.each([
  [{ y: 0.2 }, true],
  [{ y: 0.12, x: -0.08 }, true],
  [{ y: 0.13 }, false],
])('a card that moves to %j has shifted: %s', (pose, expected) => {
  expect(hasShifted(analyzePose(pose), card)).toBe(expected);
});
