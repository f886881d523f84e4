import type { Sport } from '../services/api/types';
import type { LocalItem } from '../services/sync/outbox';
import { getItemValue, type Conversion } from './valuation';

export const SORT_ORDERS = ['value', 'addedAt', 'player'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface ItemFilter {
  query: string;
  sport: Sport | null;
  folder: string | null;
  tag: string | null;
}

export const EMPTY_FILTER: ItemFilter = {
  query: '',
  sport: null,
  folder: null,
  tag: null,
};

/** Lower case without accents, dots or apostrophes, so that "doncic" finds "Dončić". */
const foldText = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'’#]/g, '')
    .toLowerCase();

// Items are immutable, so each one's text is folded once, not at every keystroke.
const searchTexts = new WeakMap<LocalItem, string>();

const getSearchText = (item: LocalItem) => {
  let text = searchTexts.get(item);
  if (text === undefined) {
    const { card, grader, grade, certNumber, folder, tags, notes } = item;
    const cardTexts = [
      card.player,
      card.team,
      card.season ?? card.year,
      card.set,
      card.subset,
      card.cardNumber,
      card.parallel,
    ];
    text = foldText(
      [...cardTexts, grader, grade, certNumber, folder, ...tags, notes].join(
        ' ',
      ),
    );
    searchTexts.set(item, text);
  }
  return text;
};

export const filterItems = (
  items: LocalItem[],
  { query, sport, folder, tag }: ItemFilter,
): LocalItem[] => {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return items.filter(
    item =>
      (sport === null || item.card.sport === sport) &&
      (folder === null || item.folder === folder) &&
      (tag === null || item.tags.includes(tag)) &&
      words.every(word => getSearchText(item).includes(word)),
  );
};

/** Ascending keys: the most valuable, the newest, or the first in the alphabet comes first. */
const SORT_KEYS: Record<
  SortOrder,
  (item: LocalItem, conversion: Conversion) => number | string
> = {
  value: (item, conversion) => -(getItemValue(item, conversion)?.amount ?? -1),
  addedAt: item => -Date.parse(item.addedAt),
  player: item => foldText(item.card.player),
};

export const sortItems = (
  items: LocalItem[],
  order: SortOrder,
  conversion: Conversion,
): LocalItem[] =>
  items
    .map(item => ({ item, key: SORT_KEYS[order](item, conversion) }))
    .sort((first, second) =>
      first.key < second.key ? -1 : Number(first.key > second.key),
    )
    .map(({ item }) => item);

/** Groups in alphabetical order. An item belongs to each group that `getNames` returns. */
export const groupItems = <Name extends string>(
  items: LocalItem[],
  getNames: (item: LocalItem) => Name[],
): [Name, LocalItem[]][] => {
  const groups = new Map<Name, LocalItem[]>();
  for (const item of items) {
    for (const name of getNames(item)) {
      const group = groups.get(name) ?? [];
      group.push(item);
      groups.set(name, group);
    }
  }
  return [...groups].sort(([first], [second]) => first.localeCompare(second));
};

export const getFolderNames = ({ folder }: LocalItem): string[] =>
  folder === null ? [] : [folder];
