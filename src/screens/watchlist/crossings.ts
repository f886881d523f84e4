import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n';
import type { WatchedCard } from '../../services/api/types';
import { useWatchlist } from '../../stores/hooks';

export type CrossedCard = WatchedCard & {
  target: NonNullable<WatchedCard['target']>;
  crossing: NonNullable<WatchedCard['crossing']>;
};

const isCrossed = (card: WatchedCard): card is CrossedCard =>
  card.target !== null && card.crossing !== null;

/** The cards that reached their target since the user last looked at the watchlist. */
export const useCrossedCards = (): CrossedCard[] => {
  const cards = useWatchlist(state => state.cards);
  return useMemo(() => cards.filter(isCrossed), [cards]);
};

export const useDescribeCrossings = () => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return useCallback(
    (cards: CrossedCard[]): string =>
      cards.length === 1
        ? t(`watchlist.notice.${cards[0].target.direction}`, {
            player: cards[0].card.player,
            price: formatMoney(cards[0].crossing),
          })
        : t('watchlist.notice.several', { count: cards.length }),
    [t, formatMoney],
  );
};
