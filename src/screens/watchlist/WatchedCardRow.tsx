import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardRow, Icon, PriceLabel, Text, Touchable } from '../../components';
import { useFormatters } from '../../i18n';
import type { WatchedCard } from '../../services/api/types';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { WatchButton } from './WatchButton';

interface WatchedCardRowProps {
  watched: WatchedCard;
  onEditTarget(): void;
}

export const WatchedCardRow = ({
  watched: { card, price, target, isReached, crossing },
  onEditTarget,
}: WatchedCardRowProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatMoney, formatRelativeTime } = useFormatters();
  const isHighlighted = isReached || crossing !== null;
  const color = isHighlighted ? 'positive' : target ? 'text' : 'accent';

  return (
    <>
      <CardRow
        card={card}
        trailing={<PriceLabel price={price} />}
        onPress={() => navigation.navigate('Result', { card })}
      />
      <View style={styles.actions}>
        <Touchable
          accessibilityHint={t('watchlist.target.edit', {
            player: card.player,
          })}
          onPress={onEditTarget}
          style={[styles.target, isHighlighted && styles.reached]}
        >
          <Icon
            name={
              isHighlighted
                ? 'check-circle'
                : target
                  ? 'bell-outline'
                  : 'bell-plus-outline'
            }
            size={18}
            color={color}
          />
          <View style={styles.texts}>
            <Text variant="captionStrong" color={color}>
              {target
                ? t(`watchlist.target.${target.direction}`, {
                    price: formatMoney(target),
                  })
                : t('watchlist.target.set')}
            </Text>
            {crossing && (
              <Text variant="small" color={color}>
                {t('watchlist.target.reached', {
                  price: formatMoney(crossing),
                })}
                {' · '}
                {formatRelativeTime(crossing.crossedAt)}
              </Text>
            )}
          </View>
        </Touchable>
        <WatchButton card={card} />
      </View>
    </>
  );
};

const useStyles = createStyles(({ colors }) => ({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: spacing.md,
  },
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.background,
  },
  reached: { backgroundColor: colors.positiveSubtle },
  texts: { flex: 1 },
}));
