import { useTranslation } from 'react-i18next';
import { CardDetailsForm } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import type { CardRef } from '../../services/api/types';
import { createCardCorrection } from '../../services/sync/changes';
import { useItem } from '../../stores/portfolioHooks';
import { useCommitChanges } from '../../stores/useCommitChanges';
import { MissingItem } from './MissingItem';

export const CorrectCardScreen = ({
  navigation,
  route,
}: RootScreenProps<'CorrectCard'>) => {
  const { t } = useTranslation();
  const item = useItem(route.params.itemId);
  const commitChanges = useCommitChanges();
  if (!item) {
    return <MissingItem />;
  }

  const replaceCard = async (card: CardRef) => {
    if (await commitChanges([createCardCorrection(item.id, card)])) {
      navigation.goBack();
    }
  };
  return (
    <CardDetailsForm
      title={t('vault.detail.correctCard')}
      card={item.card}
      onResolved={replaceCard}
    />
  );
};
