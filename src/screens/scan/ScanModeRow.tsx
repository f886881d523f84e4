import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeRelease, SegmentedControl } from '../../components';
import { useScanQueue, useScanSettings } from '../../stores/hooks';
import { selectHeldEntry } from '../../stores/scans/scanEntry';
import { sizes, spacing } from '../../theme';
import { OverlayButton, Pill } from './OverlayControls';

const SCAN_MODES = ['single', 'batch'] as const;

/** Switches between single and batch scans. While a front waits for its back, offers to skip it. */
export const ScanModeRow = ({ onOpenOptions }: { onOpenOptions(): void }) => {
  const { t } = useTranslation();
  const { scanMode, batchSides, batchRelease, updateScanSettings } =
    useScanSettings(settings => settings);
  const heldEntry = useScanQueue(selectHeldEntry);
  const queueScan = useScanQueue(state => state.queueScan);

  if (heldEntry) {
    return (
      <View style={styles.row}>
        <Pill
          icon="debug-step-over"
          label={t('batch.skipBack')}
          onPress={() => queueScan(heldEntry.id)}
        />
      </View>
    );
  }
  const modeControl = (
    <SegmentedControl
      variant="overlay"
      label={t('scan.scanMode.label')}
      options={SCAN_MODES.map(value => ({
        value,
        label: t(`scan.scanMode.${value}`),
      }))}
      value={scanMode}
      onChange={value => updateScanSettings({ scanMode: value })}
      style={styles.modes}
    />
  );
  if (scanMode === 'batch' && batchRelease) {
    return (
      <View style={styles.row}>
        {modeControl}
        <Pill
          icon="filter-variant"
          label={describeRelease(batchRelease)}
          onPress={onOpenOptions}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.side} />
      {modeControl}
      <View style={styles.side}>
        {scanMode === 'batch' && (
          <OverlayButton
            icon="tune-variant"
            label={t('batch.options.title')}
            isOn={batchSides === 'both'}
            onPress={onOpenOptions}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  side: { width: sizes.touchTarget },
  modes: { minWidth: 150, flexShrink: 1 },
});
