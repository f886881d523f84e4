import { useCallback, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  useFrameOutput,
  usePhotoOutput,
  type Frame,
} from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import { analyzeFrame } from '../capture/outlineDetector';
import { useAutoCapture } from '../capture/useAutoCapture';
import type { CameraProps } from '../services/platform';
import { takePhoto } from './takePhoto';

// Only the newest frame matters, and the library's default handler logs each dropped one.
const ignoreDroppedFrame = () => {};

export const PhoneCamera = (props: CameraProps) => {
  const { ref, style, isActive, isTorchOn, onError } = props;
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  const { handleAnalysis, markCaptured } = useAutoCapture(props);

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

  if (device === undefined) {
    return <View style={style} />;
  }

  // Android rejects any torch mode, even 'off', without a torch or while the session is stopped.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={style}
      device={device}
      isActive={isActive}
      outputs={[frameOutput, photoOutput]}
      // The accelerometer cannot tell portrait from landscape when the phone lies flat over a card.
      orientationSource="interface"
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
};
