import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** An image in temporary storage, at most `MAX_PHOTO_EDGE_PIXELS` on its long edge, and never HEIC. */
export interface Photo {
  uri: string;
}

export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const PHOTO_JPEG_QUALITY = 0.9;

interface Size {
  width: number;
  height: number;
}

/** Scales `size` down, never up, to the limit of a `Photo`. */
export const fitPhotoSize = ({ width, height }: Size): Size => {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
};

/**
 * - `searching`: no card is in view, or it is moving.
 * - `steadying`: a card is still; `onAutoCapture` follows after `STABLE_DURATION_MS`.
 * - `captured`: the card in view has been photographed and must leave before the next capture.
 */
export type OutlineState = 'searching' | 'steadying' | 'captured';

export interface CameraHandle {
  /** Takes a photo, and suspends auto capture until the card in view leaves. */
  capturePhoto(): Promise<Photo>;
}

export interface CameraProps {
  ref?: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
  /** False stops the sensor. At most one camera may be active at a time. */
  isActive: boolean;
  isTorchOn: boolean;
  isAutoCaptureEnabled: boolean;
  onOutlineStateChange(state: OutlineState): void;
  /** Called once per card when its outline is stable; the caller then calls `capturePhoto`. */
  onAutoCapture(): void;
  /** The camera session failed. */
  onError(error: Error): void;
}

export interface Gallery {
  /** Resolves to null when the user cancels; rejects when the file is not a readable image. */
  pickPhoto(): Promise<Photo | null>;
}

/** `undetermined` can still show the system prompt; `denied` needs the system settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permissions {
  checkCamera(): Promise<PermissionStatus>;
  requestCamera(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
