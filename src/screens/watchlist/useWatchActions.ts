import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { getErrorCode } from '../../services/api/apiError';
import type { CardRef, Money, PriceSummary } from '../../services/api/types';
import { useStores } from '../../stores/hooks';
import { useRequestSignIn } from '../../stores/useRequestSignIn';

/** The watchlist's edits, with sign-in where it is needed and a toast for a failure. */
export const useWatchActions = () => {
  const { t } = useTranslation();
  const { watchlist, session, platform } = useStores();
  const requestSignIn = useRequestSignIn();
  const actions = watchlist.getState();

  const runSignedIn = async (edit: () => Promise<void>, message?: string) => {
    if (session.getState().token === null && !(await requestSignIn('watch'))) {
      return;
    }
    try {
      await edit();
    } catch (error) {
      showToast(t(`errors.${getErrorCode(error)}`), 'error');
      return;
    }
    if (message !== undefined) {
      platform.haptics.trigger('success');
      showToast(message);
    }
  };

  return {
    watchCard: (card: CardRef, price?: PriceSummary | null) =>
      runSignedIn(() => actions.watchCard(card, price), t('watchlist.added')),
    unwatchCard: (id: string) =>
      runSignedIn(() => actions.unwatchCard(id), t('watchlist.removed')),
    /** Rejects with an ApiError, which the target's sheet shows. */
    setTarget: async (id: string, target: Money | null) => {
      if (session.getState().token === null) {
        // Not awaited: the sheet must close, or it would cover Sign in.
        runSignedIn(() => actions.setTarget(id, target));
      } else {
        await actions.setTarget(id, target);
      }
    },
  };
};
