import { useTranslation } from 'react-i18next';
import { ConfirmDialog, describeCard } from '../../components';
import { createDeletion } from '../../services/sync/changes';
import type { LocalItem } from '../../services/sync/outbox';
import { useCommitChanges } from '../../stores/useCommitChanges';

interface DeleteItemDialogProps {
  item: LocalItem;
  onClose(): void;
  onDeleted?(): void;
}

export const DeleteItemDialog = ({
  item,
  onClose,
  onDeleted,
}: DeleteItemDialogProps) => {
  const { t } = useTranslation();
  const commitChanges = useCommitChanges();

  const deleteItem = async () => {
    onClose();
    if (
      await commitChanges([createDeletion(item.id)], t('vault.delete.done'))
    ) {
      onDeleted?.();
    }
  };

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('vault.delete.title', { count: item.quantity })}
      message={t('vault.delete.message', {
        player: item.card.player,
        card: describeCard(item.card),
      })}
      confirmLabel={t('common.actions.delete')}
      onConfirm={deleteItem}
      onCancel={onClose}
    />
  );
};
