export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const
export type ThemePreference = (typeof THEME_PREFERENCES)[number]

/** Books and categories store the `light` value of their colour. */
export const ACCENTS = {
  orange: { light: '#d9590d', dark: '#ff9a57' },
  green: { light: '#0b8f6a', dark: '#3ecf9f' },
  blue: { light: '#2563eb', dark: '#7fa8ff' },
  purple: { light: '#9333ea', dark: '#c79bff' },
  pink: { light: '#d6337a', dark: '#ff8ab8' },
  teal: { light: '#0e8aa8', dark: '#4fcbe8' },
  gold: { light: '#a37a00', dark: '#e8c04a' },
  grey: { light: '#64748b', dark: '#a3b0c2' },
}
export type AccentName = keyof typeof ACCENTS
export const ACCENT_NAMES = Object.keys(ACCENTS) as AccentName[]

/** Returns the stored colour at `index`, wrapping around the palette. */
export function getAccentByIndex(index: number): string {
  return ACCENTS[ACCENT_NAMES[index % ACCENT_NAMES.length] ?? 'grey'].light
}

/** Returns the variant of a stored colour that is legible on a dark ground. */
export function getDarkAccent(storedColor: string): string {
  return Object.values(ACCENTS).find((accent) => accent.light === storedColor)?.dark ?? storedColor
}

/** Returns a six-digit hex colour at 13% opacity, as the ground of an icon. */
export function getTint(color: string): string {
  return `${color}22`
}

const lightColors = {
  background: '#f5f7fc',
  surface: '#ffffff',
  surfaceMuted: '#ebeff5',
  surfaceRaised: '#ffffff',
  divider: '#e3e7ee',
  outline: '#d0d7e2',
  text: '#0f1828',
  textSecondary: '#576172',
  primary: '#122f67',
  onPrimary: '#f9fafd',
  primaryContainer: '#e2eaf7',
  header: '#0d244f',
  headerControl: '#ffffff1f',
  onHeader: '#ffffff',
  onHeaderSecondary: '#b9c8e6',
  onHeaderIncome: '#5fe0b0',
  onHeaderError: '#ffb3b3',
  incomeText: '#007848',
  incomeFill: '#009966',
  incomeContainer: '#e2f3eb',
  expenseFill: '#1e4798',
  warningText: '#b34600',
  warningFill: '#eab308',
  warningContainer: '#fdefdf',
  error: '#d40000',
  errorContainer: '#fdeaea',
  switchTrack: '#8a94a6',
  scrim: '#0f182880',
}
export type ThemeColors = typeof lightColors
export type ColorName = keyof ThemeColors

const darkColors: ThemeColors = {
  ...lightColors,
  background: '#111620',
  surface: '#181f2c',
  surfaceMuted: '#222a38',
  surfaceRaised: '#364156',
  divider: '#2a3140',
  outline: '#3a4356',
  text: '#ebeff4',
  textSecondary: '#a1a8b5',
  primary: '#9ebef8',
  onPrimary: '#081733',
  primaryContainer: '#22304c',
  header: '#14213d',
  incomeText: '#00bc7d',
  incomeFill: '#00bc7d',
  incomeContainer: '#12332f',
  expenseFill: '#a5bcf9',
  warningText: '#fe9a00',
  warningFill: '#facc15',
  warningContainer: '#382c1c',
  error: '#ff6467',
  errorContainer: '#3a222b',
  switchTrack: '#667085',
  scrim: '#000000a6',
}

export interface Theme {
  scheme: 'light' | 'dark'
  colors: ThemeColors
  /** Returns the variant of a stored book or category colour for this scheme. */
  getAccent: (storedColor: string) => string
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors, getAccent: (storedColor) => storedColor },
  dark: { scheme: 'dark', colors: darkColors, getAccent: getDarkAccent },
}

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const RADIUS = { control: 12, card: 16, page: 20, sheet: 28, pill: 999 }
export const TOUCH_TARGET = 48
export const MOTION_MS = { exit: 160, enter: 220 }

export const SHADOWS = {
  card: '0 1px 2px rgba(15, 24, 40, 0.05), 0 3px 10px rgba(15, 24, 40, 0.04)',
  floating: '0 6px 16px rgba(8, 23, 51, 0.3)',
}

export type FontWeight = 'regular' | 'medium' | 'semibold'

export const TYPE_SCALE = {
  micro: { fontSize: 12, weight: 'regular' },
  caption: { fontSize: 13, weight: 'regular' },
  body: { fontSize: 15, weight: 'regular' },
  heading: { fontSize: 17, weight: 'semibold' },
  title: { fontSize: 20, weight: 'semibold' },
  headline: { fontSize: 24, weight: 'semibold' },
  figure: { fontSize: 34, weight: 'semibold' },
  display: { fontSize: 44, weight: 'semibold' },
} satisfies Record<string, { fontSize: number; weight: FontWeight }>
export type TextVariant = keyof typeof TYPE_SCALE

/** The largest system font scale that layouts are designed for. */
export const MAX_FONT_SCALE = 1.6
/** The limit for labels that share a row of fixed width: buttons, keys, tiles and tabs. */
export const MAX_CONTROL_FONT_SCALE = 1.2
