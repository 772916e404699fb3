import { describe, expect, it } from 'vitest'

import { THEMES } from './theme'

function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(...colors: string[]) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

describe.each(Object.values(THEMES))('$scheme theme', ({ colors }) => {
  it.each([
    ['text', 'background'],
    ['textSecondary', 'surfaceMuted'],
    ['textSecondary', 'primaryContainer'],
    ['onPrimary', 'primary'],
    ['onPrimary', 'error'],
    ['primary', 'primaryContainer'],
    ['incomeText', 'incomeContainer'],
    ['incomeText', 'primaryContainer'],
    ['warningText', 'warningContainer'],
    ['error', 'errorContainer'],
    ['onHeaderSecondary', 'header'],
    ['onHeaderError', 'header'],
  ])('has a contrast of at least 4.5 for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5)
  })
})
