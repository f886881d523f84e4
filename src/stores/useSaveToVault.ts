import { useTranslation } from 'react-i18next';
import { createAddition, type NewCard } from '../services/sync/changes';
import { useStores } from './hooks';
import { useCommitChanges } from './useCommitChanges';
import { useRequestSignIn } from './useRequestSignIn';

export type { NewCard };

/**
 * Returns a function that saves cards, after asking a signed-out user to sign in. It resolves to
 * the new items' ids, or to null if nothing was saved.
 */
export const useSaveToVault = () => {
  const { t } = useTranslation();
  const { session, thumbnails } = useStores();
  const requestSignIn = useRequestSignIn();
  const commitChanges = useCommitChanges();

  return async (cards: NewCard[]): Promise<string[] | null> => {
    if (session.getState().account === null && !(await requestSignIn('save'))) {
      return null;
    }
    const changes = cards.map(createAddition);
    const count = cards.reduce((sum, { quantity = 1 }) => sum + quantity, 0);
    if (!(await commitChanges(changes, t('vault.saved', { count })))) {
      return null;
    }
    const itemIds = changes.map(({ itemId }) => itemId);
    // The cards are saved even if a copy fails: the server has each photo too.
    await Promise.allSettled(
      cards.map(
        ({ photoUri }, index) =>
          photoUri && thumbnails.getState().keepPhoto(itemIds[index], photoUri),
      ),
    );
    return itemIds;
  };
};
