import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CardHeader,
  Chip,
  ConditionPanel,
  Disclaimer,
  GradedTable,
  Header,
  IconButton,
  Row,
  RowGroup,
  Screen,
  showToast,
  SlabChip,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { getSlab } from '../../portfolio/valuation';
import { getErrorCode } from '../../services/api/apiError';
import { createUpdate } from '../../services/sync/changes';
import type { LocalItem } from '../../services/sync/outbox';
import { useStores } from '../../stores/hooks';
import { useItem } from '../../stores/portfolioHooks';
import { useCommitChanges } from '../../stores/useCommitChanges';
import { useItemImage } from '../../stores/useItemImage';
import { CardFacts } from '../result/CardFacts';
import { DeleteItemDialog } from './DeleteItemDialog';
import { ItemValuePanel } from './ItemValuePanel';
import { MissingItem } from './MissingItem';
import { OwnershipRows } from './OwnershipRows';
import { SaleSheet } from './SaleSheet';

type ScreenProps = RootScreenProps<'CardDetail'>;

const usePriceRefresh = (itemId: string) => {
  const { t } = useTranslation();
  const { sync, queryClient } = useStores();
  return useMutation({
    mutationFn: () => sync.getState().refreshPrices([itemId]),
    onSuccess: isSynced => {
      queryClient.invalidateQueries({ queryKey: ['prices'] });
      if (isSynced) {
        showToast(t('vault.detail.refreshed'));
      } else {
        showToast(t('errors.unexpected'), 'error');
      }
    },
    onError: error => showToast(t(`errors.${getErrorCode(error)}`), 'error'),
  });
};

export const CardDetailScreen = ({ navigation, route }: ScreenProps) => {
  const item = useItem(route.params.itemId);
  return item ? (
    <CardDetail item={item} navigation={navigation} />
  ) : (
    <MissingItem />
  );
};

const CardDetail = ({
  item,
  navigation,
}: { item: LocalItem } & Pick<ScreenProps, 'navigation'>) => {
  const { t } = useTranslation();
  const commitChanges = useCommitChanges();
  const imageSource = useItemImage(item.id);
  const refresh = usePriceRefresh(item.id);
  const [dialog, setDialog] = useState<'delete' | 'sale' | null>(null);
  const { id: itemId, card, sale, scanId } = item;
  const slab = getSlab(item);
  const openEditor = () => navigation.navigate('EditItem', { itemId });

  const actions = (
    <>
      {!sale && (
        <IconButton
          icon="refresh"
          color="textSecondary"
          label={t('vault.detail.refresh')}
          isDisabled={refresh.isPending}
          onPress={refresh.mutate}
        />
      )}
      <IconButton
        icon="pencil-outline"
        color="textSecondary"
        label={t('common.actions.edit')}
        onPress={openEditor}
      />
      <IconButton
        icon="trash-can-outline"
        color="textSecondary"
        label={t('common.actions.delete')}
        onPress={() => setDialog('delete')}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={t('vault.detail.title')}
          scrolledTitle={card.player}
          actions={actions}
        />
      }
    >
      <CardHeader card={card} imageSource={imageSource}>
        {slab && <SlabChip slab={slab} />}
        {sale && <Chip tone="neutral" label={t('vault.sale.sold')} />}
      </CardHeader>
      <ItemValuePanel item={item} />
      <OwnershipRows item={item} onEdit={openEditor} />
      <RowGroup>
        <Row
          icon="cash-check"
          label={t(sale ? 'vault.sale.edit' : 'vault.sale.title')}
          onPress={() => setDialog('sale')}
        />
        {sale && (
          <Row
            icon="undo"
            label={t('vault.sale.undo')}
            onPress={() =>
              commitChanges(
                [createUpdate(itemId, { sale: null })],
                t('vault.sale.undone'),
              )
            }
          />
        )}
        <Row
          icon="card-text-outline"
          label={t('vault.detail.correctCard')}
          onPress={() => navigation.navigate('CorrectCard', { itemId })}
        />
      </RowGroup>
      <GradedTable card={card} slab={slab} />
      {scanId !== null && slab === null && (
        <ConditionPanel scanId={scanId} cardId={card.id} />
      )}
      <CardFacts card={card} />
      <Disclaimer />
      {dialog === 'sale' && (
        <SaleSheet item={item} onClose={() => setDialog(null)} />
      )}
      {dialog === 'delete' && (
        <DeleteItemDialog
          item={item}
          onClose={() => setDialog(null)}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
};
