import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  GroupedList,
  Header,
  Screen,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useScanQueue, useStores } from '../../stores/hooks';
import {
  isUnseenResult,
  isWaiting,
  MAX_WAITING_SCANS,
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
        .filter(isUnseenResult)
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
  const header = <Header title={t('scan.scans.title')} />;

  if (entries.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          title={t('scan.scans.emptyTitle')}
          message={t('scan.scans.emptyMessage')}
        >
          <Button
            label={t('scan.scanCard')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Scan' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const waitingTitle = t('scan.scans.waiting', {
    used: waitingEntries.length,
    limit: MAX_WAITING_SCANS,
  });
  const batchLink = (
    <Banner
      tone="accent"
      icon="cards-outline"
      title={t('batch.review.title')}
      message={t('batch.unsavedCount', { count: batchSize })}
      onPress={() => navigation.navigate('BatchReview')}
    />
  );
  return (
    <Screen isScrollable={false} header={header}>
      <GroupedList
        items={[...waitingEntries, ...results]}
        keyExtractor={entry => entry.id}
        getSectionTitle={entry =>
          isWaiting(entry) ? waitingTitle : t('scan.scans.unsaved')
        }
        ListHeaderComponent={batchSize > 0 ? batchLink : null}
        renderRow={entry => (
          <ScanRow
            entry={entry}
            isNew={!entry.isSeen}
            onRemove={() => setRemovedIds([entry.id])}
          />
        )}
      />
      <RemoveScansDialog
        scanIds={removedIds}
        onClose={() => setRemovedIds([])}
      />
    </Screen>
  );
};
