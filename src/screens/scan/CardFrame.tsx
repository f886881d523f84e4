import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CARD_ASPECT_RATIO, spacing, useTheme } from '../../theme';

const STROKE_WIDTH = 4;
const OUTLINE_WIDTH = STROKE_WIDTH + 2;
const CORNER_RADIUS = 18;
const ARM_LENGTH = 26;

const buildCornersPath = (width: number, height: number): string => {
  const inset = OUTLINE_WIDTH / 2;
  const corners = [
    [inset, inset, 1, 1],
    [width - inset, inset, -1, 1],
    [width - inset, height - inset, -1, -1],
    [inset, height - inset, 1, -1],
  ];
  return corners
    .map(
      ([x, y, xSign, ySign]) =>
        `M${x} ${y + ySign * (CORNER_RADIUS + ARM_LENGTH)}v${-ySign * ARM_LENGTH}` +
        `Q${x} ${y} ${x + xSign * CORNER_RADIUS} ${y}h${xSign * ARM_LENGTH}`,
    )
    .join('');
};

/** The largest card-shaped guide that fits the free space. It turns green on a steady card. */
export const CardFrame = ({ isSteady }: { isSteady: boolean }) => {
  const { colors } = useTheme();
  const [space, setSpace] = useState({ width: 0, height: 0 });
  const width = Math.min(
    space.width - 2 * spacing.xl,
    space.height * CARD_ASPECT_RATIO,
  );
  const height = width / CARD_ASPECT_RATIO;
  const corners = {
    d: buildCornersPath(width, height),
    fill: 'none',
    strokeLinecap: 'round',
  } as const;
  return (
    <View
      // A tap on the card must reach the camera, which focuses there.
      pointerEvents="none"
      style={styles.space}
      onLayout={event => setSpace(event.nativeEvent.layout)}
    >
      {width > 0 && (
        <View aria-hidden testID="card-frame" style={styles.frame}>
          <Svg width={width} height={height}>
            {/* The dark outline keeps the frame visible on a white table. */}
            <Path
              {...corners}
              stroke={colors.scrim}
              strokeOpacity={0.5}
              strokeWidth={OUTLINE_WIDTH}
            />
            <Path
              {...corners}
              stroke={isSteady ? colors.positive : colors.text}
              strokeWidth={STROKE_WIDTH}
            />
          </Svg>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  space: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the frame's last size does not keep its space from shrinking.
  frame: { position: 'absolute' },
});
