import { useId } from 'react';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../../theme';
import { createLinePath, type Position } from './chartGeometry';

interface ChartPlotProps {
  width: number;
  height: number;
  line: Position[];
  dots: Position[];
  /** The index in `line` under the user's finger. */
  scrubIndex: number | null;
}

export const ChartPlot = ({
  width,
  height,
  line,
  dots,
  scrubIndex,
}: ChartPlotProps) => {
  const { colors } = useTheme();
  const gradientId = useId();
  const first = line[0];
  const last = line[line.length - 1];
  const marker = line[scrubIndex ?? line.length - 1] ?? last;
  const linePath = createLinePath(line);

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.26} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {line.length === 1 && (
        <Line
          x1={0}
          x2={last.x}
          y1={last.y}
          y2={last.y}
          stroke={colors.accent}
          strokeOpacity={0.4}
          strokeWidth={2}
          strokeDasharray="4 6"
        />
      )}
      <Path
        d={`${linePath}V${height}H${first.x}Z`}
        fill={`url(#${gradientId})`}
      />
      {dots.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={2.5}
          fill={colors.textSecondary}
          fillOpacity={0.55}
        />
      ))}
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.25}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {scrubIndex !== null && (
        <Line
          x1={marker.x}
          x2={marker.x}
          y1={0}
          y2={height}
          stroke={colors.textSecondary}
          strokeDasharray="3 3"
        />
      )}
      <Circle
        cx={marker.x}
        cy={marker.y}
        r={5}
        fill={colors.accent}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </Svg>
  );
};
