import { formatISO } from 'date-fns/formatISO';

/** The local calendar day as YYYY-MM-DD, the API's date format, which sorts as text. */
export const toIsoDate = (date: Date | number): string =>
  formatISO(date, { representation: 'date' });
