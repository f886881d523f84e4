import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components';
import type { TabScreenProps } from '../../navigation/types';
import { OpenWatchlistButton } from '../watchlist/OpenWatchlistButton';
import { CardSearch } from './CardSearch';

export const SearchScreen = ({ navigation }: TabScreenProps<'Search'>) => {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('search.title')}
          actions={<OpenWatchlistButton />}
        />
      }
    >
      <CardSearch
        canWatch
        onSelect={card => navigation.navigate('Result', { card })}
      />
    </Screen>
  );
};
