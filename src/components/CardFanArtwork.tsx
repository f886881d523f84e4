import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { tones, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface CardFanArtworkProps {
  icon: IconName;
  tone: Tone;
  width: number;
}

/** Three fanned cards, with an icon on the one in front. In the accent tone, it is a dashed empty slot. */
export const CardFanArtwork = ({ icon, tone, width }: CardFanArtworkProps) => {
  const { colors } = useTheme();
  const { foreground } = tones[tone];
  const height = width * 0.7;
  const sideCard = {
    y: 22,
    width: 112,
    height: 156,
    rx: 12,
    fill: colors[foreground],
    fillOpacity: 0.16,
  };
  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height} viewBox="0 0 280 196">
        <Rect {...sideCard} x={20} transform="rotate(-12 76 100)" />
        <Rect {...sideCard} x={148} transform="rotate(12 204 100)" />
        <Rect
          x={80}
          y={6}
          width={120}
          height={168}
          rx={12}
          fill={colors.surface}
          stroke={colors[foreground]}
          strokeWidth={2}
          strokeDasharray={tone === 'accent' ? '6 5' : undefined}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon name={icon} size={width * 0.17} color={foreground} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center', paddingBottom: '6%' },
});
