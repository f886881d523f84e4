import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n';
import { convertAmount } from '../../portfolio/money';
import {
  DEFAULT_GRADING_FEE,
  findBreakEvenGrade,
  listGradingGains,
} from '../../pricing/gradingGain';
import type { PriceQuote } from '../../services/api/types';
import { useRates, useScanSettings } from '../../stores/hooks';
import { spacing } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { AmountSheet } from '../value/AmountSheet';
import { useDescribeCondition } from '../value/useDescribeCondition';

interface GradingGainPanelProps {
  quote: PriceQuote;
  likelyRange: { low: number; high: number };
}

export const GradingGainPanel = ({
  quote,
  likelyRange,
}: GradingGainPanelProps) => {
  const { t } = useTranslation();
  const format = useFormatters();
  const describeCondition = useDescribeCondition();
  const { grader, gradingFee, updateScanSettings } = useScanSettings(
    settings => settings,
  );
  const rates = useRates(state => state.rates);
  const [isEditingFee, setIsEditingFee] = useState(false);

  const { currency } = quote;
  const fee =
    (gradingFee && convertAmount(gradingFee, currency, rates)) ??
    DEFAULT_GRADING_FEE;
  const gains = listGradingGains(quote, grader, likelyRange, fee);
  if (gains.length === 0) {
    return (
      <RowGroup>
        <Row
          icon="scale-balance"
          label={t('result.grading.unknown')}
          description={t('result.grading.unknownMessage')}
        />
      </RowGroup>
    );
  }
  const breakEvenGrade = findBreakEvenGrade(gains);

  return (
    <>
      <RowGroup>
        <View style={styles.verdict}>
          <Icon name="scale-balance" size={26} color="accent" />
          <View style={styles.texts}>
            <Text role="heading" variant="bodyStrong">
              {breakEvenGrade === null
                ? t('result.grading.notWorthIt')
                : t('result.grading.worthIt', {
                    grade: format.formatNumber(breakEvenGrade),
                  })}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('result.grading.explanation')}
            </Text>
          </View>
        </View>
        {gains.map(({ grade, gain }) => (
          <Row
            key={grade}
            label={describeCondition({ grader, grade })}
            trailing={
              <Text
                variant="bodyStrong"
                isTabular
                color={gain > 0 ? 'positive' : 'negative'}
              >
                {format.formatSignedMoney({ amount: gain, currency })}
              </Text>
            }
          />
        ))}
        <Row
          label={t('result.grading.fee')}
          value={format.formatMoney({ amount: fee, currency })}
          onPress={() => setIsEditingFee(true)}
        />
      </RowGroup>
      <AmountSheet
        isVisible={isEditingFee}
        title={t('result.grading.fee')}
        label={t('result.grading.feeLabel')}
        hint={t('result.grading.feeHint')}
        amount={fee}
        currency={currency}
        onSave={value => updateScanSettings({ gradingFee: value })}
        onClose={() => setIsEditingFee(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  verdict: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  texts: { flex: 1 },
});
