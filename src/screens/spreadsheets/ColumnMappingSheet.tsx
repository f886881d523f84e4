import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, OptionSheet, Row, RowGroup, Sheet } from '../../components';
import type { ImportField, ImportPreview } from '../../services/api/types';
import { assignField } from './previewRules';

interface ColumnMappingSheetProps {
  columns: ImportPreview['columns'];
  onApply(fields: (ImportField | null)[]): void;
  onClose(): void;
}

/** Closing the sheet in any way applies the corrections, so that none is lost. */
export const ColumnMappingSheet = ({
  columns,
  onApply,
  onClose,
}: ColumnMappingSheetProps) => {
  const { t } = useTranslation();
  const [fields, setFields] = useState(columns.map(({ field }) => field));
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  const labels = t('spreadsheets.fields', { returnObjects: true });
  const getLabel = (field: ImportField | null) =>
    field === null ? t('spreadsheets.columns.ignored') : labels[field];
  const getName = (index: number) =>
    columns[index].name ||
    t('spreadsheets.columns.unnamed', { number: index + 1 });

  const isChanged = columns.some(({ field }, index) => field !== fields[index]);
  const closeSheet = () => (isChanged ? onApply(fields) : onClose());

  return (
    <Sheet
      isVisible
      title={t('spreadsheets.columns.title')}
      onClose={closeSheet}
    >
      <RowGroup>
        {columns.map(({ example }, index) => (
          <Row
            key={index}
            label={getName(index)}
            description={example || undefined}
            value={getLabel(fields[index])}
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </RowGroup>
      <Button label={t('spreadsheets.columns.apply')} onPress={closeSheet} />
      {editedIndex !== null && (
        <OptionSheet
          isVisible
          title={getName(editedIndex)}
          options={[null, ...(Object.keys(labels) as ImportField[])].map(
            value => ({
              value,
              label: getLabel(value),
            }),
          )}
          value={fields[editedIndex]}
          onSelect={field => setFields(assignField(fields, editedIndex, field))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Sheet>
  );
};
