import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Text } from '../../components';
import { useFormatters } from '../../i18n';
import { createStyles, radius, spacing } from '../../theme';

const MIN_FILL_PERCENT = 3;

/** `progress` runs from 0 to 1. */
export const ImportProgress = ({ progress }: { progress: number }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPercent } = useFormatters();
  const percent = Math.round(progress * 100);
  return (
    <EmptyState
      icon="tray-arrow-down"
      title={t('spreadsheets.import.importing')}
      message={t('spreadsheets.import.importingMessage')}
    >
      <View
        accessible
        role="progressbar"
        aria-label={t('spreadsheets.import.importing')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View
          style={[
            styles.fill,
            { width: `${Math.max(percent, MIN_FILL_PERCENT)}%` },
          ]}
        />
      </View>
      <Text
        variant="captionStrong"
        color="textSecondary"
        align="center"
        isTabular
      >
        {formatPercent(percent / 100)}
      </Text>
    </EmptyState>
  );
};

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  fill: { flex: 1, borderRadius: radius.full, backgroundColor: colors.accent },
}));
