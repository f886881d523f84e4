import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CardRef } from '../../services/api/types';
import { Chip, ChipRow } from '../Chip';
import { describeSerial } from './describeCard';

interface AttributeChipsProps {
  card: CardRef;
  /** Further chips, after the card's own. */
  children?: ReactNode;
}

export const AttributeChips = ({ card, children }: AttributeChipsProps) => {
  const { t } = useTranslation();
  const serial = describeSerial(card);
  return (
    <ChipRow>
      {card.rookie && (
        <Chip tone="highlight" label={t('common.attributes.rookie')} />
      )}
      {card.autograph && (
        <Chip tone="highlight" label={t('common.attributes.autograph')} />
      )}
      {card.memorabilia && (
        <Chip tone="highlight" label={t('common.attributes.memorabilia')} />
      )}
      {card.shortPrint && (
        <Chip tone="highlight" label={t('common.attributes.short_print')} />
      )}
      {card.insert && <Chip label={t('common.attributes.insert')} />}
      {card.parallel ? <Chip label={card.parallel} /> : null}
      {serial !== null && <Chip tone="highlight" label={serial} />}
      {children}
    </ChipRow>
  );
};
