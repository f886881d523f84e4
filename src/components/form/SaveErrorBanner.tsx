import { useTranslation } from 'react-i18next';
import { ApiError } from '../../services/api/apiError';
import { Banner } from '../Banner';

/** Says why a form was not saved. An `error` other than an ApiError is a failed write to storage. */
export const SaveErrorBanner = ({ error }: { error: Error | null }) => {
  const { t } = useTranslation();
  return (
    error && (
      <Banner
        tone="negative"
        icon="alert-circle-outline"
        message={t(
          error instanceof ApiError
            ? `errors.${error.code}`
            : 'vault.errors.storage',
        )}
      />
    )
  );
};
