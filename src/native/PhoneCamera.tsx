import { useCallback, useImperativeHandle } from 'react';
import { View } from 'react-native';
import {
  CommonResolutions,
  useCameraDevice,
  useFrameOutput,
  usePhotoOutput,
  type Frame,
} from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import { analyzeFrame } from '../capture/outlineDetector';
import {
  createCaptureHistory,
  useAutoCapture,
} from '../capture/useAutoCapture';
import type { CameraProps } from '../services/platform';
import { CameraSession } from './CameraSession';
import { takePhoto } from './takePhoto';

// Only the newest frame matters, and the library's default handler logs each dropped one.
const ignoreDroppedFrame = () => {};

const captureHistory = createCaptureHistory();

export const PhoneCamera = (props: CameraProps) => {
  const { ref, style, isActive, isTorchOn, onError } = props;
  const device = useCameraDevice('back');
  const { handleAnalysis, markCaptured } = useAutoCapture(
    captureHistory,
    props,
  );

  const handleFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        const [luma] = frame.getPlanes();
        const analysis = analyzeFrame({
          pixels: new Uint8Array(luma.getPixelBuffer()),
          width: frame.width,
          height: frame.height,
          bytesPerRow: luma.bytesPerRow,
        });
        scheduleOnRN(handleAnalysis, analysis);
      } finally {
        frame.dispose();
      }
    },
    [handleAnalysis],
  );

  const frameOutput = useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'yuv',
    onFrame: handleFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    capturePhoto: () => {
      markCaptured();
      return takePhoto(photoOutput);
    },
  }));

  // On Android, configuring or ending a session unbinds every other one, and a session that was
  // only stopped does not bind again. So a session exists only while its camera is active.
  return isActive && device !== undefined ? (
    <CameraSession
      style={style}
      device={device}
      outputs={[frameOutput, photoOutput]}
      isTorchOn={isTorchOn}
      onError={onError}
    />
  ) : (
    <View style={style} />
  );
};
