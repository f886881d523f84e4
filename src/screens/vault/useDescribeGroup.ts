import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n';
import { getTotals } from '../../portfolio/valuation';
import type { LocalItem } from '../../services/sync/outbox';
import { useConversion } from '../../stores/portfolioHooks';

/** Returns the function that gives "12 cards · $340.00". */
export const useDescribeGroup = () => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const conversion = useConversion();
  return (items: LocalItem[]): string => {
    const { value, unconvertedValues, cardCount, unpricedCount } = getTotals(
      items,
      conversion,
    );
    const amounts = [value, ...unconvertedValues]
      .map(money => formatMoney(money))
      .join(' + ');
    const count = t('vault.cardCount', { count: cardCount });
    return unpricedCount === cardCount ? count : `${count} · ${amounts}`;
  };
};
