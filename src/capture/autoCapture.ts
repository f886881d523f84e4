import type { OutlineState } from '../services/platform';
import {
  compareCard,
  describeCard,
  findCard,
  hasShifted,
  type CardView,
} from './cardView';
import type { FrameAnalysis, Outline } from './outlineDetector';

export const STABLE_DURATION_MS = 800;
/** How long a captured card must be out of view before the next capture. */
const REARM_DURATION_MS = 500;
/** Glare or a focus sweep can hide the outline of a still card for a few frames. */
const MAX_DROPOUT_MS = 300;
/** A longer gap between frames means that the camera was stopped. */
const MAX_FRAME_GAP_MS = 400;
/** After a restart, exposure and focus must settle, and the user must aim again. */
const RESTART_DURATION_MS = 2000;
/** In grid pixels: about 2% of the frame, which allows for a hand's tremor. */
const MAX_DRIFT = 1.2;
const MIN_STILL_SIMILARITY = 0.8;

export type AutoCaptureState =
  | { phase: Extract<OutlineState, 'searching'> }
  | {
      phase: Extract<OutlineState, 'steadying'>;
      /** Where the card was when it came to rest. */
      anchorOutlines: Outline[];
      anchorView: CardView;
      stableMs: number;
      missingMs: number;
    }
  | {
      phase: Extract<OutlineState, 'captured'>;
      /** Null after a manual capture of a card whose outline has not been found yet. */
      card: CardView | null;
      missingMs: number;
      /** For this long, a frame without an outline does not mean that the card has left. */
      restartMs: number;
    };

type StateOf<Phase> = Extract<AutoCaptureState, { phase: Phase }>;

export const SEARCHING: AutoCaptureState = { phase: 'searching' };

/** A moving card shifts both sides of a pair; when only one differs, another edge was chosen for it. */
const getDrift = (first: Outline, second: Outline): number => {
  const getShift = (side: keyof Outline) =>
    Math.abs(first[side] - second[side]);
  return Math.max(
    Math.min(getShift('left'), getShift('right')),
    Math.min(getShift('top'), getShift('bottom')),
  );
};

/** The state after a photo of the frame that `analysis` describes. */
export const createCapturedState = (
  analysis: FrameAnalysis | null,
): AutoCaptureState => ({
  phase: 'captured',
  card: analysis?.outlines.length
    ? describeCard(analysis, analysis.outlines[0])
    : null,
  missingMs: 0,
  restartMs: 0,
});

const startSteadying = (analysis: FrameAnalysis): AutoCaptureState =>
  analysis.outlines.length === 0
    ? SEARCHING
    : {
        phase: 'steadying',
        anchorOutlines: analysis.outlines,
        anchorView: describeCard(analysis, analysis.outlines[0]),
        stableMs: 0,
        missingMs: 0,
      };

/** An inner edge of a moving card can pass for an outer one, so the content must stay in place too. */
const isStill = (
  { anchorOutlines, anchorView }: StateOf<'steadying'>,
  analysis: FrameAnalysis,
): boolean =>
  analysis.outlines.some(outline =>
    anchorOutlines.some(anchor => getDrift(outline, anchor) <= MAX_DRIFT),
  ) &&
  compareCard(analysis, anchorView, anchorView.outline) >= MIN_STILL_SIMILARITY;

const advanceSteadying = (
  state: StateOf<'steadying'>,
  analysis: FrameAnalysis,
  elapsedMs: number,
): AutoCaptureState => {
  const stableMs = state.stableMs + elapsedMs;
  if (!isStill(state, analysis)) {
    const missingMs = state.missingMs + elapsedMs;
    return missingMs > MAX_DROPOUT_MS
      ? SEARCHING
      : { ...state, stableMs, missingMs };
  }
  if (stableMs < STABLE_DURATION_MS) {
    return { ...state, stableMs, missingMs: 0 };
  }
  // A card with a smooth picture passes `isStill` while it slides. This costlier check runs once.
  return hasShifted(analysis, state.anchorView)
    ? SEARCHING
    : createCapturedState(analysis);
};

const advanceCaptured = (
  state: StateOf<'captured'>,
  analysis: FrameAnalysis,
  elapsedMs: number,
): AutoCaptureState => {
  const { outlines } = analysis;
  // An outline that was never lost is the same card.
  const card =
    outlines.length > 0 && (state.card === null || state.missingMs === 0)
      ? describeCard(analysis, outlines[0])
      : state.card && findCard(analysis, state.card);
  if (card) {
    return { phase: 'captured', card, missingMs: 0, restartMs: 0 };
  }
  if (outlines.length === 0 && state.restartMs > 0) {
    return { ...state, restartMs: state.restartMs - elapsedMs };
  }
  const missingMs = state.missingMs + elapsedMs;
  return missingMs >= REARM_DURATION_MS ? SEARCHING : { ...state, missingMs };
};

/** Applies one frame. A change from `steadying` to `captured` is the moment to take the photo. */
export const advanceAutoCapture = (
  state: AutoCaptureState,
  analysis: FrameAnalysis,
  elapsedMs: number,
): AutoCaptureState => {
  // `elapsedMs` is negative when the system clock was set back, which leaves the gap unknown.
  const wasStopped = elapsedMs < 0 || elapsedMs > MAX_FRAME_GAP_MS;
  switch (state.phase) {
    case 'searching':
      return startSteadying(analysis);
    case 'steadying':
      return wasStopped
        ? SEARCHING
        : advanceSteadying(state, analysis, elapsedMs);
    case 'captured':
      // A stop counts as the briefest loss: the card may or may not have been replaced.
      return wasStopped
        ? { ...state, missingMs: 1, restartMs: RESTART_DURATION_MS }
        : advanceCaptured(state, analysis, elapsedMs);
  }
};
