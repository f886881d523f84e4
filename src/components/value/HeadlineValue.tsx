import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Headline } from '../../pricing/headline';
import { spacing } from '../../theme';
import { Chip } from '../Chip';
import { InlineLink } from '../InlineLink';
import { PriceRange } from './PriceRange';
import { SampleDataChip } from './SampleDataChip';
import { useDescribeCondition } from './useDescribeCondition';
import { ValueHeading } from './ValueHeading';

interface HeadlineValueProps {
  headline: Headline;
  isSample: boolean;
  onOpenSales(): void;
}

export const HeadlineValue = ({
  headline,
  isSample,
  onOpenSales,
}: HeadlineValueProps) => {
  const { t } = useTranslation();
  const describeCondition = useDescribeCondition();
  const { mid, currency, condition } = headline;

  return (
    <View style={styles.container}>
      <ValueHeading
        caption={
          condition
            ? t('result.value.gradedTitle', {
                condition: describeCondition(condition),
              })
            : t('result.value.rawTitle')
        }
        value={{ amount: mid, currency }}
        action={
          <InlineLink
            label={t('result.value.saleCount', { count: headline.saleCount })}
            onPress={onOpenSales}
          />
        }
      >
        {headline.isEstimate && (
          <Chip tone="highlight" label={t('result.value.estimate')} />
        )}
        {isSample && <SampleDataChip />}
      </ValueHeading>
      <PriceRange headline={headline} />
    </View>
  );
};

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
