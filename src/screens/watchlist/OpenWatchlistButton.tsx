import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components';
import { createStyles, radius, spacing } from '../../theme';
import { useCrossedCards } from './crossings';

const DOT_SIZE = 12;

export const OpenWatchlistButton = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useCrossedCards().length;
  return (
    <View>
      <IconButton
        icon="star-outline"
        label={
          count > 0
            ? t('watchlist.openWithAlerts', { count })
            : t('watchlist.open')
        }
        onPress={() => navigation.navigate('Watchlist')}
      />
      {count > 0 && <View style={styles.dot} />}
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  dot: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.positive,
    pointerEvents: 'none',
  },
}));
