import { getAppearance, getSimilarity, type Appearance } from './appearance';
import type { FrameAnalysis, Outline } from './outlineDetector';

export interface CardView {
  outline: Outline;
  appearance: Appearance;
}

const MAX_COMPARED_OUTLINES = 3;
/** In grid pixels. A shift of half of this is detected. */
const PROBE_DISTANCE = 4;
const PROBE_OFFSETS = [
  [PROBE_DISTANCE, 0],
  [-PROBE_DISTANCE, 0],
  [0, PROBE_DISTANCE],
  [0, -PROBE_DISTANCE],
];
const MIN_SAME_CARD_SIMILARITY = 0.6;

export const describeCard = (
  { grid }: FrameAnalysis,
  outline: Outline,
): CardView => ({ outline, appearance: getAppearance(grid, outline) });

const shiftOutline = (outline: Outline, x: number, y: number): Outline => ({
  left: outline.left + x,
  right: outline.right + x,
  top: outline.top + y,
  bottom: outline.bottom + y,
});

/** How well the frame's content at `outline` matches `card`. */
export const compareCard = (
  { grid }: FrameAnalysis,
  card: CardView,
  outline: Outline,
): number => getSimilarity(getAppearance(grid, outline), card.appearance);

/** Whether the appearance of `card` matches better beside its outline than inside it. */
export const hasShifted = (
  analysis: FrameAnalysis,
  card: CardView,
): boolean => {
  const similarity = compareCard(analysis, card, card.outline);
  return PROBE_OFFSETS.some(
    ([x, y]) =>
      compareCard(analysis, card, shiftOutline(card.outline, x, y)) >
      similarity,
  );
};

/** `outline` moved onto the top left, and onto the bottom right corner of `target`. */
const alignCorners = (outline: Outline, target: Outline): Outline[] => [
  shiftOutline(outline, target.left - outline.left, target.top - outline.top),
  shiftOutline(
    outline,
    target.right - outline.right,
    target.bottom - outline.bottom,
  ),
];

/**
 * Looks for the appearance of `card` at the detected outlines and where it was last seen. An
 * outline may be only a panel of the card, so the card's own size is tried there too.
 */
export const findCard = (
  analysis: FrameAnalysis,
  card: CardView,
): CardView | null => {
  const isSameCard = (outline: Outline) =>
    compareCard(analysis, card, outline) >= MIN_SAME_CARD_SIMILARITY;
  const outlines = analysis.outlines.slice(0, MAX_COMPARED_OUTLINES);
  const detectedOutline = outlines.find(isSameCard);
  if (detectedOutline) {
    return describeCard(analysis, detectedOutline);
  }
  const outline = [
    card.outline,
    ...outlines.flatMap(target => alignCorners(card.outline, target)),
  ].find(isSameCard);
  return outline ? { ...card, outline } : null;
};
