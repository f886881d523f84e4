import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components';
import { useScanQueue } from '../../stores/hooks';

interface RemoveScansDialogProps {
  /** The dialog shows while this is not empty. */
  scanIds: string[];
  onClose(): void;
}

export const RemoveScansDialog = ({
  scanIds,
  onClose,
}: RemoveScansDialogProps) => {
  const { t } = useTranslation();
  const removeEntries = useScanQueue(state => state.removeEntries);
  const count = scanIds.length;
  return (
    <ConfirmDialog
      isVisible={count > 0}
      isDestructive
      title={t('scan.scans.removeTitle', { count })}
      message={t('scan.scans.removeMessage', { count })}
      confirmLabel={t('common.actions.remove')}
      onConfirm={() => {
        removeEntries(scanIds);
        onClose();
      }}
      onCancel={onClose}
    />
  );
};
