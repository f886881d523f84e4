import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, RowGroup, SPORT_ICONS } from '../../components';
import { useFormatters } from '../../i18n';
import { groupItems } from '../../portfolio/listing';
import { getTotals } from '../../portfolio/valuation';
import type { LocalItem } from '../../services/sync/outbox';
import { useConversion } from '../../stores/portfolioHooks';
import { radius, spacing, sportGradients } from '../../theme';
import { useDescribeGroup } from './useDescribeGroup';

const BAR_HEIGHT = 12;

/** Each sport's share of the value. Shows nothing for a single sport. */
export const SportBreakdown = ({ items }: { items: LocalItem[] }) => {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const conversion = useConversion();
  const describeGroup = useDescribeGroup();
  const groups = useMemo(
    () =>
      groupItems(items, ({ card }) => [card.sport])
        .map(([sport, sportItems]) => ({
          sport,
          sportItems,
          amount: getTotals(sportItems, conversion).value.amount,
          backgroundColor: sportGradients[sport][0],
        }))
        .filter(({ amount }) => amount > 0)
        .sort((first, second) => second.amount - first.amount),
    [items, conversion],
  );
  if (groups.length < 2) {
    return null;
  }

  const total = groups.reduce((sum, { amount }) => sum + amount, 0);
  return (
    <RowGroup title={t('vault.filters.sport.title')}>
      <View aria-hidden style={styles.bar}>
        {groups.map(({ sport, amount, backgroundColor }) => (
          <View key={sport} style={{ flex: amount / total, backgroundColor }} />
        ))}
      </View>
      {groups.map(({ sport, sportItems, amount, backgroundColor }) => (
        <Row
          key={sport}
          icon={SPORT_ICONS[sport]}
          label={t(`common.sports.${sport}`)}
          description={describeGroup(sportItems)}
          value={formatPercent(amount / total)}
          trailing={<View style={[styles.swatch, { backgroundColor }]} />}
        />
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    gap: spacing.xxs,
    margin: spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.full,
  },
  swatch: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radius.full },
});
