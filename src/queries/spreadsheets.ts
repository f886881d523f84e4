import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ApiError } from '../services/api/apiError';
import { retryOnce } from '../services/api/retryOnce';
import type { ImportOptions, ImportPreview } from '../services/api/types';
import type { PickedDocument } from '../services/platform';
import { useStores } from '../stores/hooks';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const FILE_TIMEOUT_MS = 180_000;
const BATCH_TIMEOUT_MS = 30_000;

export interface PreviewRequest {
  file: PickedDocument;
  options: ImportOptions;
}

export const useImportPreview = () => {
  const { api, sync } = useStores();
  return useMutation({
    mutationFn: async ({ file, options }: PreviewRequest) => {
      if ((file.sizeBytes ?? 0) > MAX_FILE_BYTES) {
        throw new ApiError(
          'file_too_large',
          `sizeBytes ${file.sizeBytes} exceeds ${MAX_FILE_BYTES}.`,
        );
      }
      // The server finds duplicates, so it must first have this device's changes.
      await sync.getState().syncVault();
      const body = new FormData();
      body.append('file', file.uploadPart);
      body.append('options', JSON.stringify(options));
      return api.post('/imports', { body, timeoutMs: FILE_TIMEOUT_MS });
    },
  });
};

/** Applies a preview's batches. The server skips those that it has, so a retry starts from the first. */
export const useApplyImport = () => {
  const { api, sync } = useStores();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: async ({ id, batchCount }: ImportPreview) => {
      setProgress(0);
      for (let index = 0; index < batchCount; index++) {
        await retryOnce(() =>
          api.put('/imports/{import_id}/batches/{batch_index}', {
            path: { import_id: id, batch_index: index },
            timeoutMs: BATCH_TIMEOUT_MS,
          }),
        );
        // The last step is the download of the new items.
        setProgress((index + 1) / (batchCount + 1));
      }
      await sync.getState().syncVault();
    },
  });
  return { ...mutation, progress };
};

export type ExportOutcome = 'shared' | 'empty' | 'unsynced';

export const useExportVault = () => {
  const { api, sync, vault, platform } = useStores();
  return useMutation({
    mutationFn: async (): Promise<ExportOutcome> => {
      await sync.getState().syncVault();
      if (vault.getState().outbox.length > 0) {
        return 'unsynced';
      }
      const { fileName, content, itemCount } = await api.get('/export', {
        timeoutMs: FILE_TIMEOUT_MS,
      });
      if (itemCount === 0) {
        return 'empty';
      }
      await platform.documents.shareCsv(fileName, content);
      return 'shared';
    },
  });
};
