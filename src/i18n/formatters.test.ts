import fc from 'fast-check';
import { createI18n, selectLocale } from './createI18n';
import { createFormatters } from './formatters';
import { parseDecimal } from './parseDecimal';

const getFormatters = (locale: string) =>
  createFormatters(locale, createI18n(locale).t);
const english = getFormatters('en-US');

test('money follows the locale', () => {
  const money = { amount: 1234.5, currency: 'EUR' };
  expect(english.formatMoney(money)).toBe('€1,234.50');
  expect(getFormatters('de').formatMoney(money)).toBe('1.234,50\u00a0€');
});

test.each([
  [31.4, '$31'],
  [0.45, '$0.45'],
  [5, '$5'],
])('%d rounds to %s', (amount, expected) => {
  expect(english.formatRoundedMoney({ amount, currency: 'USD' })).toBe(
    expected,
  );
});

test.each([
  [0.064, '+6.4%'],
  [-0.024, '−2.4%'],
  [-0.0001, '0.0%'],
])('the change %d reads %s', (ratio, expected) => {
  expect(english.formatSignedPercent(ratio)).toBe(expected);
});

test.each([
  ['2026-06-10', 'today'],
  ['2026-06-09', 'yesterday'],
  ['2026-06-08', '2 days ago'],
  ['2026-06-10T23:30:00', 'just now'],
  ['2026-06-10T21:00:00', '2 hours ago'],
])('%s is %s late on 10 June', (date, expected) => {
  expect(english.formatRelativeTime(date, new Date(2026, 5, 10, 23))).toBe(
    expected,
  );
});

test.each([
  ['de', '8. Juni 2026', 'vor 2 Tagen'],
  ['es', '8 jun 2026', 'hace 2 días'],
  ['fr', '8 juin 2026', 'il y a 2 jours'],
  ['it', '8 giu 2026', '2 giorni fa'],
  ['pt', '8 de jun. de 2026', 'há 2 dias'],
])('dates follow the locale %s', (locale, expectedDate, expectedAge) => {
  const { formatDate, formatRelativeTime } = getFormatters(locale);
  expect(formatDate('2026-06-08')).toBe(expectedDate);
  expect(formatRelativeTime('2026-06-08', new Date(2026, 5, 10))).toBe(
    expectedAge,
  );
});

test.each([
  ['de-DE', 1200, '1.200 Karten'],
  ['fr', 0, '0 carte'],
  ['it', 1_000_000, '1.000.000 di carte'],
  ['pt-BR', 1200, '1.200 cards'],
])('a count follows the locale %s', (locale, count, expected) => {
  expect(createI18n(locale).t('vault.cardCount', { count })).toBe(expected);
});

test("the locale takes the device's region only for the same language", () => {
  expect(selectLocale('de', ['fr-CH', 'de-CH'])).toBe('de-CH');
  expect(selectLocale('it', ['fr-CH'])).toBe('it');
});

describe('parseDecimal', () => {
  test.each([
    ['12,5', 12.5],
    ['12.50', 12.5],
    [',5', 0.5],
    ['7.', 7],
    ['1.234,56', 1234.56],
    ['1,234.56', 1234.56],
    ['1 234,56', 1234.56],
  ])('reads %s', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test.each(['', '.', '1,234', '1.2.3', '-5', '1e3', 'abc'])(
    'rejects "%s"',
    text => {
      expect(parseDecimal(text)).toBeNull();
    },
  );

  test.each(['en', 'fr', 'de', 'it', 'pt', 'es'])(
    'reads back any prefilled amount in %s',
    locale => {
      const { formatDecimalInput } = getFormatters(locale);
      const roundTrip = fc.property(fc.nat(2_000_000_000), cents => {
        expect(parseDecimal(formatDecimalInput(cents / 100))).toBe(cents / 100);
      });
      fc.assert(roundTrip, { seed: 1 });
    },
  );
});
