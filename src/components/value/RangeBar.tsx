import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createStyles, radius, useTheme } from '../../theme';

const TRACK_HEIGHT = 8;
const MARKER_SIZE = 16;

interface RangeBarProps {
  low: number;
  mid: number;
  high: number;
}

/** Marks where `mid` lies between `low` and `high`. */
export const RangeBar = ({ low, mid, high }: RangeBarProps) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  const position = high > low ? (mid - low) / (high - low) : 0.5;
  return (
    <View aria-hidden style={styles.bar}>
      <Svg width="100%" height={TRACK_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.12} />
            <Stop
              offset={position}
              stopColor={colors.accent}
              stopOpacity={0.85}
            />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0.12} />
          </LinearGradient>
        </Defs>
        <Rect
          width="100%"
          height={TRACK_HEIGHT}
          rx={TRACK_HEIGHT / 2}
          fill={`url(#${gradientId})`}
        />
      </Svg>
      <View
        style={[
          styles.marker,
          { left: `${position * 100}%`, marginLeft: -position * MARKER_SIZE },
        ]}
      />
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  bar: { height: MARKER_SIZE, justifyContent: 'center' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
