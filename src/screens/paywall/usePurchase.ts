import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { getErrorCode, isTransientError } from '../../services/api/apiError';
import type { PlanId } from '../../services/platform';
import { useStores } from '../../stores/hooks';
import { useRequestSignIn } from '../../stores/useRequestSignIn';

/** Buys a plan or restores a purchase, and reports the outcome. `onEntitled` runs once the server has granted Pro. */
export const usePurchase = (onEntitled?: () => void) => {
  const { t } = useTranslation();
  const { platform, session, accountService } = useStores();
  const requestSignIn = useRequestSignIn();

  const runTransaction = async (action: PlanId | 'restore') => {
    if (session.getState().token === null) {
      if (!(await requestSignIn('purchase'))) {
        return 'cancelled';
      }
      // The account that just signed in may have Pro already; it must not pay twice.
      if (session.getState().account?.isPro) {
        return 'restored';
      }
    }
    const result = await (action === 'restore'
      ? platform.billing.restore()
      : platform.billing.purchase(action));
    if ('receipt' in result) {
      await accountService.submitReceipt(result.receipt);
    }
    return result.outcome;
  };

  const { mutate, isPending, variables } = useMutation({
    mutationFn: runTransaction,
    onSuccess: outcome => {
      if (outcome === 'purchased' || outcome === 'restored') {
        platform.haptics.trigger('success');
        showToast(t(`paywall.outcomes.${outcome}`));
        onEntitled?.();
      } else if (outcome !== 'cancelled') {
        showToast(
          t(`paywall.outcomes.${outcome}`),
          outcome === 'refused' ? 'error' : 'info',
        );
      }
    },
    onError: error =>
      isTransientError(error)
        ? showToast(t('paywall.outcomes.pending'), 'info')
        : showToast(t(`errors.${getErrorCode(error)}`), 'error'),
  });

  return {
    isPurchasing: isPending && variables !== 'restore',
    isRestoring: isPending && variables === 'restore',
    purchasePlan: (planId: PlanId) => !isPending && mutate(planId),
    restorePurchase: () => !isPending && mutate('restore'),
  };
};
