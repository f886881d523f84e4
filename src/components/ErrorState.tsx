import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../services/api/apiError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export const ErrorState = ({ error, onRetry }: ErrorStateProps) => {
  const { t } = useTranslation();
  const code = getErrorCode(error);
  const isOffline = code === 'network';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'highlight' : 'negative'}
      title={t(isOffline ? 'common.offline' : 'common.loadFailed')}
      message={t(`errors.${code}`)}
    >
      <Button label={t('common.actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
};
