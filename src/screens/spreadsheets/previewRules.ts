import type {
  ImportField,
  ImportPreview,
  RowStatus,
  Schemas,
} from '../../services/api/types';

export const ROW_STATUSES: RowStatus[] = [
  'matched',
  'unlisted',
  'duplicate',
  'rejected',
];

export const AMOUNT_FIELDS: ImportField[] = [
  'purchase_price',
  'total_cost',
  'value',
  'total_value',
  'sale_price',
];

export const hasField = ({ columns }: ImportPreview, fields: ImportField[]) =>
  columns.some(({ field }) => field !== null && fields.includes(field));

const hasRejection = (
  { rows }: ImportPreview,
  reason: Schemas['RejectionReason'],
) => rows.some(({ rejection }) => rejection?.reason === reason);

export type Question = 'columns' | 'dateOrder' | 'decimalMark';

/** What the user must settle before the import can start. */
export const getOpenQuestion = (preview: ImportPreview): Question | null => {
  if (!hasField(preview, ['player', 'description'])) {
    return 'columns';
  }
  if (hasRejection(preview, 'ambiguous_date')) {
    return 'dateOrder';
  }
  return hasRejection(preview, 'ambiguous_amount') ? 'decimalMark' : null;
};

/** Gives `field` to one column, and takes it from any other. */
export const assignField = (
  fields: (ImportField | null)[],
  columnIndex: number,
  field: ImportField | null,
) =>
  fields.map((current, index) => {
    if (index === columnIndex) {
      return field;
    }
    return current === field ? null : current;
  });
