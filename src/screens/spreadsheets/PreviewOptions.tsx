import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  CheckboxRow,
  OptionSheet,
  Row,
  RowGroup,
  type Option,
} from '../../components';
import type { ImportOptions, ImportPreview } from '../../services/api/types';
import { CURRENCIES } from '../../stores/settingsStore';
import { ColumnMappingSheet } from './ColumnMappingSheet';
import {
  AMOUNT_FIELDS,
  getOpenQuestion,
  hasField,
  type Question,
} from './previewRules';

const QUESTION_KEYS = {
  columns: 'spreadsheets.preview.needsPlayer',
  dateOrder: 'spreadsheets.options.dateOrderQuestion',
  decimalMark: 'spreadsheets.options.decimalMarkQuestion',
} as const;

type Choice = 'currency' | 'dateOrder' | 'decimalMark';

interface PreviewOptionsProps {
  preview: ImportPreview;
  onChange(changes: ImportOptions): void;
}

/** How the file is read. A format is offered only where the file leaves it open. */
export const PreviewOptions = ({ preview, onChange }: PreviewOptionsProps) => {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<Question | Choice | null>(null);
  const { columns, options, rowCounts } = preview;
  const question = getOpenQuestion(preview);

  const optionsByChoice: Record<Choice, Option<string>[]> = {
    currency: CURRENCIES.map(value => ({ value, label: value })),
    dateOrder: [
      { value: 'day first', label: t('spreadsheets.options.dayFirst') },
      { value: 'month first', label: t('spreadsheets.options.monthFirst') },
    ],
    decimalMark: [
      { value: '.', label: t('spreadsheets.options.decimalPoint') },
      { value: ',', label: t('spreadsheets.options.decimalComma') },
    ],
  };
  const isOffered = (choice: Choice) =>
    choice === 'currency'
      ? preview.source !== 'waxfolio' && hasField(preview, AMOUNT_FIELDS)
      : options[choice] !== null;
  const choices = Object.keys(optionsByChoice) as Choice[];
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      {question && (
        <Banner
          icon="help-circle-outline"
          message={t(QUESTION_KEYS[question])}
          onPress={() => setOpenSheet(question)}
        />
      )}
      <RowGroup>
        <Row
          label={t('spreadsheets.columns.title')}
          value={t('spreadsheets.columns.used', {
            used: columns.filter(({ field }) => field !== null).length,
            total: columns.length,
          })}
          onPress={() => setOpenSheet('columns')}
        />
        {choices.filter(isOffered).map(choice => (
          <Row
            key={choice}
            label={t(`spreadsheets.options.${choice}`)}
            value={
              optionsByChoice[choice].find(
                ({ value }) => value === preview[choice],
              )?.label
            }
            onPress={() => setOpenSheet(choice)}
          />
        ))}
        {(rowCounts.duplicate > 0 || options.includeDuplicates) && (
          <CheckboxRow
            label={t('spreadsheets.preview.includeDuplicates')}
            isChecked={options.includeDuplicates}
            onChange={includeDuplicates => onChange({ includeDuplicates })}
          />
        )}
      </RowGroup>
      {openSheet === 'columns' && (
        <ColumnMappingSheet
          columns={columns}
          onApply={fields => onChange({ fields })}
          onClose={closeSheet}
        />
      )}
      {choices.map(choice => (
        <OptionSheet
          key={choice}
          title={t(`spreadsheets.options.${choice}`)}
          options={optionsByChoice[choice]}
          value={preview[choice] ?? undefined}
          onSelect={value => onChange({ [choice]: value })}
          isVisible={openSheet === choice}
          onClose={closeSheet}
        />
      ))}
    </>
  );
};
