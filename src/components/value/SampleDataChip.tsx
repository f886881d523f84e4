import { useTranslation } from 'react-i18next';
import { Chip } from '../Chip';

/** Marks a value that comes from generated sales. */
export const SampleDataChip = () => {
  const { t } = useTranslation();
  return <Chip tone="neutral" label={t('result.value.sampleData')} />;
};
