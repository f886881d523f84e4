import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components';
import type { Candidate } from '../../services/api/types';

/** Why each of the card's flags is set. */
export const FlagReasons = ({
  candidate: { flagReasons, memorabiliaKind },
}: {
  candidate: Candidate;
}) => {
  const { t } = useTranslation();
  const flags = [...new Set(flagReasons.map(({ flag }) => flag))];
  if (flags.length === 0) {
    return null;
  }
  return (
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
  );
};
