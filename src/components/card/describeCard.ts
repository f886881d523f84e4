import type { CardRef } from '../../services/api/types';

export const joinWords = (
  ...words: (string | number | null | undefined | false)[]
): string => words.filter(Boolean).join(' ');

/** Such as "2023-24 Panini Prizm". */
export const describeRelease = (
  card: Pick<CardRef, 'season' | 'year' | 'set'>,
): string => joinWords(card.season || card.year, card.set);

/** Such as "2015-16 Upper Deck Young Guns #201". */
export const describeCard = (card: CardRef): string =>
  joinWords(
    describeRelease(card),
    card.subset,
    card.cardNumber && `#${card.cardNumber}`,
  );

/** Such as "42/199", or "/199" when the copy's own number is unknown. */
export const describeSerial = (card: CardRef): string | null =>
  card.serialTotal === null
    ? null
    : `${card.serialNumber ?? ''}/${card.serialTotal}`;
