import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  GroupedList,
  Header,
  IconButton,
  Screen,
  Text,
} from '../../components';
import type { ImportOptions, ImportPreview } from '../../services/api/types';
import { spacing } from '../../theme';
import { PreviewOptions } from './PreviewOptions';
import { PreviewRow } from './PreviewRow';
import { getOpenQuestion, ROW_STATUSES } from './previewRules';
import { PreviewSummary } from './PreviewSummary';
import { StatusTabs } from './StatusTabs';

interface PreviewStepProps {
  fileName: string;
  preview: ImportPreview;
  onChangeOptions(changes: ImportOptions): void;
  onChooseFile(): void;
  onImport(): void;
}

export const PreviewStep = ({
  fileName,
  preview,
  onChangeOptions,
  onChooseFile,
  onImport,
}: PreviewStepProps) => {
  const { t } = useTranslation();
  const { rowCounts, cardCount } = preview;
  const [status, setStatus] = useState(
    ROW_STATUSES.find(name => rowCounts[name] > 0) ?? 'matched',
  );
  const rows = preview.rows.filter(row => row.status === status);
  const hiddenCount = rowCounts[status] - rows.length;
  const hasQuestion = getOpenQuestion(preview) !== null;

  const header = (
    <Header
      title={t('spreadsheets.import.title')}
      actions={
        <IconButton
          icon="folder-open-outline"
          label={t('spreadsheets.import.chooseAnother')}
          onPress={onChooseFile}
        />
      }
    />
  );
  const footer = (
    <Button
      label={
        cardCount > 0 || hasQuestion
          ? t('spreadsheets.import.start', { count: cardCount })
          : t('spreadsheets.import.nothingNew')
      }
      isDisabled={cardCount === 0 || hasQuestion}
      onPress={onImport}
    />
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <GroupedList
        items={rows}
        keyExtractor={({ lineNumber }) => String(lineNumber)}
        renderRow={row => <PreviewRow row={row} />}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <PreviewSummary fileName={fileName} preview={preview} />
            <PreviewOptions preview={preview} onChange={onChangeOptions} />
            <StatusTabs
              counts={rowCounts}
              value={status}
              onChange={setStatus}
            />
            <Text variant="caption" color="textSecondary" style={styles.note}>
              {t(`spreadsheets.statuses.${status}.message`)}
            </Text>
          </View>
        }
        ListFooterComponent={
          hiddenCount > 0 ? (
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              style={styles.listFooter}
            >
              {t('spreadsheets.preview.moreRows', { count: hiddenCount })}
            </Text>
          ) : null
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, marginBottom: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
  listFooter: { marginTop: spacing.md },
});
