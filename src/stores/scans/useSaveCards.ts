import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { getHeadlineValue } from '../../pricing/headline';
import { createPriceQuoteOptions } from '../../queries/prices';
import type { Money } from '../../services/api/types';
import { createOwnValue, type NewCard } from '../../services/sync/changes';
import { useStores } from '../hooks';
import { useSaveToVault } from '../useSaveToVault';
import { getImageFileName, type ScanEntry } from './scanEntry';

export interface CardToSave extends Pick<NewCard, 'card' | 'slab' | 'folder'> {
  ownValue: Money | null;
  /** The scans of its copies; empty for a card from Search. */
  entries: ScanEntry[];
}

/** Saves cards to the Vault, then removes their scans. `onSaved` runs if the screen is still shown. */
export const useSaveCards = (onSaved: () => void) => {
  const { platform, api, queryClient, settings, scanQueue } = useStores();
  const navigation = useNavigation();
  const saveToVault = useSaveToVault();
  const isSavingRef = useRef(false);

  const toNewCard = ({ entries, ownValue, ...fields }: CardToSave): NewCard => {
    const { queryKey } = createPriceQuoteOptions(
      api,
      fields.card.id,
      settings.getState().currency,
      fields.slab,
    );
    const entry = entries.at(0);
    return {
      ...fields,
      ownValue: ownValue && createOwnValue(ownValue),
      quantity: Math.max(1, entries.length),
      unitValue: getHeadlineValue(queryClient.getQueryData(queryKey)),
      scanId: entry?.id,
      imageUrl: entry?.scan?.imageUrl,
      photoUri: entry && platform.photoFiles.getUri(getImageFileName(entry)),
    };
  };

  const { mutate, isPending } = useMutation({
    mutationFn: async (cards: CardToSave[]) => {
      if (await saveToVault(cards.map(toNewCard))) {
        if (navigation.isFocused()) {
          onSaved();
        }
        await scanQueue
          .getState()
          .removeEntries(
            cards.flatMap(({ entries }) => entries.map(entry => entry.id)),
          );
      }
    },
    onSettled: () => {
      isSavingRef.current = false;
    },
  });

  // A second tap can arrive before the button is disabled, or while the screen slides away.
  const saveCards = (cards: CardToSave[]) => {
    if (!isSavingRef.current && navigation.isFocused()) {
      isSavingRef.current = true;
      mutate(cards);
    }
  };
  return { saveCards, isSaving: isPending };
};
