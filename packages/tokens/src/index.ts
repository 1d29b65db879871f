/** Every design value of the app. Sizes are in points. */

const light = {
  page: '#F3F2EC',
  card: '#FAF9F5',
  well: '#ECECE4',
  accentTint: '#E1EEE6',
  dueTint: '#F1E8CA',
  errorTint: '#F6E6E2',
  rule: '#E4E3DA',
  edge: '#7A867E',
  accentPressed: '#174936',
  dueMark: '#D4A84F',
  scrim: 'rgba(29, 36, 32, 0.44)',
  shadow: 'rgba(0, 0, 0, 0.06)',
  text: '#1D2420',
  textMuted: '#4F5C54',
  textHint: '#5A675F',
  accent: '#1E5C45',
  due: '#7A5A18',
  error: '#A04237',
  onAccent: '#FAF9F5',
  wrong: '#8A4B2C',
  wrongTint: '#F2E2D5',
  revisited: '#3D5878',
  revisitedTint: '#DFE6F0',
  wrongMark: '#BC7F5B',
  revisitedMark: '#4A6890',
  closedMark: '#5C9E7C',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  page: '#111713',
  card: '#1A211C',
  well: '#232C25',
  accentTint: '#22352A',
  dueTint: '#3D3521',
  errorTint: '#3B2523',
  rule: '#2E3931',
  edge: '#718076',
  accentPressed: '#5EB081',
  dueMark: '#E0B95E',
  scrim: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.34)',
  text: '#F0F2EB',
  textMuted: '#C4CEC4',
  textHint: '#9BA79E',
  accent: '#78C99A',
  due: '#E0B95E',
  error: '#E0877C',
  onAccent: '#102019',
  wrong: '#E3A882',
  wrongTint: '#3A2B20',
  revisited: '#9DBBE0',
  revisitedTint: '#222E3D',
  wrongMark: '#A9714E',
  revisitedMark: '#9DBBE0',
  closedMark: '#43805D',
};

export const palettes = { light, dark };

/** Subjects take these in turn. Each has a contrast of 3 or more on the cards of both themes. */
export const subjectColors = [
  '#4F7FB8',
  '#BE6A4A',
  '#3E8E6B',
  '#9A6BB5',
  '#A07F26',
  '#2F8A9A',
  '#C05F82',
  '#748A35',
  '#7678C4',
  '#927868',
] as const;

/** Photos, ink and print look the same in both themes. */
export const paperColors = {
  photoGround: '#FFFFFF',
  dot: '#C5CAC4',
  print: '#000000',
  smallPrint: '#555555',
};

export const PEN_COLOR_NAMES = ['blue', 'black', 'red', 'green', 'purple', 'amber'] as const;
export type PenColor = (typeof PEN_COLOR_NAMES)[number];

export const penColors: Record<PenColor, string> = {
  blue: '#1449C4',
  black: '#1B1B1F',
  red: '#C4161C',
  green: '#096637',
  purple: '#8420A0',
  amber: '#A34E00',
};

export const fonts = { serif: 'SourceSerif4_400Regular', mono: 'IBMPlexMono_500Medium' };

export const typeScale = {
  figure: { fontFamily: fonts.serif, fontSize: 48, lineHeight: 56 },
  headline: { fontFamily: fonts.serif, fontSize: 30, lineHeight: 40 },
  heading: { fontFamily: fonts.serif, fontSize: 20, lineHeight: 28 },
  prose: { fontSize: 16, lineHeight: 24 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16, letterSpacing: 1 },
  count: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 20 },
} as const;

export type TypeName = keyof typeof typeScale;

/** The maximum font scale of each kind of text. */
export const textScaleLimits = { body: 2, bar: 1.5, figure: 1.3 };

/** Above this font scale, side-by-side content is stacked. */
export const stackingTextScale = 1.3;

export const space = { s4: 4, s8: 8, s12: 12, s16: 16, s20: 20, s28: 28, s40: 40 };

export const corners = { badge: 4, control: 12, card: 14, sheet: 24, round: 999 };

export const sizes = {
  target: 44,
  control: 48,
  bar: 56,
  icon: 22,
  smallIcon: 16,
  column: 640,
  sheet: 560,
  dialog: 420,
  penWidth: 2.5,
};

export const breakpoints = { tablet: 600, twoPane: 900 };

export const durationsMs = { fade: 180, sheet: 240, ring: 400, skeletonDelay: 200, toast: 3000 };

export const pressedScale = 0.98;
export const disabledOpacity = 0.4;
