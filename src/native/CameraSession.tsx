import { useEffect, useRef, useState } from 'react';
import {
  Camera,
  type CameraDevice,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { CameraProps } from '../services/platform';

interface CameraSessionProps extends Pick<
  CameraProps,
  'style' | 'isTorchOn' | 'onError'
> {
  device: CameraDevice;
  outputs: CameraOutput[];
}

/** Runs the camera for as long as it is mounted. */
export const CameraSession = ({
  isTorchOn,
  ...cameraProps
}: CameraSessionProps) => {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  // Android rejects any torch mode, even 'off', without a torch or while the session is stopped.
  const canSetTorch = cameraProps.device.hasTorch && isRunning;

  // The `torchMode` prop would report a request that a newer one cancelled as a session failure.
  useEffect(() => {
    if (canSetTorch) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(error => console.warn('Could not set the torch mode.', error));
    }
  }, [canSetTorch, isTorchOn]);

  return (
    <Camera
      {...cameraProps}
      ref={cameraRef}
      isActive
      // The accelerometer cannot tell portrait from landscape when the phone lies flat over a card.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
    />
  );
};
