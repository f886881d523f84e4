import { palettes, tones, type ColorName } from './colors';

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'accent',
  'positive',
  'negative',
  'highlight',
] as const;

const PAIRS: [ColorName, ColorName][] = [
  ['onAccent', 'accent'],
  // A selected filter chip, and a toast.
  ['background', 'text'],
  ['text', 'border'],
  ...TEXT_COLORS.flatMap((color): [ColorName, ColorName][] => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...Object.values(tones).flatMap(
    ({ foreground, background }): [ColorName, ColorName][] => [
      [foreground, background],
      ['textSecondary', background],
    ],
  ),
];

/** Relative luminance as WCAG 2 defines it. */
const getLuminance = (hex: string): number =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

test.each(Object.entries(palettes))(
  'all %s text has a contrast of at least 4.5',
  (_, colors) => {
    const failingPairs = PAIRS.filter(pair => {
      const luminances = pair.map(name => getLuminance(colors[name]) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < 4.5;
    });
    expect(failingPairs).toEqual([]);
  },
);
