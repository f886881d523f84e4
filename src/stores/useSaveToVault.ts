import { useTranslation } from 'react-i18next';
import { createAddition, type NewCard } from '../services/sync/changes';
import { useStores } from './hooks';
import { useCommitChanges } from './useCommitChanges';
import { useRequestSignIn } from './useRequestSignIn';

/**
 * Returns a function that saves cards, after asking a signed-out user to sign in. It resolves to
 * whether they were saved.
 */
export const useSaveToVault = () => {
  const { t } = useTranslation();
  const { session, thumbnails } = useStores();
  const requestSignIn = useRequestSignIn();
  const commitChanges = useCommitChanges();

  return async (cards: NewCard[]): Promise<boolean> => {
    if (session.getState().account === null && !(await requestSignIn('save'))) {
      return false;
    }
    const changes = cards.map(createAddition);
    const count = cards.reduce((sum, { quantity = 1 }) => sum + quantity, 0);
    if (!(await commitChanges(changes, t('vault.saved', { count })))) {
      return false;
    }
    // The cards are saved even if a copy fails: the server has each photo too.
    await Promise.allSettled(
      cards.map(
        ({ photoUri }, index) =>
          photoUri &&
          thumbnails.getState().keepPhoto(changes[index].itemId, photoUri),
      ),
    );
    return true;
  };
};
