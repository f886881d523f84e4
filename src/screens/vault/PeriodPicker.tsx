import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components';
import { PERIODS, type PeriodDays } from '../../portfolio/history';

interface PeriodPickerProps {
  value: PeriodDays;
  onChange(periodDays: PeriodDays): void;
}

export const PeriodPicker = (props: PeriodPickerProps) => {
  const { t } = useTranslation();
  const options = PERIODS.map(value => ({
    value,
    label: t(`vault.periods.days${value}`),
  }));
  return (
    <SegmentedControl
      label={t('vault.periods.label')}
      options={options}
      {...props}
    />
  );
};
