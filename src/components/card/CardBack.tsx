import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import type { Sport } from '../../services/api/types';
import {
  ARTWORK_FOREGROUND,
  CARD_ASPECT_RATIO,
  sportGradients,
} from '../../theme';
import { SPORT_ICONS } from './sports';

interface CardBackProps {
  sport: Sport;
  width: number;
}

/** The artwork of a card without a photo. */
export const CardBack = ({ sport, width }: CardBackProps) => {
  const gradientId = useId();
  const [startColor, endColor] = sportGradients[sport];
  const height = width / CARD_ASPECT_RATIO;
  const outline = {
    fill: 'none',
    stroke: ARTWORK_FOREGROUND,
    strokeOpacity: 0.35,
  };
  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height} viewBox="0 0 100 140">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={140} fill={`url(#${gradientId})`} />
        <Path
          d="M0 92 100 8v26L0 118zM0 126l100-84v7L0 133z"
          fill={ARTWORK_FOREGROUND}
          fillOpacity={0.08}
        />
        <Rect x={7} y={7} width={86} height={126} rx={4} {...outline} />
        <Circle cx={50} cy={70} r={29} {...outline} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <MaterialDesignIcons
          name={SPORT_ICONS[sport]}
          size={width * 0.38}
          color={ARTWORK_FOREGROUND}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
});
