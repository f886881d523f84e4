const light = {
  background: '#F4F6F9',
  surface: '#FFFFFF',
  border: '#E3E7ED',
  text: '#111827',
  textSecondary: '#5B6472',
  accent: '#1668D9',
  accentSubtle: '#E6F0FD',
  onAccent: '#FFFFFF',
  positive: '#117A39',
  positiveSubtle: '#E3F5EA',
  negative: '#C62828',
  negativeSubtle: '#FDECEC',
  highlight: '#8A5A00',
  highlightSubtle: '#FFF3D6',
  /** Dims whatever lies under a sheet or a dialog. */
  scrim: 'rgba(5, 9, 18, 0.6)',
  /** Behind the camera's controls; opaque enough for text on top of a white card. */
  overlay: 'rgba(255, 255, 255, 0.88)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const dark: Colors = {
  background: '#0B1220',
  surface: '#162033',
  border: '#263349',
  text: '#F3F6FB',
  textSecondary: '#9AA7BA',
  accent: '#5AA9FF',
  accentSubtle: '#152C4D',
  onAccent: '#0B1220',
  positive: '#4ADE80',
  positiveSubtle: '#12321F',
  negative: '#FF8A80',
  negativeSubtle: '#3D1A1C',
  highlight: '#FFCB57',
  highlightSubtle: '#3A2E10',
  scrim: 'rgba(3, 6, 12, 0.72)',
  overlay: 'rgba(3, 6, 12, 0.88)',
};

export const palettes: Record<ColorScheme, Colors> = { light, dark };

/** The foreground and background of a tinted element, such as a chip or a banner. */
export const tones = {
  accent: { foreground: 'accent', background: 'accentSubtle' },
  highlight: { foreground: 'highlight', background: 'highlightSubtle' },
  positive: { foreground: 'positive', background: 'positiveSubtle' },
  negative: { foreground: 'negative', background: 'negativeSubtle' },
  neutral: { foreground: 'textSecondary', background: 'border' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof tones;

/** Gradient stops of the card back that stands in for a photo; the same in both schemes. */
export const sportGradients = {
  basketball: ['#F0802B', '#8F3408'],
  football: ['#A9663A', '#4A2511'],
  baseball: ['#DC4444', '#751420'],
  hockey: ['#2077E8', '#0C2E66'],
  soccer: ['#22A559', '#0B4A2A'],
  racing: ['#5E6B80', '#161E2E'],
  other: ['#8463E0', '#35217A'],
} as const;

export const ARTWORK_FOREGROUND = '#FFFFFF';
