import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Row, showToast } from '../../components';
import { getErrorCode } from '../../services/api/apiError';
import { useIsPro, useStores } from '../../stores/hooks';

export const DeleteAccountRow = () => {
  const { t } = useTranslation();
  const { accountService } = useStores();
  const isPro = useIsPro();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: deleteAccount, isPending } = useMutation({
    mutationFn: accountService.deleteAccount,
    onSuccess: () => showToast(t('account.delete.done')),
    onError: error => {
      setIsConfirming(false);
      showToast(t(`errors.${getErrorCode(error)}`), 'error');
    },
  });

  return (
    <>
      <Row
        isDestructive
        icon="trash-can-outline"
        label={t('account.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('account.delete.title')}
        message={t(
          isPro ? 'account.delete.proMessage' : 'account.delete.message',
        )}
        confirmLabel={t('account.delete.confirm')}
        isLoading={isPending}
        onConfirm={deleteAccount}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};
