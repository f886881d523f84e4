import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { useFormatters } from '../../i18n';
import { usePlatform } from '../../services/platform';
import {
  createProjection,
  findNearestIndex,
  type ChartPoint,
} from './chartGeometry';
import { ChartPlot } from './ChartPlot';
import { DateAxis } from './DateAxis';

export type { ChartPoint };

interface ValueChartProps {
  /** Oldest first. Nothing is drawn without a point. */
  points: ChartPoint[];
  /** Single sales, drawn as dots around the line. */
  dots?: ChartPoint[];
  currency: string;
  height?: number;
  showDateAxis?: boolean;
  /** Called with the point under the user's finger, and with null when it lifts. */
  onScrub?(point: ChartPoint | null): void;
}

const useSummary = (points: ChartPoint[], currency: string) => {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const formatAmount = (amount: number) => formatMoney({ amount, currency });
  const values = points.map(({ value }) => value);
  const [first, last] = [points[0], points[points.length - 1]];
  return t('vault.chartSummary', {
    startValue: formatAmount(first.value),
    startDate: formatDate(first.time),
    endValue: formatAmount(last.value),
    endDate: formatDate(last.time),
    low: formatAmount(Math.min(...values)),
    high: formatAmount(Math.max(...values)),
  });
};

export const ValueChart = (props: ValueChartProps) =>
  props.points.length === 0 ? null : <Chart {...props} />;

const Chart = ({
  points,
  dots = [],
  currency,
  height = 110,
  showDateAxis = false,
  onScrub,
}: ValueChartProps) => {
  const { haptics } = usePlatform();
  const [width, setWidth] = useState(0);
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const allPoints = [...points, ...dots];
  const times = allPoints.map(({ time }) => time);
  const project = createProjection(allPoints, width, height);
  const line = points.map(project);

  const scrub = ({ nativeEvent }: GestureResponderEvent) => {
    const index = findNearestIndex(line, nativeEvent.locationX);
    if (index !== scrubIndex) {
      // A first touch may turn out to be a scroll.
      if (scrubIndex !== null) {
        haptics.trigger('selection');
      }
      setScrubIndex(index);
      onScrub?.(points[index]);
    }
  };
  const endScrub = () => {
    setScrubIndex(null);
    onScrub?.(null);
  };

  return (
    <View accessible role="img" aria-label={useSummary(points, currency)}>
      <View
        pointerEvents="box-only"
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() =>
          onScrub !== undefined && points.length > 1
        }
        onResponderGrant={scrub}
        onResponderMove={scrub}
        onResponderRelease={endScrub}
        onResponderTerminate={endScrub}
      >
        {width > 0 && (
          <ChartPlot
            width={width}
            height={height}
            line={line}
            dots={dots.map(project)}
            scrubIndex={scrubIndex}
          />
        )}
      </View>
      {showDateAxis && (
        <DateAxis startTime={Math.min(...times)} endTime={Math.max(...times)} />
      )}
    </View>
  );
};
