import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../../components';
import { useFormatters } from '../../i18n';
import type { RowStatus } from '../../services/api/types';
import {
  createStyles,
  radius,
  spacing,
  useHasLargeText,
  type ColorName,
} from '../../theme';
import { ROW_STATUSES } from './previewRules';

const COLORS: Record<RowStatus, ColorName> = {
  matched: 'positive',
  unlisted: 'accent',
  duplicate: 'highlight',
  rejected: 'negative',
};

interface StatusTabsProps {
  counts: Record<RowStatus, number>;
  value: RowStatus;
  onChange(status: RowStatus): void;
}

/** The row count of each status. Choosing one lists its rows. */
export const StatusTabs = ({ counts, value, onChange }: StatusTabsProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { formatNumber } = useFormatters();
  return (
    <View role="tablist" style={styles.tabs}>
      {ROW_STATUSES.map(status => (
        <Touchable
          key={status}
          role="tab"
          aria-selected={status === value}
          onPress={() => counts[status] > 0 && onChange(status)}
          style={[
            styles.tab,
            hasLargeText && styles.halfWidth,
            status === value && styles.selected,
          ]}
        >
          <Text
            variant="subheading"
            color={counts[status] > 0 ? COLORS[status] : 'textSecondary'}
            isTabular
          >
            {formatNumber(counts[status])}
          </Text>
          <Text variant="smallStrong" color="textSecondary">
            {t(`spreadsheets.statuses.${status}.label`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  // The tabs wrap when a long label or large text leaves no room for four.
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  halfWidth: { flexBasis: '40%' },
  selected: { borderColor: colors.accent },
}));
