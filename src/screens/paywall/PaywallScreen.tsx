import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, GlowScreen, Header, Icon, Text } from '../../components';
import { useFormatters } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { usePlatform, type Plan, type PlanId } from '../../services/platform';
import { useIsPro, useQuota } from '../../stores/hooks';
import { spacing, useIsShortScreen } from '../../theme';
import { BenefitList } from './BenefitList';
import { PlanPicker } from './PlanPicker';
import { usePurchase } from './usePurchase';

const sortByPrice = (plans: Plan[]) =>
  [...plans].sort((first, second) => second.price - first.price);

export const PaywallScreen = ({
  navigation,
  route,
}: RootScreenProps<'Paywall'>) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { billing } = usePlatform();
  // The plans then come before the benefits, so that both prices show without scrolling.
  const isCompact = useIsShortScreen();
  const isPro = useIsPro();
  const scanLimit = useQuota(({ quota }) => quota?.limit);
  const [planId, setPlanId] = useState<PlanId>();
  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    select: sortByPrice,
  });
  const { isPurchasing, isRestoring, purchasePlan, restorePurchase } =
    usePurchase(() => navigation.isFocused() && navigation.goBack());
  const plan =
    plansQuery.data?.find(({ id }) => id === planId) ?? plansQuery.data?.at(0);
  const isStoreUnavailable = plansQuery.data?.length === 0;

  const getSubtitle = () => {
    if (isPro) {
      return t('paywall.active');
    }
    return route.params?.reason === 'quota' && scanLimit
      ? t('paywall.quotaSpent', { count: scanLimit })
      : t('paywall.subtitle');
  };

  return (
    <GlowScreen>
      <Header
        backIcon="close"
        actions={
          !isStoreUnavailable && (
            <Button
              variant="text"
              label={t('paywall.restore')}
              isLoading={isRestoring}
              onPress={restorePurchase}
            />
          )
        }
      />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          (isPro || isStoreUnavailable) && styles.centered,
        ]}
      >
        <View style={styles.heading}>
          <Icon name="crown" size={isCompact ? 36 : 60} color="highlight" />
          <Text role="heading" variant="title" align="center">
            {t('paywall.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {getSubtitle()}
          </Text>
        </View>
        {!isCompact && <BenefitList />}
        {!isPro && (
          <PlanPicker
            plansQuery={plansQuery}
            selectedPlanId={plan?.id}
            onSelect={setPlanId}
          />
        )}
        {isCompact && <BenefitList />}
      </ScrollView>
      <View style={styles.footer}>
        {plan && !isPro ? (
          <>
            <Button
              label={t(
                plan.trialDays > 0 ? 'paywall.startTrial' : 'paywall.subscribe',
              )}
              isLoading={isPurchasing}
              onPress={() => purchasePlan(plan.id)}
            />
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {t(
                `paywall.plans.${plan.id}.${plan.trialDays > 0 ? 'trialTerms' : 'terms'}`,
                {
                  price: formatMoney({
                    amount: plan.price,
                    currency: plan.currency,
                  }),
                },
              )}
            </Text>
          </>
        ) : (
          <Button
            variant="secondary"
            label={t('common.actions.done')}
            onPress={navigation.goBack}
          />
        )}
      </View>
    </GlowScreen>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  centered: { justifyContent: 'center', gap: spacing.xxl },
  heading: { alignItems: 'center' },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
