import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsPro, useRemainingScans } from '../../stores/hooks';
import { Pill } from './OverlayControls';

/** Today's remaining scans, for free users. */
export const QuotaBadge = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const remainingCount = useRemainingScans();
  if (isPro || remainingCount === null) {
    return null;
  }
  return (
    <Pill
      icon="lightning-bolt"
      iconColor="highlight"
      label={t('scan.remaining', { count: remainingCount })}
      onPress={() =>
        navigation.navigate('Paywall', {
          reason: remainingCount === 0 ? 'quota' : 'feature',
        })
      }
    />
  );
};
