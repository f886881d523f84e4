import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n';
import { Pill } from '../scan/OverlayControls';
import { useBatch } from './useBatch';

export const BatchTotalPill = () => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const { total } = useBatch();
  return (
    <Pill
      isAccent
      label={t('batch.total', { amount: formatMoney(total) })}
      onPress={() => navigation.navigate('BatchReview')}
    />
  );
};
