import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Header, Screen } from '../../components';

/** Replaces a screen whose item was deleted, for example on another device. */
export const MissingItem = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<Header />}>
      <EmptyState icon="card-remove-outline" title={t('vault.detail.missing')}>
        <Button
          label={t('vault.backToVault')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Vault' }, { pop: true })
          }
        />
      </EmptyState>
    </Screen>
  );
};
