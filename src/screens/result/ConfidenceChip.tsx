import { useTranslation } from 'react-i18next';
import { Chip } from '../../components';
import { useFormatters } from '../../i18n';

export const MIN_CERTAIN_CONFIDENCE = 0.6;
// An estimate never claims certainty.
const MAX_PERCENT = 99;

export const ConfidenceChip = ({ confidence }: { confidence: number }) => {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  // Rounded down, so that 0.597 does not read as the 60% that counts as identified.
  const percent = Math.min(MAX_PERCENT, Math.floor(confidence * 100 + 1e-9));
  const label = t(percent < 1 ? 'result.tinyConfidence' : 'result.confidence', {
    percent: formatPercent(Math.max(1, percent) / 100),
  });
  return confidence >= MIN_CERTAIN_CONFIDENCE ? (
    <Chip tone="positive" icon="check-decagram" label={label} />
  ) : (
    <Chip tone="highlight" label={label} />
  );
};
