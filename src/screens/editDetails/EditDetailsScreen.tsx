import { useTranslation } from 'react-i18next';
import { CardDetailsForm } from '../../components';
import { useChooseCard } from '../../hooks/useChooseCard';
import type { RootScreenProps } from '../../navigation/types';

export const EditDetailsScreen = ({
  route,
}: RootScreenProps<'EditDetails'>) => {
  const { t } = useTranslation();
  const { scanId, card } = route.params;
  return (
    <CardDetailsForm
      title={t(
        card.id === undefined ? 'search.addByHand' : 'result.editDetails',
      )}
      card={card}
      onResolved={useChooseCard(scanId)}
    />
  );
};
