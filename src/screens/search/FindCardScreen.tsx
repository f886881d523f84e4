import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../components';
import { useChooseCard } from '../../hooks/useChooseCard';
import type { RootScreenProps } from '../../navigation/types';
import { CardSearch } from './CardSearch';

/** Search, opened from Result: the chosen card takes the place of the one shown there. */
export const FindCardScreen = ({ route }: RootScreenProps<'FindCard'>) => {
  const { t } = useTranslation();
  const { scanId, query } = route.params;
  const chooseCard = useChooseCard(scanId);
  return (
    <Screen isScrollable={false} header={<Header title={t('search.title')} />}>
      <CardSearch initialText={query} scanId={scanId} onSelect={chooseCard} />
    </Screen>
  );
};
