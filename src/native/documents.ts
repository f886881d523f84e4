import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { Documents, PickedDocument } from '../services/platform';

const CSV_TYPE = 'text/csv';
const COPY_FILE_NAME = 'import.csv';

const pickCsvFile = async (): Promise<PickedDocument> => {
  // Some Android providers label a CSV file as plain text or as an Excel sheet.
  const [file] = await pick({
    type: [types.csv, types.plainText, types.xls].flat(),
  });
  // A provider's URI may be a stream of unknown length, which cannot be uploaded.
  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`The picked file could not be copied: ${copy.copyError}`);
  }
  const name = file.name ?? COPY_FILE_NAME;
  return {
    name,
    sizeBytes: file.size,
    uploadPart: { uri: copy.localUri, name, type: CSV_TYPE },
  };
};

export const documents: Documents = {
  pickCsv: async () => {
    try {
      return await pickCsvFile();
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
  shareCsv: async (fileName, content) => {
    // On Android, react-native-share can hand out files from the cache directory only.
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, content, 'utf8');
    await Share.open({
      url: `file://${path}`,
      type: CSV_TYPE,
      failOnCancel: false,
    });
  },
};
