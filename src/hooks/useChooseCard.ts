import { useNavigation } from '@react-navigation/native';
import type { RootScreenProps } from '../navigation/types';
import type { CardRef } from '../services/api/types';
import { useScanQueue } from '../stores/hooks';

/** Returns the function that shows a card in Result, as the correction of a scan if there is one. */
export const useChooseCard = (scanId: string | undefined) => {
  const navigation = useNavigation<RootScreenProps<'Result'>['navigation']>();
  const updateEntry = useScanQueue(state => state.updateEntry);
  return (card: CardRef) => {
    if (scanId === undefined) {
      navigation.popTo('Result', { card });
    } else {
      updateEntry(scanId, {
        chosenCard: card,
        ownValue: null,
        errorCode: null,
      });
      navigation.popTo('Result', { scanId });
    }
  };
};
