import { useEffect, useRef, useState } from 'react';
import type { CameraProps } from '../services/platform';
import {
  advanceAutoCapture,
  createCapturedState,
  SEARCHING,
  type AutoCaptureState,
} from './autoCapture';
import type { FrameAnalysis } from './outlineDetector';

const createController = (getProps: () => CameraProps) => {
  let state = SEARCHING;
  let lastAnalysis: FrameAnalysis | null = null;
  let lastFrameTime = 0;

  const setState = (nextState: AutoCaptureState) => {
    const hasPhaseChanged = nextState.phase !== state.phase;
    state = nextState;
    if (hasPhaseChanged) {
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
      const elapsedMs = frameTime - lastFrameTime;
      lastFrameTime = frameTime;
      lastAnalysis = analysis;

      // A captured card is followed in manual mode too, so switching to auto does not repeat it.
      const wasCaptured = state.phase === 'captured';
      setState(
        isAutoCaptureEnabled || wasCaptured
          ? advanceAutoCapture(state, analysis, elapsedMs)
          : SEARCHING,
      );
      if (!wasCaptured && state.phase === 'captured') {
        onAutoCapture();
      }
    },
    markCaptured: (analysis = lastAnalysis) =>
      setState(createCapturedState(analysis)),
  };
};

/** Connects a camera's frames to its callbacks. The returned functions never change identity. */
export const useAutoCapture = (props: CameraProps) => {
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });
  const [controller] = useState(() => createController(() => propsRef.current));
  return controller;
};
