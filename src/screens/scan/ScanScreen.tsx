import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueueBanner, SegmentedControl } from '../../components';
import { useScanQueue, useScanSettings } from '../../stores/hooks';
import { selectHeldEntry } from '../../stores/scans/scanEntry';
import { sizes, spacing } from '../../theme';
import { BatchOptionsSheet } from '../batch/BatchOptionsSheet';
import { BatchStrip } from '../batch/BatchStrip';
import { BatchTotalPill } from '../batch/BatchTotalPill';
import { CaptureView } from './CaptureView';
import { OverlayButton, Pill } from './OverlayControls';
import { QuotaBadge } from './QuotaBadge';
import { useScanHandlers } from './useScanHandlers';

const CAPTURE_MODES = ['auto', 'manual'] as const;
const SCAN_MODES = ['single', 'batch'] as const;

export const ScanScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    captureMode,
    scanMode,
    batchSides,
    batchRelease,
    updateScanSettings,
  } = useScanSettings(settings => settings);
  const heldEntry = useScanQueue(selectHeldEntry);
  const queueScan = useScanQueue(state => state.queueScan);
  const hasScans = useScanQueue(({ entries }) => entries.length > 0);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const isBatch = scanMode === 'batch';

  return (
    <CaptureView
      {...useScanHandlers()}
      isAutoCapture={captureMode === 'auto' && !areOptionsOpen}
      banner={<QueueBanner />}
      topControls={
        <>
          <QuotaBadge />
          <View style={styles.spacer} />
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
          style={styles.captureModes}
        />
      }
    >
      {isBatch && <BatchStrip />}
      <View style={styles.modeRow}>
        {heldEntry ? (
          <Pill
            icon="debug-step-over"
            label={t('batch.skipBack')}
            onPress={() => queueScan(heldEntry.id)}
          />
        ) : (
          <>
            <View style={styles.modeSide} />
            <SegmentedControl
              variant="overlay"
              label={t('scan.scanMode.label')}
              options={SCAN_MODES.map(value => ({
                value,
                label: t(`scan.scanMode.${value}`),
              }))}
              value={scanMode}
              onChange={value => updateScanSettings({ scanMode: value })}
              style={styles.scanModes}
            />
            <View style={styles.modeSide}>
              {isBatch && (
                <OverlayButton
                  icon="tune-variant"
                  label={t('batch.options.title')}
                  isOn={batchRelease !== null || batchSides === 'both'}
                  onPress={() => setAreOptionsOpen(true)}
                />
              )}
            </View>
          </>
        )}
      </View>
      <BatchOptionsSheet
        isVisible={areOptionsOpen}
        onClose={() => setAreOptionsOpen(false)}
      />
    </CaptureView>
  );
};

const styles = StyleSheet.create({
  spacer: { flexGrow: 1 },
  modeRow: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  modeSide: { width: sizes.touchTarget },
  scanModes: { minWidth: 150, flexShrink: 1 },
  captureModes: { marginRight: -spacing.sm },
});
