import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Row, RowGroup, showToast } from '../../components';
import { useExportVault } from '../../queries/spreadsheets';
import { ApiError } from '../../services/api/apiError';
import { useSession } from '../../stores/hooks';
import { useTheme } from '../../theme';

/** The import and export rows of Settings. */
export const DataRows = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isSignedIn = useSession(({ token }) => token !== null);
  const { mutate, isPending } = useExportVault();

  const exportVault = () => {
    if (!isSignedIn) {
      navigation.navigate('SignIn');
    } else if (!isPending) {
      mutate(undefined, {
        onSuccess: outcome =>
          outcome !== 'shared' &&
          showToast(
            t(`spreadsheets.export.${outcome}`),
            outcome === 'empty' ? 'info' : 'error',
          ),
        onError: error =>
          showToast(
            error instanceof ApiError
              ? t(`errors.${error.code}`)
              : t('spreadsheets.export.shareFailed'),
            'error',
          ),
      });
    }
  };

  return (
    <RowGroup title={t('spreadsheets.section')}>
      <Row
        icon="tray-arrow-down"
        label={t('spreadsheets.import.row')}
        description={t('spreadsheets.import.rowDescription')}
        onPress={() => navigation.navigate('Import')}
      />
      <Row
        icon="tray-arrow-up"
        label={t('spreadsheets.export.row')}
        description={t('spreadsheets.export.rowDescription')}
        trailing={
          isPending ? <ActivityIndicator color={colors.accent} /> : undefined
        }
        onPress={exportVault}
      />
    </RowGroup>
  );
};
