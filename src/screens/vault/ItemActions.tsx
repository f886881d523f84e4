import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FolderSheet, Row, RowGroup, Sheet } from '../../components';
import { createUpdate } from '../../services/sync/changes';
import type { LocalItem } from '../../services/sync/outbox';
import { useCommitChanges } from '../../stores/useCommitChanges';
import { DeleteItemDialog } from '../cardDetail/DeleteItemDialog';

interface ItemActionsProps {
  item: LocalItem;
  onClose(): void;
}

/** What a long press on a row offers. */
export const ItemActions = ({ item, onClose }: ItemActionsProps) => {
  const { t } = useTranslation();
  const commitChanges = useCommitChanges();
  const [step, setStep] = useState<'menu' | 'move' | 'delete'>('menu');

  const moveToFolder = (folder: string | null) =>
    commitChanges(
      [createUpdate(item.id, { folder })],
      folder === null
        ? t('vault.folders.removed')
        : t('vault.folders.moved', { folder }),
    );

  return (
    <>
      <Sheet
        isVisible={step === 'menu'}
        title={item.card.player}
        onClose={onClose}
      >
        <RowGroup>
          <Row
            icon="folder-move-outline"
            label={t('vault.actions.move')}
            value={item.folder ?? undefined}
            onPress={() => setStep('move')}
          />
          <Row
            isDestructive
            icon="trash-can-outline"
            label={t('common.actions.delete')}
            onPress={() => setStep('delete')}
          />
        </RowGroup>
      </Sheet>
      <FolderSheet
        isVisible={step === 'move'}
        value={item.folder}
        onSelect={moveToFolder}
        onClose={onClose}
      />
      {step === 'delete' && <DeleteItemDialog item={item} onClose={onClose} />}
    </>
  );
};
