import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Skeleton } from '../../components';
import type { Plan, PlanId } from '../../services/platform';
import { spacing } from '../../theme';
import { PlanOption } from './PlanOption';

interface PlanPickerProps {
  plansQuery: UseQueryResult<Plan[]>;
  selectedPlanId?: PlanId;
  onSelect(planId: PlanId): void;
}

export const PlanPicker = ({
  plansQuery,
  selectedPlanId,
  onSelect,
}: PlanPickerProps) => {
  const { t } = useTranslation();
  const { data: plans, isError, refetch } = plansQuery;

  if (plans === undefined) {
    return isError ? (
      <Banner
        icon="refresh"
        tone="negative"
        message={t('paywall.loadFailed')}
        onPress={refetch}
      />
    ) : (
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={styles.plans}
      >
        <Skeleton height={72} />
        <Skeleton height={64} />
      </View>
    );
  }
  if (plans.length === 0) {
    return (
      <Banner
        icon="information-outline"
        message={t('paywall.outcomes.unavailable')}
      />
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('paywall.plansLabel')}
      style={styles.plans}
    >
      {plans.map(plan => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan.id === selectedPlanId}
          onSelect={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ plans: { gap: spacing.md } });
