import { useTranslation } from 'react-i18next';
import { Header, Screen, showToast } from '../../components';
import { useApplyImport, useImportPreview } from '../../queries/spreadsheets';
import { ApiError, getErrorCode } from '../../services/api/apiError';
import type { ImportOptions } from '../../services/api/types';
import { usePlatform } from '../../services/platform';
import { ImportProgress } from './ImportProgress';
import {
  ImportDone,
  ImportInterrupted,
  ImportIntro,
  ReadingFile,
  UnreadableFile,
} from './ImportStates';
import { PreviewStep } from './PreviewStep';

export const ImportScreen = () => {
  const { t } = useTranslation();
  const { documents } = usePlatform();
  const reading = useImportPreview();
  const applying = useApplyImport();
  const { data: preview, variables: request } = reading;

  const chooseFile = () =>
    documents.pickCsv().then(
      file => file && reading.mutate({ file, options: {} }),
      () => showToast(t('spreadsheets.import.pickFailed'), 'error'),
    );
  const readAgain = (changes: ImportOptions = {}) => {
    applying.reset();
    if (request) {
      reading.mutate({
        ...request,
        options: { ...request.options, ...changes },
      });
    }
  };

  if (request && preview?.brokenLineNumber === null && applying.isIdle) {
    return (
      <PreviewStep
        fileName={request.file.name}
        preview={preview}
        onChangeOptions={readAgain}
        onChooseFile={chooseFile}
        onImport={() => applying.mutate(preview)}
      />
    );
  }

  const renderState = () => {
    if (request === undefined) {
      return <ImportIntro onChooseFile={chooseFile} />;
    }
    if (reading.error) {
      const { error } = reading;
      const canRetry = error instanceof ApiError && error.isTransient;
      return (
        <UnreadableFile
          message={t(`errors.${getErrorCode(error)}`)}
          onRetry={canRetry ? readAgain : undefined}
          onChooseFile={chooseFile}
        />
      );
    }
    if (preview === undefined) {
      return <ReadingFile fileName={request.file.name} />;
    }
    if (preview.brokenLineNumber !== null) {
      return (
        <UnreadableFile
          message={t('spreadsheets.import.brokenQuotes', {
            line: preview.brokenLineNumber,
          })}
          onChooseFile={chooseFile}
        />
      );
    }
    if (applying.error) {
      const { error } = applying;
      // A batch that the server no longer has needs a new preview.
      const canResume = error instanceof ApiError && error.isTransient;
      return (
        <ImportInterrupted
          cause={t(`errors.${getErrorCode(error)}`)}
          onResume={() => (canResume ? applying.mutate(preview) : readAgain())}
        />
      );
    }
    return applying.isSuccess ? (
      <ImportDone preview={preview} />
    ) : (
      <ImportProgress progress={applying.progress} />
    );
  };

  return (
    <Screen header={<Header title={t('spreadsheets.import.title')} />}>
      {renderState()}
    </Screen>
  );
};
