import type {TextStyle} from 'react-native';

export const colors = {
  page: '#F3F4F6',
  card: '#FFFFFF',
  input: '#F9FAFB',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  scrim: '#000000',
  text: '#111827',
  textQuiet: '#374151',
  textSecondary: '#5B6472',
  onFill: '#FFFFFF',
  primary: '#2563EB',
  primaryDeep: '#1E40AF',
  primaryTint: '#EFF6FF',
  primaryBorder: '#DBEAFE',
  good: '#047857',
  goodTint: '#ECFDF5',
  bad: '#B91C1C',
  badTint: '#FEF2F2',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  band: '#FDEBB8',
  hill: '#0369A1',
} as const;
export type ColorName = keyof typeof colors;

/** A strong colour and its tint. The contract's `Tone` values are among the names. */
export const accents = {
  primary: {strong: 'primary', tint: 'primaryTint'},
  good: {strong: 'good', tint: 'goodTint'},
  bad: {strong: 'bad', tint: 'badTint'},
  warning: {strong: 'warning', tint: 'warningTint'},
  neutral: {strong: 'textSecondary', tint: 'page'},
} as const satisfies Record<string, {strong: ColorName; tint: ColorName}>;
export type Accent = keyof typeof accents;

/** Grounds for lettered tiles; white text passes on each. */
export const tileColors = [
  '#1E3A8A',
  '#155E75',
  '#5B21B6',
  '#334155',
  '#115E59',
  '#86198F',
  '#3730A3',
  '#78350F',
] as const;

/** The map is dark, like the game's minimap, so that its marks stand out. */
export const mapColors = {
  radiantGround: '#3F6B45',
  radiantWoods: '#335A3A',
  radiantBase: '#587F58',
  direGround: '#453F4A',
  direWoods: '#37323C',
  direBase: '#5C515B',
  lane: '#8C8672',
  river: '#2F6F8F',
  outline: '#111827',
  ally: '#93C5FD',
  enemy: '#FB8B7B',
  you: '#FDE047',
} as const;

/** As the game colours them. */
export const damageColors = {
  physical: '#C2410C',
  magical: '#6D28D9',
  pure: '#CA8A04',
  other: '#9CA3AF',
} as const;

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  page: 40,
} as const;

export const radius = {
  input: 8,
  tile: 10,
  group: 12,
  card: 16,
  dialog: 20,
  sheet: 24,
  pill: 999,
} as const;

export const shadows = {
  row: '0 1px 2px rgba(0, 0, 0, 0.05)',
  card: '0 4px 8px rgba(0, 0, 0, 0.12)',
  sheet: '0 10px 20px rgba(0, 0, 0, 0.15)',
  primary: '0 4px 10px rgba(37, 99, 235, 0.3)',
} as const;

export const typography = {
  headline: {fontSize: 28, lineHeight: 34, fontWeight: '800'},
  title: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  cardTitle: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  row: {fontSize: 15, lineHeight: 20, fontWeight: '600'},
  lead: {fontSize: 15, lineHeight: 22},
  body: {fontSize: 14, lineHeight: 20},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '500'},
  chip: {fontSize: 13, lineHeight: 18},
  caption: {fontSize: 12, lineHeight: 16},
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tag: {fontSize: 11, lineHeight: 14, fontWeight: '500'},
} as const satisfies Record<string, TextStyle>;

export const motionMs = {quick: 150, normal: 300} as const;

/** The least width and height of anything that can be tapped, in points. */
export const TOUCH_TARGET = 44;
