import { useId } from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { ARTWORK_FOREGROUND, palettes, sportGradients } from '../../theme';

/** Each emblem's seams, drawn on a ball of radius 24 around the origin. */
const SEAMS = {
  basketball: 'M-24 0H24M0-24V24M-17-17C-6-8-6 8-17 17M17-17C6-8 6 8 17 17',
  baseball:
    'M-15-19C-5-9-5 9-15 19M15-19C5-9 5 9 15 19M-13-11l6-3M-11-4l6-1M-11 4l6 1M-13 11l6 3M13-11l-6-3M11-4l-6-1M11 4l-6 1M13 11l-6 3',
  soccer:
    'M0-10 9.5-3 6 8H-6L-9.5-3ZM0-10V-18M9.5-3 17-5.5M6 8l4.5 6.5M-6 8l-4.5 6.5M-9.5-3-17-5.5M-8-23 0-18 8-23M19-15l-2 9.5L24 1M19 15l-8.5-.5L7 23M-19 15l8.5-.5L-7 23M-19-15l2 9.5L-24 1',
};

interface IllustratedCardProps {
  sport: keyof typeof SEAMS;
  /** The card is 100 by 140 around the origin before this transform. */
  transform: string;
}

export const IllustratedCard = ({ sport, transform }: IllustratedCardProps) => {
  const gradientId = useId();
  const clipId = useId();
  const [startColor, endColor] = sportGradients[sport];
  const picture = { x: -45, y: -65, width: 90, height: 110, rx: 4 };
  return (
    <G transform={transform}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={startColor} />
          <Stop offset="1" stopColor={endColor} />
        </LinearGradient>
        <ClipPath id={clipId}>
          <Rect {...picture} />
        </ClipPath>
      </Defs>
      <Rect
        x={-53}
        y={-70}
        width={106}
        height={145}
        rx={10}
        fill={palettes.dark.background}
        fillOpacity={0.3}
      />
      <Rect
        x={-50}
        y={-70}
        width={100}
        height={140}
        rx={7}
        fill={ARTWORK_FOREGROUND}
      />
      <Rect {...picture} fill={`url(#${gradientId})`} />
      <G clipPath={`url(#${clipId})`} fill={ARTWORK_FOREGROUND}>
        <Path
          d="M-45 18 45-58v26L-45 44zM-45 52l90-76v7L-45 59z"
          fillOpacity={0.12}
        />
        <Circle cy={-10} r={34} fillOpacity={0.12} />
      </G>
      <G transform="translate(0 -10) rotate(-18)">
        <Circle r={24} fill={ARTWORK_FOREGROUND} />
        <Path
          d={SEAMS[sport]}
          fill="none"
          stroke={endColor}
          strokeWidth={1.6}
          strokeLinejoin="round"
        />
      </G>
      <Path
        d="M-35-61l2 4.5 5 .5-3.7 3.2 1.1 4.8-4.4-2.5-4.4 2.5 1.1-4.8-3.7-3.2 5-.5z"
        fill={palettes.dark.highlight}
      />
      <Rect
        x={-43}
        y={51}
        width={48}
        height={5}
        rx={2.5}
        fill={palettes.light.text}
      />
      <Rect
        x={-43}
        y={59.5}
        width={30}
        height={3.5}
        rx={1.75}
        fill={palettes.dark.textSecondary}
      />
      <Circle cx={37} cy={57} r={6} fill={startColor} />
    </G>
  );
};
