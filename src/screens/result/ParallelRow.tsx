import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  describeSerial,
  Icon,
  joinWords,
  PriceLabel,
  Text,
  Touchable,
} from '../../components';
import type { PricedCard } from '../../services/api/types';
import { sizes, spacing } from '../../theme';

interface ParallelRowProps extends PricedCard {
  isSelected: boolean;
  onPress(): void;
}

export const ParallelRow = ({
  card,
  price,
  isSelected,
  onPress,
}: ParallelRowProps) => {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong">
          {joinWords(
            card.parallel ?? t('common.attributes.base'),
            describeSerial(card),
          )}
        </Text>
        {card.shortPrint && (
          <Text variant="caption" color="highlight">
            {t('common.attributes.short_print')}
          </Text>
        )}
      </View>
      <View style={styles.price}>
        <PriceLabel price={price} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  price: { maxWidth: '45%', alignItems: 'flex-end' },
});
