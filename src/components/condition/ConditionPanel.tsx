import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePriceQuote } from '../../queries/prices';
import { useScan } from '../../queries/scans';
import type { Scan } from '../../services/api/types';
import { useIsPro } from '../../stores/hooks';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { ConditionScores } from './ConditionScores';
import { GradingGainPanel } from './GradingGainPanel';

interface ConditionPanelProps {
  scanId: string;
  cardId: string;
  /** Shown until, or unless, the server answers. */
  storedScan?: Scan | null;
}

/** A scan's condition estimate and grading gain, or their upsell. Empty for a slab. */
export const ConditionPanel = ({
  scanId,
  cardId,
  storedScan,
}: ConditionPanelProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const scan = useScan(scanId, storedScan);
  const { data: quote } = usePriceQuote(cardId);

  if (!scan?.hasConditionEstimate) {
    return null;
  }
  if (!isPro) {
    return (
      <RowGroup>
        <Row
          icon="magnify-scan"
          label={t('result.condition.title')}
          description={t('result.condition.upsell')}
          trailing={
            <Chip
              tone="highlight"
              icon="crown"
              label={t('result.condition.pro')}
            />
          }
          onPress={() => navigation.navigate('Paywall', { reason: 'feature' })}
        />
      </RowGroup>
    );
  }
  const estimate = scan.conditionEstimate;
  return (
    estimate && (
      <>
        <ConditionScores estimate={estimate} quote={quote} />
        {quote && estimate.likelyRange && (
          <GradingGainPanel quote={quote} likelyRange={estimate.likelyRange} />
        )}
      </>
    )
  );
};
