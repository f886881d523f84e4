import { launchImageLibrary } from 'react-native-image-picker';
import {
  MAX_PHOTO_EDGE_PIXELS,
  PHOTO_JPEG_QUALITY,
  type Gallery,
} from '../services/platform';

/** The system picker needs no permission. It downscales the photo and converts HEIC to JPEG. */
export const gallery: Gallery = {
  pickPhoto: async () => {
    const { didCancel, assets, errorCode, errorMessage } =
      await launchImageLibrary({
        mediaType: 'photo',
        maxWidth: MAX_PHOTO_EDGE_PIXELS,
        maxHeight: MAX_PHOTO_EDGE_PIXELS,
        quality: PHOTO_JPEG_QUALITY,
        assetRepresentationMode: 'compatible',
      });
    if (didCancel) {
      return null;
    }
    const uri = assets?.[0]?.uri;
    if (uri === undefined) {
      throw new Error(
        `The image picker failed with ${errorCode}: ${errorMessage}`,
      );
    }
    return { uri };
  },
};
