import { useTranslation } from 'react-i18next';
import { Text } from '../../components';
import { useFormatters } from '../../i18n';
import type { Money } from '../../services/api/types';

/** Names the amounts that a total leaves out because they have no exchange rate. */
export const UnconvertedNote = ({ values }: { values: Money[] }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    values.length > 0 && (
      <Text variant="caption" color="textSecondary">
        {t('vault.summary.unconverted', {
          amount: values.map(money => formatMoney(money)).join(' + '),
        })}
      </Text>
    )
  );
};
