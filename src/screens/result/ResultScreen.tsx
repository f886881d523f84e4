import { useEffect, useState } from 'react';
import type { RootScreenProps } from '../../navigation/types';
import type { CardRef, Money } from '../../services/api/types';
import { useScanQueue } from '../../stores/hooks';
import { useScanEntry } from '../../stores/scans/hooks';
import {
  getIdentifiedCard,
  getScanStage,
  isWaiting,
  type ScanEntry,
} from '../../stores/scans/scanEntry';
import { AmbiguousResult } from './AmbiguousResult';
import { CardResult } from './CardResult';
import { FailedResult } from './FailedResult';
import { WaitingResult } from './WaitingResult';

export const ResultScreen = ({
  route: { params },
}: RootScreenProps<'Result'>) =>
  'card' in params ? (
    <CatalogResult key={params.card.id} card={params.card} />
  ) : (
    <ScanResult scanId={params.scanId} />
  );

const CatalogResult = ({ card }: { card: CardRef }) => {
  const [ownValue, setOwnValue] = useState<Money | null>(null);
  return (
    <CardResult
      card={card}
      ownValue={ownValue}
      onOwnValueChange={setOwnValue}
    />
  );
};

/** Keeps the last version of a removed entry, so that the screen stays whole while it slides away. */
const useLatestEntry = (scanId: string): ScanEntry | undefined => {
  const entry = useScanEntry(scanId);
  const [latestEntry, setLatestEntry] = useState(entry);
  if (entry !== undefined && entry !== latestEntry) {
    setLatestEntry(entry);
  }
  return entry ?? latestEntry;
};

const ScanResult = ({ scanId }: { scanId: string }) => {
  const entry = useLatestEntry(scanId);
  const updateEntry = useScanQueue(state => state.updateEntry);
  const isUnseen = entry !== undefined && !entry.isSeen && !isWaiting(entry);
  useEffect(() => {
    if (isUnseen) {
      updateEntry(scanId, { isSeen: true });
    }
  }, [isUnseen, scanId, updateEntry]);

  if (entry === undefined) {
    return null;
  }
  const card = getIdentifiedCard(entry);
  if (card !== null) {
    return (
      <CardResult
        card={card}
        entry={entry}
        ownValue={entry.ownValue}
        onOwnValueChange={ownValue => updateEntry(scanId, { ownValue })}
      />
    );
  }
  if (isWaiting(entry)) {
    return <WaitingResult entry={entry} />;
  }
  return entry.scan && getScanStage(entry) === 'ambiguous' ? (
    <AmbiguousResult entry={entry} scan={entry.scan} />
  ) : (
    <FailedResult entry={entry} />
  );
};
