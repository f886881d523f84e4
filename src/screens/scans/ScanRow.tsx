import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  CardRow,
  Chip,
  IconButton,
  PhotoRow,
  QuoteLabel,
  SlabChip,
} from '../../components';
import type { BatchGroup } from '../../stores/scans/batch';
import { useScanImage } from '../../stores/scans/hooks';
import {
  getConfirmedCard,
  isWaiting,
  type ScanEntry,
} from '../../stores/scans/scanEntry';
import { useDescribeScan } from './useDescribeScan';

interface ScanRowProps {
  entry: ScanEntry;
  /** The identical cards that the row stands for, `entry` among them. */
  group?: BatchGroup;
  isNew?: boolean;
  onRemove(): void;
}

/** A scan in any state. It opens Result. */
export const ScanRow = ({
  entry,
  group,
  isNew = false,
  onRemove,
}: ScanRowProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, status } = useDescribeScan(entry);
  const card = getConfirmedCard(entry);
  const quantity = group?.entries.length ?? 1;
  const slab = entry.scan?.slab;
  const rowProps = {
    imageSource: useScanImage(entry),
    onPress: () => navigation.navigate('Result', { scanId: entry.id }),
    action: (
      <IconButton
        icon={quantity > 1 ? 'minus-circle-outline' : 'close'}
        size={20}
        color="textSecondary"
        label={t(quantity > 1 ? 'scan.scans.removeCopy' : 'scan.scans.remove', {
          name: title,
        })}
        onPress={onRemove}
      />
    ),
  };

  if (card === null) {
    return (
      <PhotoRow
        {...rowProps}
        title={title}
        subtitle={status ?? ''}
        subtitleColor={isWaiting(entry) ? 'textSecondary' : 'highlight'}
      />
    );
  }
  return (
    <CardRow
      {...rowProps}
      card={card}
      chips={
        <>
          {slab && <SlabChip slab={slab} />}
          {quantity > 1 && <Chip tone="positive" label={`×${quantity}`} />}
          {isNew && <Chip tone="positive" label={t('scan.scans.new')} />}
        </>
      }
      trailing={
        <QuoteLabel
          cardId={card.id}
          slab={slab}
          ownValue={(group ?? entry).ownValue}
          quantity={quantity}
        />
      }
    />
  );
};
