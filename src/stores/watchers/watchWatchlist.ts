import type { Stores } from '../createStores';
import { EMPTY_WATCHLIST } from '../watchlistStore';

/** Clears the list when its account leaves the device, and reprices it in a new currency. */
export const watchWatchlist = ({ session, settings, watchlist }: Stores) => {
  // Finishes a sign-out that a kill interrupted.
  if (watchlist.getState().accountId !== session.getState().account?.id) {
    watchlist.setState(EMPTY_WATCHLIST);
  }
  const unsubscribeSession = session.subscribe((state, previous) => {
    if (state.account?.id !== previous.account?.id) {
      watchlist.setState(EMPTY_WATCHLIST);
    }
  });
  const unsubscribeSettings = settings.subscribe((state, previous) => {
    if (state.currency !== previous.currency) {
      watchlist.getState().refreshWatchlist();
    }
  });
  return () => {
    unsubscribeSession();
    unsubscribeSettings();
  };
};
