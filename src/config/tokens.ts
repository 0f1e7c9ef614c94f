export const COLORS = {
  night: '#1E1B4B',
  skyIndigo: '#312E81',
  skyPurple: '#581C87',
  skyBlue: '#1E3A5F',
  panel: 'rgba(24, 20, 66, 0.86)',
  panelBorder: 'rgba(196, 181, 253, 0.55)',
  scrim: 'rgba(15, 12, 41, 0.72)',

  primary: '#7C3AED',
  primaryDark: '#5B21B6',
  primaryLight: '#C4B5FD',
  primaryTint: '#EDE9FE',
  pink: '#EC4899',
  pinkDark: '#BE185D',
  pinkTint: '#FCE7F3',
  gold: '#F59E0B',
  goldLight: '#FCD34D',
  goldDark: '#92400E',
  goldTint: '#FEF3C7',
  green: '#22C55E',
  greenDark: '#166534',
  greenTint: '#DCFCE7',
  blue: '#38BDF8',
  blueDark: '#075985',
  blueTint: '#E0F2FE',
  teal: '#14B8A6',
  tealDark: '#115E59',
  orange: '#F97316',
  orangeDark: '#9A3412',

  paper: '#FFF9F0',
  paperBorder: '#D9C7A7',
  paperGrid: '#E2EAF5',
  white: '#FFFFFF',
  ink: '#1F1A44',
  inkMuted: '#57527A',
  inkOnDarkMuted: '#DDD6FE',
  disabled: '#D8D4E8',
  disabledBorder: '#A8A2C4',
} as const;

/** Fill, border and text colours that meet 4.5:1 together. */
export const TONES = {
  primary: {
    fill: COLORS.primary,
    border: COLORS.primaryDark,
    text: COLORS.white,
  },
  green: {fill: COLORS.green, border: COLORS.greenDark, text: COLORS.ink},
  gold: {fill: COLORS.goldLight, border: COLORS.gold, text: COLORS.ink},
  pink: {fill: COLORS.pinkTint, border: COLORS.pinkDark, text: COLORS.pinkDark},
  paper: {fill: COLORS.paper, border: COLORS.paperBorder, text: COLORS.ink},
  lilac: {
    fill: COLORS.primaryTint,
    border: COLORS.primaryLight,
    text: COLORS.primaryDark,
  },
  panel: {fill: COLORS.panel, border: COLORS.panelBorder, text: COLORS.white},
  right: {fill: COLORS.greenTint, border: COLORS.green, text: COLORS.ink},
  retry: {fill: COLORS.goldTint, border: COLORS.gold, text: COLORS.ink},
} as const;

export type Tone = keyof typeof TONES;

// Each weight is a family of its own: Android cannot select a bundled file by fontWeight.
export const FONTS = {
  regular: 'RoundedMplus1c-Medium',
  bold: 'RoundedMplus1c-ExtraBold',
} as const;

/** Font sizes as [phone, tablet]. */
export const TEXT_SIZES = {
  title: [22, 36],
  heading: [17, 26],
  button: [16, 24],
  body: [14, 21],
  caption: [12, 16],
} as const;

export const RADII = {small: 12, card: 22, large: 28} as const;

export const BORDER_WIDTH = 3;

export const MIN_TARGET_SIZE = 44;
