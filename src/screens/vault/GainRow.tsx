import { Row, TrendText, type IconName } from '../../components';
import { useFormatters } from '../../i18n';
import type { Money } from '../../services/api/types';
import { useHasLargeText } from '../../theme';

interface GainRowProps {
  icon: IconName;
  label: string;
  description: string;
  gain: Money;
}

export const GainRow = ({ gain, ...rowProps }: GainRowProps) => {
  const { formatSignedMoney } = useFormatters();
  // A row's `value` wraps under its label, which large text needs; `trailing` does not.
  return useHasLargeText() ? (
    <Row {...rowProps} value={formatSignedMoney(gain)} />
  ) : (
    <Row
      {...rowProps}
      trailing={<TrendText gain={gain} show="amount" variant="bodyStrong" />}
    />
  );
};
