import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getHeadline } from '../../pricing/headline';
import { usePriceQuote } from '../../queries/prices';
import { useConnectivity, useIsPro } from '../../stores/hooks';
import { spacing } from '../../theme';
import { Banner } from '../Banner';
import { Skeleton } from '../Skeleton';
import { Surface } from '../Surface';
import { HeadlineValue } from './HeadlineValue';
import { NoSalesNotice, type NoSalesNoticeProps } from './NoSalesNotice';

export const ValuePanel = (props: NoSalesNoticeProps) => {
  const { card, slab } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const isOnline = useConnectivity(state => state.isOnline);
  const { data: quote, isFetching, refetch } = usePriceQuote(card.id, slab);

  if (quote === undefined) {
    if (isFetching) {
      return (
        <Surface
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          style={styles.skeleton}
        >
          <Skeleton width="45%" />
          <Skeleton width="40%" height={38} />
          <Skeleton height={8} />
          <Skeleton />
        </Surface>
      );
    }
    return isOnline ? (
      <Banner
        tone="negative"
        icon="refresh"
        title={t('result.failed.title')}
        message={t('result.value.loadFailed')}
        onPress={refetch}
      />
    ) : (
      <Banner
        icon="cloud-off-outline"
        title={t('common.offline')}
        message={t('result.value.offline')}
      />
    );
  }

  const headline = getHeadline(quote);
  if (headline === null) {
    return (
      <Surface>
        <NoSalesNotice {...props} />
      </Surface>
    );
  }
  const areSalesWithheld =
    !isPro && headline.isEstimate && headline.basis !== null;
  const openSales = () =>
    areSalesWithheld
      ? navigation.navigate('Paywall', { reason: 'feature' })
      : navigation.navigate('Sales', { card, slab: headline.basis });
  return (
    <Surface>
      <HeadlineValue
        headline={headline}
        isSample={quote.isSample}
        onOpenSales={openSales}
      />
    </Surface>
  );
};

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
