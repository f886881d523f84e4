import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  InlineLink,
  NoSalesNotice,
  Surface,
  Text,
  TrendChip,
  ValueHeading,
} from '../../components';
import { useFormatters } from '../../i18n';
import { getGain, getItemValue, getSlab } from '../../portfolio/valuation';
import type { Money } from '../../services/api/types';
import { createOwnValue, createUpdate } from '../../services/sync/changes';
import type { LocalItem } from '../../services/sync/outbox';
import { useConversion } from '../../stores/portfolioHooks';
import { useCommitChangesOrThrow } from '../../stores/useCommitChanges';
import { MarketValuePanel } from './MarketValuePanel';

export const ItemValuePanel = ({ item }: { item: LocalItem }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const conversion = useConversion();
  const commitChangesOrThrow = useCommitChangesOrThrow();
  const { id: itemId, card, sale, valuation, ownValue } = item;
  const value = getItemValue(item, conversion);
  const gain = getGain(item, conversion);
  const gainChip = gain && <TrendChip gain={gain} show="both" />;

  if (value && sale) {
    return (
      <Surface>
        <ValueHeading
          caption={t('vault.detail.soldOn', { date: formatDate(sale.date) })}
          value={value}
        >
          {gainChip}
        </ValueHeading>
      </Surface>
    );
  }
  if (value && valuation) {
    return <MarketValuePanel item={item} value={value} />;
  }
  if (value && ownValue) {
    return (
      <Surface>
        <ValueHeading
          caption={`${ownValue.source ?? t('vault.value.own')} · ${formatDate(ownValue.date)}`}
          value={value}
          action={
            <InlineLink
              label={t('result.value.changeOwnValue')}
              onPress={() => navigation.navigate('EditItem', { itemId })}
            />
          }
        >
          {gainChip}
        </ValueHeading>
        <Text variant="caption" color="textSecondary">
          {t('vault.form.ownValueHint')}
        </Text>
      </Surface>
    );
  }
  const saveOwnValue = (money: Money | null) =>
    commitChangesOrThrow([
      createUpdate(itemId, { ownValue: money && createOwnValue(money) }),
    ]);
  return (
    <Surface>
      <NoSalesNotice
        card={card}
        slab={getSlab(item)}
        ownValue={null}
        onOwnValueChange={saveOwnValue}
      />
    </Surface>
  );
};
