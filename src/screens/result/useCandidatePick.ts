import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { useReportQuotaSpent } from '../../hooks/useReportQuotaSpent';
import { usePickCandidate } from '../../queries/scans';
import { getErrorCode } from '../../services/api/apiError';
import { useStores } from '../../stores/hooks';
import { isSignInRequired } from '../../stores/sessionStore';
import { useRequestSignIn } from '../../stores/useRequestSignIn';

/** Sends the user's pick and reports a failure. With an expired token, it continues after sign-in. */
export const useCandidatePick = (scanId: string) => {
  const { t } = useTranslation();
  const { session } = useStores();
  const requestSignIn = useRequestSignIn();
  const reportQuotaSpent = useReportQuotaSpent();
  const { mutateAsync, isPending, variables } = usePickCandidate(scanId);

  const pickCandidate = async (cardId: string) => {
    try {
      await mutateAsync(cardId);
    } catch (error) {
      const code = getErrorCode(error);
      if (isSignInRequired(session.getState(), error)) {
        if (await requestSignIn('scan')) {
          await pickCandidate(cardId);
        }
      } else if (code === 'quota_exhausted') {
        reportQuotaSpent();
      } else {
        showToast(t(`errors.${code}`), 'error');
      }
    }
  };

  return { pickCandidate, pendingCardId: isPending ? variables : null };
};
