import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components';
import type { Candidate, CardRef, Scan } from '../../services/api/types';

interface CardFactsProps {
  card: CardRef;
  slab?: Scan['slab'];
  candidate?: Candidate | null;
}

/** The manufacturer, the slab's certificate, and why each of the card's flags is set. */
export const CardFacts = ({ card, slab, candidate }: CardFactsProps) => {
  const { t } = useTranslation();
  const { flagReasons = [], memorabiliaKind } = candidate ?? {};
  const flags = [...new Set(flagReasons.map(({ flag }) => flag))];
  const facts = [
    { label: t('result.details.manufacturer'), value: card.manufacturer },
    { label: t('result.certNumber'), value: slab?.certNumber ?? '' },
  ].filter(({ value }) => value !== '');

  return (
    <>
      {flags.length > 0 && (
        <RowGroup title={t('result.reasons.title')}>
          {flags.map(flag => (
            <Row
              key={flag}
              label={
                flag === 'memorabilia' && memorabiliaKind
                  ? t(`result.reasons.memorabilia.${memorabiliaKind}`)
                  : t(`common.attributes.${flag}`)
              }
              description={flagReasons
                .filter(flagReason => flagReason.flag === flag)
                .map(({ reason }) => t(`result.reasons.sources.${reason}`))
                .join(' · ')}
            />
          ))}
        </RowGroup>
      )}
      {facts.length > 0 && (
        <RowGroup>
          {facts.map(fact => (
            <Row key={fact.label} {...fact} />
          ))}
        </RowGroup>
      )}
    </>
  );
};
