import { Circle, G, Path, Rect } from 'react-native-svg';
import { ARTWORK_FOREGROUND, palettes } from '../../theme';
import { IllustratedCard } from './IllustratedCard';

export const ARTWORK_VIEW_BOX = '0 0 360 320';

const { dark, light } = palettes;
const roundStroke = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export const ScanArtwork = () => (
  <>
    <IllustratedCard
      sport="basketball"
      transform="translate(180 160) rotate(-3) scale(1.8)"
    />
    <Path
      {...roundStroke}
      d="M70 54V30q0-18 18-18h24M248 12h24q18 0 18 18v24M290 266v24q0 18-18 18h-24M112 308H88q-18 0-18-18v-24"
      stroke={dark.positive}
      strokeWidth={5}
    />
    <Path
      {...roundStroke}
      d="M58 204H302"
      stroke={dark.accent}
      strokeOpacity={0.25}
      strokeWidth={14}
    />
    <Path
      {...roundStroke}
      d="M58 204H302"
      stroke={dark.accent}
      strokeWidth={3}
    />
  </>
);

export const ValueArtwork = () => (
  <>
    <IllustratedCard
      sport="soccer"
      transform="translate(92 160) rotate(-13) scale(1.35)"
    />
    <IllustratedCard
      sport="basketball"
      transform="translate(268 160) rotate(13) scale(1.35)"
    />
    <IllustratedCard
      sport="baseball"
      transform="translate(180 140) scale(1.75)"
    />
    <G transform="translate(70 250)">
      <Rect
        width={220}
        height={58}
        rx={29}
        fill={dark.surface}
        stroke={dark.border}
        strokeWidth={2}
      />
      <Circle cx={30} cy={29} r={16} fill={dark.positive} />
      <Path
        {...roundStroke}
        d="M23 29.5l5 5 9-10"
        stroke={dark.background}
        strokeWidth={3}
      />
      <Path
        {...roundStroke}
        d="M64 29H194"
        stroke={dark.accentSubtle}
        strokeWidth={10}
      />
      <Path
        {...roundStroke}
        d="M92 29H168"
        stroke={dark.accent}
        strokeWidth={10}
      />
      <Circle
        cx={126}
        cy={29}
        r={9}
        fill={ARTWORK_FOREGROUND}
        stroke={light.accent}
        strokeWidth={4}
      />
    </G>
  </>
);

const CHART_LINE = 'M22 118l24-8 22 10 26-24 24 6 26-22 22 10 28-30 24 8 30-32';

export const VaultArtwork = () => (
  <>
    <IllustratedCard
      sport="baseball"
      transform="translate(102 112) rotate(-12) scale(1.1)"
    />
    <IllustratedCard
      sport="basketball"
      transform="translate(258 112) rotate(12) scale(1.1)"
    />
    <IllustratedCard
      sport="soccer"
      transform="translate(180 100) scale(1.25)"
    />
    <G transform="translate(44 152)">
      <Rect
        width={272}
        height={156}
        rx={18}
        fill={dark.surface}
        stroke={dark.border}
        strokeWidth={2}
      />
      <Rect
        x={20}
        y={20}
        width={52}
        height={7}
        rx={3.5}
        fill={dark.textSecondary}
        fillOpacity={0.6}
      />
      <Rect x={20} y={36} width={88} height={16} rx={8} fill={dark.text} />
      <Rect
        x={116}
        y={33}
        width={40}
        height={22}
        rx={11}
        fill={dark.positiveSubtle}
      />
      <Path
        {...roundStroke}
        d="M127 48l6-6 4 4 8-7m-5 0h5v5"
        stroke={dark.positive}
        strokeWidth={2}
      />
      <Path d={`${CHART_LINE}V138H22Z`} fill={dark.accent} fillOpacity={0.14} />
      <Path
        {...roundStroke}
        d={CHART_LINE}
        stroke={dark.accent}
        strokeWidth={3.5}
      />
      <Circle
        cx={248}
        cy={36}
        r={6.5}
        fill={dark.accent}
        stroke={dark.surface}
        strokeWidth={2.5}
      />
    </G>
  </>
);
