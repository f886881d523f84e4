import { useTranslation } from 'react-i18next';
import { Row, RowGroup, type IconName } from '../../components';
import type {
  Candidate,
  CardRef,
  Scan,
  Schemas,
} from '../../services/api/types';

const FLAG_ICONS: Record<Schemas['CardFlag'], IconName> = {
  rookie: 'star-circle-outline',
  autograph: 'draw',
  memorabilia: 'tshirt-crew-outline',
  insert: 'cards-outline',
  short_print: 'diamond-stone',
  parallel: 'palette-swatch-outline',
  serial: 'pound',
};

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
    {
      icon: 'factory' as const,
      label: t('result.details.manufacturer'),
      value: card.manufacturer,
    },
    {
      icon: 'certificate-outline' as const,
      label: t('result.certNumber'),
      value: slab?.certNumber ?? '',
    },
  ].filter(({ value }) => value !== '');

  return (
    <>
      {flags.length > 0 && (
        <RowGroup title={t('result.reasons.title')}>
          {flags.map(flag => (
            <Row
              key={flag}
              icon={FLAG_ICONS[flag]}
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
