import { useFormatters } from '../../i18n';
import type { Gain } from '../../portfolio/valuation';
import { Chip } from '../Chip';
import { Text, type TextProps } from '../Text';

const TRENDS = {
  up: { icon: 'trending-up', tone: 'positive', color: 'positive' },
  down: { icon: 'trending-down', tone: 'negative', color: 'negative' },
  flat: { icon: 'trending-neutral', tone: 'neutral', color: 'textSecondary' },
} as const;

const getTrend = ({ amount }: Pick<Gain, 'amount'>) => {
  if (amount === 0) {
    return TRENDS.flat;
  }
  return amount > 0 ? TRENDS.up : TRENDS.down;
};

interface TrendProps {
  gain: Omit<Gain, 'ratio'> & Partial<Gain>;
  /** A gain without a ratio always shows its amount. */
  show?: 'percent' | 'amount' | 'both';
}

/** The sign carries the direction, so that colour is never the only cue. */
const useTrendLabel = ({ gain, show = 'percent' }: TrendProps) => {
  const { formatSignedMoney, formatSignedPercent } = useFormatters();
  const amount = formatSignedMoney(gain);
  if (typeof gain.ratio !== 'number' || show === 'amount') {
    return amount;
  }
  const percent = formatSignedPercent(gain.ratio);
  return show === 'both' ? `${amount} · ${percent}` : percent;
};

export const TrendChip = (props: TrendProps) => {
  const { icon, tone } = getTrend(props.gain);
  return <Chip icon={icon} tone={tone} label={useTrendLabel(props)} />;
};

export const TrendText = ({
  variant = 'caption',
  ...props
}: TrendProps & Pick<TextProps, 'variant'>) => (
  <Text variant={variant} color={getTrend(props.gain).color} isTabular>
    {useTrendLabel(props)}
  </Text>
);
