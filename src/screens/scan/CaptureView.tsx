import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenStatusBar, useBottomInset } from '../../components';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { usePlatform, type OutlineState } from '../../services/platform';
import { createStyles, spacing } from '../../theme';
import { CameraShade } from './CameraShade';
import { CameraUnavailable } from './CameraUnavailable';
import { CardFrame } from './CardFrame';
import { OverlayButton, Pill } from './OverlayControls';
import { ShutterButton } from './ShutterButton';
import { useCameraPermission } from './useCameraPermission';
import { usePhotoCapture, type PhotoHandlers } from './usePhotoCapture';

interface CaptureViewProps extends PhotoHandlers {
  isAutoCapture: boolean;
  /** Replaces the hints about framing, except "Hold steady". */
  hint?: string;
  /** The top row, left of the torch. */
  topControls: ReactNode;
  banner?: ReactNode;
  /** Between the frame and the shutter. */
  children?: ReactNode;
  /** Right of the shutter. */
  shutterAccessory?: ReactNode;
}

/** The camera with its frame and controls, or the reason why there is none. */
export const CaptureView = ({
  isAutoCapture,
  hint,
  topControls,
  banner,
  children,
  shutterAccessory,
  ...photoHandlers
}: CaptureViewProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Camera, permissions } = usePlatform();
  const padding = {
    paddingTop: useSafeAreaInsets().top + spacing.sm,
    paddingBottom: useBottomInset() + spacing.md,
  };
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const { status, requestPermission } = useCameraPermission(isVisible);
  const { cameraRef, isCapturing, capturePhoto, pickPhoto } =
    usePhotoCapture(photoHandlers);
  const [reportedOutline, setReportedOutline] =
    useState<OutlineState>('searching');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const cameraState = status === 'granted' && hasFailed ? 'failed' : status;
  const hasCamera = cameraState === 'granted';
  const isAutoCaptureEnabled =
    isAutoCapture && photoHandlers.onRefused === undefined;
  const outline =
    isAutoCaptureEnabled && isVisible ? reportedOutline : 'searching';
  const isSteadying = outline === 'steadying';
  const resolveProblem = {
    undetermined: requestPermission,
    denied: () => permissions.openSettings(),
    failed: () => setHasFailed(false),
  };

  return (
    <View style={[styles.screen, padding]}>
      <ScreenStatusBar />
      {hasCamera && (
        <Camera
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          isActive={isVisible}
          isTorchOn={isTorchOn && isVisible}
          isAutoCaptureEnabled={isAutoCaptureEnabled}
          onOutlineStateChange={setReportedOutline}
          onAutoCapture={capturePhoto}
          onError={() => setHasFailed(true)}
        />
      )}
      {hasCamera && <CameraShade />}
      <View style={styles.row}>
        {topControls}
        {hasCamera && (
          <OverlayButton
            icon="flashlight"
            label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
            isOn={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </View>
      {banner}
      {hasCamera && <CardFrame isSteady={isSteadying} />}
      {hasCamera && (
        <View pointerEvents="none" style={styles.hint}>
          <Pill
            label={
              (isSteadying ? undefined : hint) ?? t(`scan.hints.${outline}`)
            }
          />
        </View>
      )}
      {cameraState !== null && !hasCamera && (
        <CameraUnavailable
          problem={cameraState}
          onResolve={resolveProblem[cameraState]}
          onPickPhoto={pickPhoto}
        />
      )}
      {cameraState !== null && children}
      {hasCamera && (
        <View style={styles.shutterRow}>
          <View style={styles.shutterSide}>
            <OverlayButton
              icon="image-outline"
              label={t('scan.gallery')}
              onPress={pickPhoto}
            />
          </View>
          <ShutterButton
            isSteadying={isSteadying}
            isDisabled={isCapturing}
            onPress={capturePhoto}
          />
          <View style={styles.shutterSide}>{shutterAccessory}</View>
        </View>
      )}
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  screen: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hint: { flexDirection: 'row', justifyContent: 'center' },
  shutterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.sm,
  },
  shutterSide: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
}));
