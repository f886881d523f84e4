import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  FolderSheet,
  GroupedList,
  Header,
  IconButton,
  Row,
  Screen,
  Text,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import type { Batch, BatchGroup } from '../../stores/scans/batch';
import type { ScanEntry } from '../../stores/scans/scanEntry';
import { useSaveCards } from '../../stores/scans/useSaveCards';
import { spacing } from '../../theme';
import { RemoveScansDialog } from '../scans/RemoveScansDialog';
import { ScanRow } from '../scans/ScanRow';
import { BatchSummary } from './BatchSummary';
import { useBatch } from './useBatch';

interface ReviewRow {
  section: 'unsure' | 'waiting' | 'ready';
  entries: ScanEntry[];
  group?: BatchGroup;
}

const listRows = ({
  unsureEntries,
  waitingEntries,
  groups,
}: Batch): ReviewRow[] => [
  ...unsureEntries.map((entry): ReviewRow => ({
    section: 'unsure',
    entries: [entry],
  })),
  ...waitingEntries.map((entry): ReviewRow => ({
    section: 'waiting',
    entries: [entry],
  })),
  ...groups.map((group): ReviewRow => ({
    section: 'ready',
    entries: group.entries,
    group,
  })),
];

export const BatchReviewScreen = ({
  navigation,
}: RootScreenProps<'BatchReview'>) => {
  const { t } = useTranslation();
  const batch = useBatch();
  const [folder, setFolder] = useState<string | null>(null);
  const [isChoosingFolder, setIsChoosingFolder] = useState(false);
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const remainingCount = batch.entries.length - batch.cardCount;
  const { saveCards, isSaving } = useSaveCards(() => {
    if (remainingCount === 0) {
      navigation.popTo('Tabs', { screen: 'Vault' });
    }
  });

  if (batch.entries.length === 0) {
    return (
      <Screen header={<Header title={t('batch.review.title')} />}>
        <EmptyState
          icon="cards-outline"
          title={t('batch.review.emptyTitle')}
          message={t('batch.review.emptyMessage')}
        >
          <Button
            label={t('scan.scanCard')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Scan' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const discardButton = (
    <IconButton
      icon="trash-can-outline"
      color="textSecondary"
      label={t('batch.review.discard')}
      onPress={() => setRemovedIds(batch.entries.map(entry => entry.id))}
    />
  );
  const footer = batch.cardCount > 0 && (
    <>
      <View style={styles.folderRow}>
        <Row
          icon="folder-outline"
          label={t('batch.review.folder')}
          value={folder ?? t('batch.review.noFolder')}
          onPress={() => setIsChoosingFolder(true)}
        />
      </View>
      <Button
        icon="plus"
        label={t('batch.review.save', { count: batch.cardCount })}
        isLoading={isSaving}
        onPress={() =>
          saveCards(batch.groups.map(group => ({ ...group, folder })))
        }
      />
      {remainingCount > 0 && (
        <Text variant="small" color="textSecondary" align="center">
          {t('batch.review.remaining', { count: remainingCount })}
        </Text>
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header title={t('batch.review.title')} actions={discardButton} />
      }
      footer={footer}
    >
      <GroupedList
        items={listRows(batch)}
        keyExtractor={({ entries }) => entries[0].id}
        getSectionTitle={({ section }) => t(`batch.review.${section}`)}
        ListHeaderComponent={
          batch.cardCount > 0 ? <BatchSummary batch={batch} /> : null
        }
        renderRow={({ entries, group }) => (
          <ScanRow
            entry={entries[0]}
            group={group}
            onRemove={() => setRemovedIds([entries[entries.length - 1].id])}
          />
        )}
      />
      <FolderSheet
        isVisible={isChoosingFolder}
        value={folder}
        onSelect={setFolder}
        onClose={() => setIsChoosingFolder(false)}
      />
      <RemoveScansDialog
        scanIds={removedIds}
        onClose={() => setRemovedIds([])}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  folderRow: {
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
});
