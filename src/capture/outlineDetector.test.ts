import {
  BACKGROUND_NAMES,
  createRandom,
} from '../../tests/support/backgrounds';
import {
  createCardPose,
  createFrameRenderer,
} from '../../tests/support/cameraFrames';
import { analyzeFrame } from './outlineDetector';

const renderOnMat = createFrameRenderer('darkMat', createRandom(1));

test.each(BACKGROUND_NAMES)('finds a card on %s', backgroundName => {
  const render = createFrameRenderer(backgroundName, createRandom(1));
  expect(analyzeFrame(render(createCardPose())).outlines).not.toEqual([]);
});

test.each(BACKGROUND_NAMES)('finds nothing on empty %s', backgroundName => {
  const render = createFrameRenderer(backgroundName, createRandom(1));
  expect(analyzeFrame(render(null)).outlines).toEqual([]);
});

test.each(['tiles', 'checkedCloth'] as const)(
  'finds nothing on empty %s, wherever the frame cuts the pattern',
  backgroundName => {
    const outlines = Array.from({ length: 60 }, (_, seed) => {
      const render = createFrameRenderer(backgroundName, createRandom(seed));
      return analyzeFrame(render(null)).outlines;
    });
    expect(outlines.flat()).toEqual([]);
  },
);

test.each([240, 480, 720])(
  'locates the sides in a frame %i pixels wide',
  width => {
    const render = createFrameRenderer('darkMat', createRandom(1), width);
    const { grid, outlines } = analyzeFrame(
      render(createCardPose({ shortSide: 0.5 })),
    );
    expect(outlines[0].left / grid.width).toBeCloseTo(0.25, 1);
    expect(outlines[0].right / grid.width).toBeCloseTo(0.75, 1);
    expect((outlines[0].bottom - outlines[0].top) / grid.width).toBeCloseTo(
      0.7,
      1,
    );
  },
);

test.each([
  ['slanted', { angle: 0.17 }],
  ['in landscape', { angle: Math.PI / 2 }],
  ['in perspective', { tilt: 0.15 }],
  ['close to the lens', { shortSide: 0.82 }],
])('finds a card that is %s', (_, pose) => {
  expect(analyzeFrame(renderOnMat(createCardPose(pose))).outlines).not.toEqual(
    [],
  );
});

test.each([
  ['too far away', { shortSide: 0.2 }],
  ['partly outside the frame', { x: 0.35 }],
])('ignores a card that is %s', (_, pose) => {
  expect(analyzeFrame(renderOnMat(createCardPose(pose))).outlines).toEqual([]);
});

test('ignores a square object', () => {
  const image = {
    pixels: new Uint8Array(100).fill(230),
    width: 10,
    height: 10,
  };
  expect(analyzeFrame(renderOnMat(createCardPose({ image }))).outlines).toEqual(
    [],
  );
});
