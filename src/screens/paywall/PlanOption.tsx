import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Icon, Text, Touchable } from '../../components';
import { useFormatters } from '../../i18n';
import type { Plan } from '../../services/platform';
import { createStyles, radius, spacing, useHasLargeText } from '../../theme';

const WEEKS_PER_YEAR = 52;

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  onSelect(): void;
}

export const PlanOption = ({ plan, isSelected, onSelect }: PlanOptionProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const hasLargeText = useHasLargeText();
  const { id, price, currency, trialDays } = plan;
  const priceText = (
    <Text variant="subheading" isTabular>
      {formatMoney({ amount: price, currency })}
    </Text>
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
      <View style={styles.texts}>
        <View style={styles.name}>
          <Text variant="bodyStrong">{t(`paywall.plans.${id}.name`)}</Text>
          {trialDays > 0 && (
            <Chip
              tone="highlight"
              label={t('paywall.trial', { count: trialDays })}
            />
          )}
        </View>
        {hasLargeText && priceText}
        {id === 'annual' && (
          <Text variant="caption" color="textSecondary">
            {t('paywall.weeklyEquivalent', {
              price: formatMoney({ amount: price / WEEKS_PER_YEAR, currency }),
            })}
          </Text>
        )}
      </View>
      {!hasLargeText && priceText}
    </Touchable>
  );
};

const useStyles = createStyles(({ colors }) => ({
  option: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  texts: { flex: 1, gap: spacing.xxs },
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
}));
