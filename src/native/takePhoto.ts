import type { CameraPhotoOutput } from 'react-native-vision-camera';
import {
  fitPhotoSize,
  PHOTO_JPEG_QUALITY,
  type Photo,
} from '../services/platform';

interface NativeResource {
  dispose(): void;
}

/** Frees native memory at once; left to the garbage collector, a batch of photos exhausts it. */
const convertAndDispose = async <Resource extends NativeResource, Result>(
  resource: Resource,
  convert: (resource: Resource) => Promise<Result>,
): Promise<Result> => {
  try {
    return await convert(resource);
  } finally {
    resource.dispose();
  }
};

export const takePhoto = async (output: CameraPhotoOutput): Promise<Photo> => {
  const captured = await output.capturePhoto({ enableShutterSound: false }, {});
  const upright = await convertAndDispose(captured, photo =>
    photo.toImageAsync(),
  );
  const { width, height } = fitPhotoSize(upright);
  // On Android, resizing to the same size shares the bitmap, which disposing would then free.
  const resized =
    width === upright.width
      ? upright
      : await convertAndDispose(upright, image =>
          image.resizeAsync(width, height),
        );
  const path = await convertAndDispose(resized, image =>
    image.saveToTemporaryFileAsync('jpg', PHOTO_JPEG_QUALITY * 100),
  );
  return { uri: `file://${path}` };
};
