import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { useFormatters } from '../../i18n';
import { getHeadlineValue } from '../../pricing/headline';
import { usePriceQuote } from '../../queries/prices';
import type { CardRef } from '../../services/api/types';

interface ShortPrintOfferProps {
  variation: CardRef;
  onChoose(variation: CardRef): void;
}

/** A short-print variation that the photo cannot rule out. */
export const ShortPrintOffer = ({
  variation,
  onChoose,
}: ShortPrintOfferProps) => {
  const { t } = useTranslation();
  const { formatRoundedMoney } = useFormatters();
  const value = getHeadlineValue(usePriceQuote(variation.id).data);
  const name =
    variation.parallel ??
    variation.subset ??
    t('common.attributes.short_print');
  return (
    <Banner
      icon="diamond-stone"
      title={t('result.shortPrint.title')}
      message={
        value
          ? t('result.shortPrint.pricedMessage', {
              name,
              amount: formatRoundedMoney(value),
            })
          : t('result.shortPrint.message', { name })
      }
      onPress={() => onChoose(variation)}
    />
  );
};
