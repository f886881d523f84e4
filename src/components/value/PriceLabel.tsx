import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n';
import type { Money, PriceSummary } from '../../services/api/types';
import { useHasLargeText } from '../../theme';
import { Text } from '../Text';

/** A line under the value of a list row. */
const ValueNote = ({ children }: { children: string }) => (
  <Text
    variant="caption"
    color="textSecondary"
    style={!useHasLargeText() && styles.note}
  >
    {children}
  </Text>
);

interface ValueLabelProps {
  value: Money | null;
  caption?: string;
}

/** The value at the end of a list row. */
export const ValueLabel = ({ value, caption }: ValueLabelProps) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const note = value === null ? t('result.value.noSales') : caption;
  return (
    <>
      {value !== null && (
        <Text variant="bodyStrong" isTabular>
          {formatMoney(value)}
        </Text>
      )}
      {note !== undefined && <ValueNote>{note}</ValueNote>}
    </>
  );
};

export const PriceLabel = ({ price }: { price: PriceSummary | null }) => {
  const { t } = useTranslation();
  return price === null ? (
    <ValueLabel value={null} />
  ) : (
    <ValueLabel
      value={{ amount: price.mid, currency: price.currency }}
      caption={
        price.isSample
          ? t('result.value.sample')
          : t('result.value.saleCount', { count: price.saleCount })
      }
    />
  );
};

const styles = StyleSheet.create({
  // A long note wraps, which leaves the row's width to the card's name.
  note: { maxWidth: 84, textAlign: 'right' },
});
