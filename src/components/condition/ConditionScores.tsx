import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n';
import { findRowAtGrade } from '../../pricing/gradingGain';
import type { ConditionEstimate, PriceQuote } from '../../services/api/types';
import { useScanSettings } from '../../stores/hooks';
import { spacing } from '../../theme';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { useDescribeCondition } from '../value/useDescribeCondition';
import { describeConditionNote } from './describeConditionNote';
import { GradeRing } from './GradeRing';

interface ConditionScoresProps {
  estimate: ConditionEstimate;
  quote: PriceQuote | undefined;
}

export const ConditionScores = ({ estimate, quote }: ConditionScoresProps) => {
  const { t } = useTranslation();
  const { formatNumber, formatRoundedMoney } = useFormatters();
  const describeCondition = useDescribeCondition();
  const grader = useScanSettings(settings => settings.grader);
  const { estGrade, likelyRange } = estimate;
  const row =
    quote && estGrade !== null
      ? findRowAtGrade(quote, grader, estGrade)
      : undefined;

  return (
    <RowGroup>
      <View style={styles.summary}>
        <GradeRing grade={estGrade} />
        <View style={styles.texts}>
          <Text role="heading" variant="bodyStrong">
            {t('result.condition.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {likelyRange
              ? t('result.condition.likelyRange', {
                  low: formatNumber(likelyRange.low),
                  high: formatNumber(likelyRange.high),
                })
              : t('result.condition.noGrade')}
          </Text>
          {row?.value && (
            <Text variant="caption" color="textSecondary">
              {t(
                row.value.isEstimate
                  ? 'result.condition.estimatedValue'
                  : 'result.condition.value',
                {
                  amount: formatRoundedMoney({
                    amount: row.value.mid,
                    currency: row.value.currency,
                  }),
                  condition: describeCondition(row),
                },
              )}
            </Text>
          )}
        </View>
      </View>
      {estimate.notes.map(note => {
        const score = estimate[note.aspect];
        return (
          <Row
            key={note.aspect}
            label={t(`result.condition.aspects.${note.aspect}`)}
            description={describeConditionNote(t, note)}
            trailing={
              score === null ? (
                <Text
                  variant="caption"
                  color="textSecondary"
                  align="right"
                  style={styles.unmeasured}
                >
                  {t('result.condition.notMeasurable')}
                </Text>
              ) : (
                <Text variant="subheading" isTabular>
                  {formatNumber(score)}
                </Text>
              )
            }
          />
        );
      })}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  texts: { flex: 1 },
  unmeasured: { maxWidth: '40%' },
});
