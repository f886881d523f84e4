import { useMemo } from 'react';
import type { ImageURISource } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useConnectivity, useScanQueue, useStores } from '../hooks';
import { getImageFileName, type ScanEntry } from './scanEntry';

export const useScanEntry = (
  scanId: string | undefined,
): ScanEntry | undefined =>
  useScanQueue(({ entries }) => entries.find(entry => entry.id === scanId));

export const useBatchEntries = (): ScanEntry[] =>
  useScanQueue(
    useShallow(({ entries }) => entries.filter(entry => entry.isInBatch)),
  );

export const useScanImage = (
  entry: ScanEntry | undefined,
): ImageURISource | null => {
  const { photoFiles } = useStores().platform;
  const fileName = entry && getImageFileName(entry);
  return useMemo(
    () => (fileName ? { uri: photoFiles.getUri(fileName) } : null),
    [photoFiles, fileName],
  );
};

export type WaitReason = 'offline' | 'quota' | 'busy';

/** Why queued scans are not being identified; null while they are. */
export const useWaitReason = (): WaitReason | null => {
  const isOnline = useConnectivity(state => state.isOnline);
  const pauseReason = useScanQueue(state => state.pauseReason);
  return isOnline ? pauseReason : 'offline';
};
