import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import {
  usePlatform,
  type CameraHandle,
  type Photo,
} from '../../services/platform';
import { MAX_WAITING_SCANS } from '../../stores/scans/scanEntry';
import { QueueFullError } from '../../stores/scans/scanQueueStore';

export interface PhotoHandlers {
  /** Set when no photo may be taken; it is called instead, and tells the user why. */
  onRefused?(): void;
  /** Stores the photo. */
  onPhoto(photo: Photo): Promise<void>;
}

/** Takes one photo at a time from the camera or the gallery, and reports each kind of failure. */
export const usePhotoCapture = ({ onRefused, onPhoto }: PhotoHandlers) => {
  const { t } = useTranslation();
  const { gallery, haptics } = usePlatform();
  const cameraRef = useRef<CameraHandle>(null);
  const isCapturingRef = useRef(false);
  const [isCapturing, setIsCapturing] = useState(false);

  const reportFailure = (message: string) => {
    haptics.trigger('error');
    showToast(message, 'error');
  };

  const storePhoto = (photo: Photo) =>
    onPhoto(photo).catch(error =>
      reportFailure(
        error instanceof QueueFullError
          ? t('scan.queue.full', { limit: MAX_WAITING_SCANS })
          : t('scan.storeFailed'),
      ),
    );

  const acquirePhoto = async (
    getPhoto: () => Promise<Photo | null | undefined>,
    failureMessage: string,
  ) => {
    if (onRefused) {
      onRefused();
      return;
    }
    // A ref, because the shutter and auto capture can both fire before the next render.
    if (isCapturingRef.current) {
      return;
    }
    isCapturingRef.current = true;
    setIsCapturing(true);
    const photo = await getPhoto().catch(() => reportFailure(failureMessage));
    if (photo) {
      await storePhoto(photo);
    }
    isCapturingRef.current = false;
    setIsCapturing(false);
  };

  const takePhoto = async () => {
    haptics.trigger('capture');
    return cameraRef.current?.capturePhoto();
  };

  return {
    cameraRef,
    isCapturing,
    capturePhoto: () => acquirePhoto(takePhoto, t('scan.captureFailed')),
    pickPhoto: () =>
      acquirePhoto(() => gallery.pickPhoto(), t('errors.image_unreadable')),
  };
};
