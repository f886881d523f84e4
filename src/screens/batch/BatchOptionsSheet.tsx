import { useTranslation } from 'react-i18next';
import {
  describeRelease,
  IconButton,
  OptionList,
  Row,
  RowGroup,
  SectionTitle,
  Sheet,
  SPORT_ICONS,
} from '../../components';
import { useScanSettings } from '../../stores/hooks';
import { ReleasePicker } from './ReleasePicker';

const SIDES = [
  { value: 'front', icon: 'card-account-details-outline' },
  { value: 'both', icon: 'rotate-3d-variant' },
] as const;

interface BatchOptionsSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export const BatchOptionsSheet = ({
  isVisible,
  onClose,
}: BatchOptionsSheetProps) => {
  const { t } = useTranslation();
  const { batchSides, batchRelease, updateScanSettings } = useScanSettings(
    settings => settings,
  );
  return (
    <Sheet
      isVisible={isVisible}
      title={t('batch.options.title')}
      onClose={onClose}
    >
      <OptionList
        options={SIDES.map(({ value, icon }) => ({
          value,
          icon,
          label: t(`batch.options.sides.${value}.label`),
          description: t(`batch.options.sides.${value}.description`),
        }))}
        value={batchSides}
        onSelect={value => updateScanSettings({ batchSides: value })}
      />
      <SectionTitle>{t('batch.options.release')}</SectionTitle>
      {batchRelease ? (
        <RowGroup>
          <Row
            icon={SPORT_ICONS[batchRelease.sport]}
            label={describeRelease(batchRelease)}
            description={t('batch.options.releaseChosen')}
            trailing={
              <IconButton
                icon="close"
                color="textSecondary"
                label={t('batch.options.clearRelease')}
                onPress={() => updateScanSettings({ batchRelease: null })}
              />
            }
          />
        </RowGroup>
      ) : (
        <ReleasePicker
          onSelect={release => updateScanSettings({ batchRelease: release })}
        />
      )}
    </Sheet>
  );
};
