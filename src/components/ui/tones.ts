import type { ColorName } from '@/lib/theme'

/** The colour pairs of badges and banners. */
export const TONES = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  info: { background: 'primaryContainer', foreground: 'primary' },
  success: { background: 'incomeContainer', foreground: 'incomeText' },
  warning: { background: 'warningContainer', foreground: 'warningText' },
  error: { background: 'errorContainer', foreground: 'error' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>

export type Tone = keyof typeof TONES
