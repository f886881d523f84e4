import uuid from 'react-native-uuid';
import { toIsoDate } from '../../portfolio/dates';
import type { CardRef, ItemFields, Money, Schemas } from '../api/types';
import type { LocalChange, LocalItem } from './outbox';

export interface NewCard extends Pick<
  ItemFields,
  'scanId' | 'quantity' | 'folder' | 'ownValue'
> {
  card: CardRef;
  slab?:
    | (Pick<Schemas['Slab'], 'grader' | 'grade'> &
        Pick<ItemFields, 'certNumber'>)
    | null;
  imageUrl?: string | null;
  /** A local file, which the Vault copies. */
  photoUri?: string | null;
  /** Shown until the server has priced the item. */
  unitValue?: Money | null;
}

export const getItemFields = (item: LocalItem): ItemFields => {
  /* eslint-disable @typescript-eslint/no-unused-vars -- the server derives these fields */
  const {
    id,
    card,
    imageUrl,
    thumbnailUrl,
    valuation,
    lastPricedAt,
    isValuationStale,
    ...fields
  } = item;
  /* eslint-enable @typescript-eslint/no-unused-vars */
  return fields;
};

const createInsertion = (draft: LocalItem): LocalChange => ({
  kind: 'create',
  itemId: draft.id,
  fields: getItemFields(draft),
  draft,
});

const getCopyAttributes = (card: CardRef): LocalItem['attributes'] => ({
  rookie: card.rookie,
  autograph: card.autograph,
  memorabilia: card.memorabilia,
  insert: card.insert,
  shortPrint: card.shortPrint,
  serialNumber: card.serialNumber,
  serialTotal: card.serialTotal,
});

export const createAddition = ({
  card,
  slab,
  ...details
}: NewCard): LocalChange => {
  const now = new Date().toISOString();
  return createInsertion({
    id: uuid.v4(),
    card,
    cardRefId: card.id,
    attributes: getCopyAttributes(card),
    scanId: details.scanId ?? null,
    quantity: details.quantity ?? 1,
    folder: details.folder ?? null,
    ownValue: details.ownValue ?? null,
    condition: slab ? 'graded' : 'raw',
    grader: slab?.grader ?? null,
    grade: slab?.grade ?? null,
    certNumber: slab?.certNumber ?? null,
    purchasePrice: null,
    sale: null,
    tags: [],
    notes: '',
    addedAt: now,
    imageUrl: details.imageUrl ?? null,
    thumbnailUrl: null,
    valuation: details.unitValue ?? null,
    lastPricedAt: now,
  });
};

export const createUpdate = (
  itemId: string,
  fields: ItemFields,
): LocalChange => ({ kind: 'update', itemId, fields });

export const createCardCorrection = (
  itemId: string,
  card: CardRef,
): LocalChange => ({
  kind: 'update',
  itemId,
  fields: { cardRefId: card.id, attributes: getCopyAttributes(card) },
  card,
});

export const createDeletion = (itemId: string): LocalChange => ({
  kind: 'delete',
  itemId,
});

/** Selling some of an item's copies splits them off into an item of their own. */
export const createSale = (
  item: LocalItem,
  sale: LocalItem['sale'],
  soldQuantity: number,
): LocalChange[] =>
  soldQuantity === item.quantity
    ? [createUpdate(item.id, { sale })]
    : [
        createInsertion({
          ...item,
          id: uuid.v4(),
          sale,
          quantity: soldQuantity,
        }),
        createUpdate(item.id, { quantity: item.quantity - soldQuantity }),
      ];

/** A value that the owner typed today. */
export const createOwnValue = (value: Money): LocalItem['ownValue'] => ({
  ...value,
  source: null,
  date: toIsoDate(Date.now()),
});
