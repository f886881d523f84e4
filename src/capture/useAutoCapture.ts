import { useEffect, useRef, useState } from 'react';
import type { CameraProps } from '../services/platform';
import {
  advanceAutoCapture,
  createCapturedState,
  SEARCHING,
  type AutoCaptureState,
} from './autoCapture';
import type { FrameAnalysis } from './outlineDetector';

/** What the sensor saw last. Cameras share one, so that none captures a card that another has. */
export interface CaptureHistory {
  state: AutoCaptureState;
  lastAnalysis: FrameAnalysis | null;
  lastFrameTime: number;
}

export const createCaptureHistory = (): CaptureHistory => ({
  state: SEARCHING,
  lastAnalysis: null,
  lastFrameTime: 0,
});

const createController = (
  history: CaptureHistory,
  getProps: () => CameraProps,
) => {
  let reportedPhase = SEARCHING.phase;

  const setState = (state: AutoCaptureState) => {
    history.state = state;
    if (state.phase !== reportedPhase) {
      reportedPhase = state.phase;
      getProps().onOutlineStateChange(state.phase);
    }
  };

  return {
    handleAnalysis: (analysis: FrameAnalysis) => {
      const { isActive, isAutoCaptureEnabled, onAutoCapture } = getProps();
      if (!isActive) {
        return;
      }
      const frameTime = Date.now();
      const elapsedMs = frameTime - history.lastFrameTime;
      history.lastFrameTime = frameTime;
      history.lastAnalysis = analysis;

      // A captured card is followed in manual mode too, so switching to auto does not repeat it.
      const wasCaptured = history.state.phase === 'captured';
      setState(
        isAutoCaptureEnabled || wasCaptured
          ? advanceAutoCapture(history.state, analysis, elapsedMs)
          : SEARCHING,
      );
      if (!wasCaptured && history.state.phase === 'captured') {
        onAutoCapture();
      }
    },
    markCaptured: (analysis = history.lastAnalysis) =>
      setState(createCapturedState(analysis)),
  };
};

/** Connects a camera's frames to its callbacks. The returned functions never change identity. */
export const useAutoCapture = (history: CaptureHistory, props: CameraProps) => {
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });
  const [controller] = useState(() =>
    createController(history, () => propsRef.current),
  );
  return controller;
};
