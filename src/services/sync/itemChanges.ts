import uuid from 'react-native-uuid';
import type { ItemChange } from '../api/types';
import { getItemFields } from './changes';
import type { OutboxEntry } from './outbox';
import type { Replica } from './vaultStorage';

/** Includes the entry's card, which a restore may have removed from the server. */
export const toItemChange = (entry: OutboxEntry): ItemChange => {
  const { changeId, itemId, kind, fields } = entry;
  const change = { changeId, itemId, kind, fields };
  if (entry.kind === 'delete') {
    return change;
  }
  return {
    ...change,
    card: entry.kind === 'create' ? entry.draft.card : entry.card,
  };
};

/** One change per item of a replica whose `cursor` a restore has removed from the server. */
export const createResends = ({ chunks, cursor }: Replica): ItemChange[] =>
  chunks.flat().map(item => ({
    changeId: uuid.v4(),
    itemId: item.id,
    kind: 'resend',
    fields: getItemFields(item),
    card: item.card,
    lostCursor: cursor,
  }));
