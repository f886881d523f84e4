import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  Header,
  RowGroup,
  Screen,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useScanQueue, useStores } from '../../stores/hooks';
import {
  isWaiting,
  MAX_WAITING_SCANS,
  type ScanEntry,
} from '../../stores/scans/scanEntry';
import { RemoveScansDialog } from './RemoveScansDialog';
import { ScanRow } from './ScanRow';

/** Results count as seen once the user has had this list in front of them and left it. */
const useMarkResultsSeenOnExit = () => {
  const { scanQueue } = useStores();
  useEffect(
    () => () => {
      const { entries, updateEntry } = scanQueue.getState();
      entries
        .filter(entry => !entry.isInBatch && !entry.isSeen && !isWaiting(entry))
        .forEach(entry => updateEntry(entry.id, { isSeen: true }));
    },
    [scanQueue],
  );
};

/** The scans that are queued, or identified and not yet saved. */
export const ScansScreen = ({ navigation }: RootScreenProps<'Scans'>) => {
  const { t } = useTranslation();
  const entries = useScanQueue(state => state.entries);
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  useMarkResultsSeenOnExit();

  const waitingEntries = entries.filter(isWaiting);
  const results = entries
    .filter(entry => !entry.isInBatch && !isWaiting(entry))
    .reverse();
  const batchSize = entries.filter(entry => entry.isInBatch).length;
  const renderRow = (entry: ScanEntry) => (
    <ScanRow
      key={entry.id}
      entry={entry}
      isNew={!entry.isSeen}
      onRemove={() => setRemovedIds([entry.id])}
    />
  );

  return (
    <Screen header={<Header title={t('scan.scans.title')} />}>
      {entries.length === 0 && (
        <EmptyState
          icon="line-scan"
          title={t('scan.scans.emptyTitle')}
          message={t('scan.scans.emptyMessage')}
        >
          <Button
            label={t('scan.scanCard')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Scan' })}
          />
        </EmptyState>
      )}
      {batchSize > 0 && (
        <Banner
          tone="accent"
          icon="cards-outline"
          title={t('batch.review.title')}
          message={t('batch.unsavedCount', { count: batchSize })}
          onPress={() => navigation.navigate('BatchReview')}
        />
      )}
      {waitingEntries.length > 0 && (
        <RowGroup
          title={t('scan.scans.waiting', {
            used: waitingEntries.length,
            limit: MAX_WAITING_SCANS,
          })}
        >
          {waitingEntries.map(renderRow)}
        </RowGroup>
      )}
      {results.length > 0 && (
        <RowGroup title={t('scan.scans.unsaved')}>
          {results.map(renderRow)}
        </RowGroup>
      )}
      <RemoveScansDialog
        scanIds={removedIds}
        onClose={() => setRemovedIds([])}
      />
    </Screen>
  );
};
