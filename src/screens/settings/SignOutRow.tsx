import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Row, showToast } from '../../components';
import { useScanQueue, useStores, useVault } from '../../stores/hooks';
import { selectUnsavedCount } from '../../stores/scans/scanEntry';

export const SignOutRow = () => {
  const { t } = useTranslation();
  const { accountService } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const changeCount = useVault(({ outbox }) => outbox.length);
  const scanCount = useScanQueue(selectUnsavedCount);
  const { mutate: signOut, isPending } = useMutation({
    mutationFn: accountService.signOut,
    onError: () => showToast(t('errors.unexpected'), 'error'),
  });
  const warnings = [
    changeCount > 0 &&
      t('account.signOut.unsentChanges', { count: changeCount }),
    scanCount > 0 && t('account.signOut.unsavedScans', { count: scanCount }),
  ].filter(Boolean);
  const losesData = warnings.length > 0;

  return (
    <>
      <Row
        icon="logout"
        label={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('account.signOut.title')}
        message={losesData ? warnings.join(' ') : t('account.signOut.message')}
        confirmLabel={t(
          losesData
            ? 'account.signOut.confirmAnyway'
            : 'account.signOut.action',
        )}
        isDestructive={losesData}
        isLoading={isPending}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};
