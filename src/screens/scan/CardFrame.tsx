import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CARD_ASPECT_RATIO, spacing, useTheme } from '../../theme';

const STROKE_WIDTH = 4;
const OUTLINE_WIDTH = STROKE_WIDTH + 2;
const CORNER_RADIUS = 18;
const ARM_LENGTH = 26;
// A smaller frame would have the user hold the card too far away to be read, so on a short screen
// the frame extends behind the controls.
const MIN_WIDTH_SHARE = 0.72;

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
    space.width,
    Math.max(space.height * CARD_ASPECT_RATIO, space.width * MIN_WIDTH_SHARE),
  );
  const height = width / CARD_ASPECT_RATIO;
  const corners = {
    d: buildCornersPath(width, height),
    fill: 'none',
    strokeLinecap: 'round',
  } as const;
  return (
    <View
      aria-hidden
      style={styles.space}
      onLayout={event => setSpace(event.nativeEvent.layout)}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={styles.frame}>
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
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  space: {
    flex: 1,
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.xl,
  },
  frame: { position: 'absolute' },
});
