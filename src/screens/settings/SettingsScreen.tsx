import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Screen, TabHeader } from '../../components';
import type { TabScreenProps } from '../../navigation/types';
import { useSession } from '../../stores/hooks';
import { DataRows } from '../spreadsheets/DataRows';
import { AccountCard } from './AccountCard';
import { DeleteAccountRow } from './DeleteAccountRow';
import { PreferenceRows } from './PreferenceRows';
import { SignOutRow } from './SignOutRow';
import { SubscriptionRows } from './SubscriptionRows';

export const SettingsScreen = ({ navigation }: TabScreenProps<'Settings'>) => {
  const { t } = useTranslation();
  const hasAccount = useSession(({ account }) => account !== null);
  const hasToken = useSession(({ token }) => token !== null);

  return (
    <Screen header={<TabHeader title={t('common.tabs.settings')} />}>
      <AccountCard />
      <PreferenceRows />
      <DataRows />
      <SubscriptionRows />
      <RowGroup title={t('settings.sections.app')}>
        <Row
          icon="information-outline"
          label={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      {hasAccount && (
        <RowGroup title={t('settings.sections.account')}>
          <SignOutRow />
          {hasToken && <DeleteAccountRow />}
        </RowGroup>
      )}
    </Screen>
  );
};
