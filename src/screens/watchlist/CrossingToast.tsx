import { useEffect } from 'react';
import { showToast } from '../../components';
import { useStores } from '../../stores/hooks';
import { useCrossedCards, useDescribeCrossings } from './crossings';

/** Shows one toast per crossing, on whichever screen is open. Mount it after `ToastHost`. */
export const CrossingToast = () => {
  const { watchlist } = useStores();
  const crossedCards = useCrossedCards();
  const describeCrossings = useDescribeCrossings();
  useEffect(() => {
    const { announcedCrossingIds } = watchlist.getState();
    const newCards = crossedCards.filter(
      ({ crossing }) => !announcedCrossingIds.includes(crossing.id),
    );
    if (newCards.length > 0) {
      showToast(describeCrossings(newCards), 'info');
      watchlist.setState({
        announcedCrossingIds: crossedCards.map(({ crossing }) => crossing.id),
      });
    }
  }, [watchlist, crossedCards, describeCrossings]);
  return null;
};
