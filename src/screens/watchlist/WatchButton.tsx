import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import type { CardRef, PriceSummary } from '../../services/api/types';
import { useWatchlist } from '../../stores/hooks';
import { findWatchedCard } from '../../stores/watchlistStore';
import { useWatchActions } from './useWatchActions';

interface WatchButtonProps {
  card: CardRef;
  price?: PriceSummary | null;
}

/** The star that adds a card to the watchlist, or removes it. */
export const WatchButton = ({ card, price }: WatchButtonProps) => {
  const { t } = useTranslation();
  const watchedId = useWatchlist(state => findWatchedCard(state, card.id)?.id);
  const { watchCard, unwatchCard } = useWatchActions();
  return watchedId === undefined ? (
    <IconButton
      icon="star-outline"
      color="textSecondary"
      label={t('watchlist.add')}
      onPress={() => watchCard(card, price)}
    />
  ) : (
    <IconButton
      icon="star"
      color="accent"
      label={t('watchlist.remove')}
      onPress={() => unwatchCard(watchedId)}
    />
  );
};
