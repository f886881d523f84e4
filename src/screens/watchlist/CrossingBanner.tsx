import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useCrossedCards, useDescribeCrossings } from './crossings';

/** Stays until the user has looked at the watchlist, so a missed toast loses nothing. */
export const CrossingBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const crossedCards = useCrossedCards();
  const describeCrossings = useDescribeCrossings();
  return crossedCards.length === 0 ? null : (
    <Banner
      tone="positive"
      icon="bell-ring-outline"
      title={t('watchlist.notice.title')}
      message={describeCrossings(crossedCards)}
      onPress={() => navigation.navigate('Watchlist')}
    />
  );
};
