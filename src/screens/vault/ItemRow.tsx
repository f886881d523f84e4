import { useNavigation } from '@react-navigation/native';
import { memo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CardRow,
  Chip,
  SlabChip,
  TrendText,
  ValueLabel,
} from '../../components';
import { useFormatters } from '../../i18n';
import type { PeriodDays } from '../../portfolio/history';
import { getPriceMovement } from '../../portfolio/movement';
import { getItemValue, getSlab, isEstimate } from '../../portfolio/valuation';
import type { LocalItem } from '../../services/sync/outbox';
import { useConnectivity } from '../../stores/hooks';
import { useConversion } from '../../stores/portfolioHooks';
import { useItemImage } from '../../stores/useItemImage';

interface ItemRowProps extends Omit<ComponentProps<typeof CardRow>, 'card'> {
  item: LocalItem;
}

/** A Vault item in any list. It opens Card detail. */
export const ItemRow = ({ item, ...rowProps }: ItemRowProps) => {
  const navigation = useNavigation();
  const slab = getSlab(item);
  return (
    <CardRow
      card={item.card}
      imageSource={useItemImage(item.id)}
      chips={
        <>
          {slab && <SlabChip slab={slab} />}
          {item.quantity > 1 && <Chip label={`×${item.quantity}`} />}
        </>
      }
      onPress={() => navigation.navigate('CardDetail', { itemId: item.id })}
      {...rowProps}
    />
  );
};

interface ItemValueProps {
  item: LocalItem;
  periodDays: PeriodDays;
}

const ItemValue = ({ item, periodDays }: ItemValueProps) => {
  const { t } = useTranslation();
  const conversion = useConversion();
  const movement = getPriceMovement(item, periodDays, conversion);
  const ownValueLabel = item.ownValue?.source ?? t('vault.value.own');
  const salesLabel = isEstimate(item) ? t('vault.value.estimate') : undefined;

  return (
    <>
      <ValueLabel
        value={getItemValue(item, conversion)}
        caption={item.valuation ? salesLabel : ownValueLabel}
      />
      {movement !== null && movement.amount !== 0 && (
        <TrendText gain={movement} />
      )}
    </>
  );
};

interface HeldItemRowProps extends ItemValueProps {
  onShowActions(item: LocalItem): void;
}

export const HeldItemRow = memo(
  ({ item, periodDays, onShowActions }: HeldItemRowProps) => {
    const { t } = useTranslation();
    const { formatRelativeTime } = useFormatters();
    const isOnline = useConnectivity(state => state.isOnline);
    const pricedNote =
      !isOnline && item.valuation
        ? t('vault.value.priced', {
            time: formatRelativeTime(item.lastPricedAt),
          })
        : undefined;
    return (
      <ItemRow
        item={item}
        trailing={<ItemValue item={item} periodDays={periodDays} />}
        footnote={pricedNote}
        onLongPress={() => onShowActions(item)}
        accessibilityActions={[
          { name: 'longpress', label: t('vault.actions.label') },
        ]}
        onAccessibilityAction={() => onShowActions(item)}
      />
    );
  },
);
