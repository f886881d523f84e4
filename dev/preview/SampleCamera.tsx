import { useEffect, useImperativeHandle } from 'react';
import { createPortal } from 'react-dom';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  createCaptureHistory,
  useAutoCapture,
} from '../../src/capture/useAutoCapture';
import type { CameraProps } from '../../src/services/platform';
import { deviceState, EMPTY_TABLE_IMAGE } from './deviceState';
import { FramedSample } from './FramedSample';
import { finishSwap, getCurrentAnalysis, SAMPLE_URLS } from './samples';

const FRAME_INTERVAL_MS = 100;

const captureHistory = createCaptureHistory();

const SamplePicker = ({ value }: { value: string }) =>
  createPortal(
    <select
      className="sample-picker"
      aria-label="Sample under the camera"
      value={value}
      onChange={event =>
        deviceState.setState({ cameraImage: event.target.value })
      }
    >
      {Object.keys(SAMPLE_URLS).map(fileName => (
        <option key={fileName} value={fileName}>
          {fileName === EMPTY_TABLE_IMAGE
            ? 'Choose a sample card…'
            : fileName.replace('.jpg', '')}
        </option>
      ))}
    </select>,
    document.body,
  );

/** Shows an image from dev/samples, and feeds it to the same auto capture as on the phone. */
export const SampleCamera = (props: CameraProps) => {
  const { ref, style, isActive, onError } = props;
  const fileName = useStore(deviceState, state => state.cameraImage);
  const isBusy = useStore(deviceState, state => state.isCameraBusy);
  const { handleAnalysis, markCaptured } = useAutoCapture(
    captureHistory,
    props,
  );

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const interval = setInterval(
      async () => handleAnalysis(await getCurrentAnalysis()),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [isActive, handleAnalysis]);

  useEffect(() => {
    if (isActive && isBusy) {
      onError(new Error('The camera is in use by another app.'));
    }
  }, [isActive, isBusy, onError]);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      const uri = SAMPLE_URLS[deviceState.getState().cameraImage];
      finishSwap();
      markCaptured(await getCurrentAnalysis());
      return { uri };
    },
  }));

  return (
    <View testID="camera" style={[styles.camera, style]}>
      <Image
        source={{ uri: SAMPLE_URLS[EMPTY_TABLE_IMAGE] }}
        style={StyleSheet.absoluteFill}
      />
      <FramedSample url={SAMPLE_URLS[fileName]} isActive={isActive} />
      {isActive && <SamplePicker value={fileName} />}
    </View>
  );
};

const styles = StyleSheet.create({
  camera: { overflow: 'hidden' },
});
