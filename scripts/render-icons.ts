// Renders the icons in assets/ from the brand mark that the app itself draws.
import { chromium } from '@playwright/test'

import { BRAND_MARK_PATHS, BRAND_MARK_VIEW_BOX } from '@/lib/brand-mark'
import { THEMES } from '@/lib/theme'

import { getChromiumOptions } from './chromium'

const NAVY = THEMES.light.colors.header

const ICONS = [
  { name: 'icon', size: 1024, markScale: 0.66, background: NAVY },
  { name: 'adaptive-icon', size: 1024, markScale: 0.46 },
  { name: 'monochrome-icon', size: 1024, markScale: 0.46, isMonochrome: true },
  { name: 'notification-icon', size: 96, markScale: 0.95, isMonochrome: true },
  { name: 'splash-icon', size: 512, markScale: 1 },
]

function renderPaths(mapColor: (color: string) => string): string {
  return BRAND_MARK_PATHS.map(
    ({ d, fill, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${mapColor(fill)}" stroke="${mapColor(stroke)}" stroke-width="${strokeWidth}"/>`,
  ).join('')
}

/** Android tints these icons, so the navy strokes become transparent cut-outs. */
function renderMonochromeMark(): string {
  const maskColors: Record<string, string> = { none: 'none', [NAVY]: 'black' }
  return `<mask id="mark">${renderPaths((color) => maskColors[color] ?? 'white')}</mask>
    <rect width="100" height="100" fill="white" mask="url(#mark)"/>`
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions())
  for (const { name, size, markScale, background = 'none', isMonochrome } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } })
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <svg width="${size * markScale}" viewBox="${BRAND_MARK_VIEW_BOX}" stroke-linecap="round" stroke-linejoin="round">
          ${isMonochrome ? renderMonochromeMark() : renderPaths((color) => color)}
        </svg>
      </body>`)
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' })
  }
  await browser.close()
}

void renderIcons()
