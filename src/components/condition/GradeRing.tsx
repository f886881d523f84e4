import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useFormatters } from '../../i18n';
import { useTheme } from '../../theme';
import { Text } from '../Text';

const SIZE = 62;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MAX_GRADE = 10;
const MIN_HIGH_GRADE = 7;

export const GradeRing = ({ grade }: { grade: number | null }) => {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const circle = {
    cx: SIZE / 2,
    cy: SIZE / 2,
    r: RADIUS,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.arc}>
        <Circle {...circle} stroke={colors.border} />
        {grade !== null && (
          <Circle
            {...circle}
            stroke={
              grade >= MIN_HIGH_GRADE ? colors.positive : colors.highlight
            }
            strokeDasharray={[
              (CIRCUMFERENCE * grade) / MAX_GRADE,
              CIRCUMFERENCE,
            ]}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <Text variant="heading" maxFontSizeMultiplier={1.3}>
        {grade === null ? '–' : formatNumber(grade)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
