const UNGROUPED = /^(\d*)(?:[.,](\d{0,2}))?$/;
const COMMA_GROUPED = /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/;
const POINT_GROUPED = /^(\d{1,3}(?:\.\d{3})+),(\d{1,2})$/;

/**
 * Reads a non-negative number with a decimal point or comma and at most two decimals.
 * Returns null for any other text, including "1,234", which has two readings.
 */
export const parseDecimal = (text: string): number | null => {
  const compactText = text.replace(/[\s'’]/g, '');
  const match =
    UNGROUPED.exec(compactText) ??
    COMMA_GROUPED.exec(compactText) ??
    POINT_GROUPED.exec(compactText);
  if (match === null || !/\d/.test(compactText)) {
    return null;
  }
  const [, integerPart, fractionPart = ''] = match;
  return Number(`${integerPart.replace(/[.,]/g, '')}.${fractionPart}`);
};
