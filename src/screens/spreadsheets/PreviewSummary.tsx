import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Surface, Text } from '../../components';
import { useFormatters } from '../../i18n';
import type { ImportPreview } from '../../services/api/types';
import { spacing } from '../../theme';
import { FileHeading } from './FileHeading';
import { ROW_STATUSES } from './previewRules';

interface PreviewSummaryProps {
  fileName: string;
  preview: ImportPreview;
}

export const PreviewSummary = ({ fileName, preview }: PreviewSummaryProps) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { source, rowCounts, fileValues, repeatedRowCount } = preview;
  const count = ROW_STATUSES.reduce((sum, name) => sum + rowCounts[name], 0);
  const notes = [
    fileValues.length > 0 &&
      t('spreadsheets.preview.fileValue', {
        value: fileValues.map(value => formatMoney(value)).join(' + '),
      }),
    repeatedRowCount > 0 &&
      t('spreadsheets.preview.repeated', { count: repeatedRowCount }),
  ].filter(Boolean);

  return (
    <Surface style={styles.summary}>
      <FileHeading
        name={fileName}
        caption={[
          t(`spreadsheets.sources.${source}`),
          t('spreadsheets.preview.rowCount', { count }),
        ].join(' · ')}
      />
      {notes.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {notes.join(' ')}
        </Text>
      )}
    </Surface>
  );
};

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
