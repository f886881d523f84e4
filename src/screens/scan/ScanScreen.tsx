import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueueBanner, SegmentedControl } from '../../components';
import { useScanQueue, useScanSettings } from '../../stores/hooks';
import { useBatchEntries } from '../../stores/scans/hooks';
import { useIsShortScreen } from '../../theme';
import { BatchOptionsSheet } from '../batch/BatchOptionsSheet';
import { BatchStrip } from '../batch/BatchStrip';
import { BatchTotalPill } from '../batch/BatchTotalPill';
import { CaptureView } from './CaptureView';
import { MAX_OVERLAY_FONT_SCALE, OverlayButton } from './OverlayControls';
import { QuotaBadge } from './QuotaBadge';
import { ScanModeRow } from './ScanModeRow';
import { useScanHandlers } from './useScanHandlers';

const CAPTURE_MODES = ['auto', 'manual'] as const;

export const ScanScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { captureMode, scanMode, updateScanSettings } = useScanSettings(
    settings => settings,
  );
  const hasScans = useScanQueue(({ entries }) => entries.length > 0);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const isBatch = scanMode === 'batch';
  const hasStrip = useBatchEntries().length > 0 && isBatch;
  // On a short screen the strip replaces the banner; its tiles also say what a scan waits for.
  const hasRoomForBanner = !useIsShortScreen() || !hasStrip;

  return (
    <CaptureView
      {...useScanHandlers()}
      isAutoCapture={captureMode === 'auto' && !areOptionsOpen}
      banner={
        hasRoomForBanner && (
          <QueueBanner maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE} />
        )
      }
      topControls={
        <>
          <View style={styles.quota}>
            <QuotaBadge />
          </View>
          {isBatch && <BatchTotalPill />}
          {!isBatch && hasScans && (
            <OverlayButton
              icon="history"
              label={t('scan.scans.title')}
              onPress={() => navigation.navigate('Scans')}
            />
          )}
        </>
      }
      shutterAccessory={
        <SegmentedControl
          variant="overlay"
          label={t('scan.captureMode.label')}
          options={CAPTURE_MODES.map(value => ({
            value,
            label: t(`scan.captureMode.${value}`),
          }))}
          value={captureMode}
          onChange={value => updateScanSettings({ captureMode: value })}
        />
      }
    >
      {isBatch && <BatchStrip />}
      <ScanModeRow onOpenOptions={() => setAreOptionsOpen(true)} />
      <BatchOptionsSheet
        isVisible={areOptionsOpen}
        onClose={() => setAreOptionsOpen(false)}
      />
    </CaptureView>
  );
};

const styles = StyleSheet.create({
  quota: { flex: 1, flexDirection: 'row' },
});
