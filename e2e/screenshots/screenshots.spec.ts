import { expect, type Page, test } from '@playwright/test'

import { i18n } from '@/lib/i18n'
import { MAX_CONTROL_FONT_SCALE } from '@/lib/theme'

import { AppDriver } from '../app-driver'
import { BOOK_TOURS } from './book-tours'
import { SETTINGS_TOURS } from './settings-tours'
import { TRADE_TOURS } from './trade-tours'

const PHONES = {
  large: { viewport: { width: 390, height: 844 }, insets: { top: 44, bottom: 24 } },
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
}

const VARIANTS = [
  { name: 'light', phone: PHONES.large, colorScheme: 'light', language: 'en', fontScale: 1 },
  { name: 'dark', phone: PHONES.large, colorScheme: 'dark', language: 'en', fontScale: 1 },
  { name: 'hindi', phone: PHONES.large, colorScheme: 'light', language: 'hi', fontScale: 1 },
  { name: 'small', phone: PHONES.small, colorScheme: 'light', language: 'en', fontScale: 1 },
  {
    name: 'small-dark-hindi',
    phone: PHONES.small,
    colorScheme: 'dark',
    language: 'hi',
    fontScale: 1,
  },
  {
    name: 'small-large-text',
    phone: PHONES.small,
    colorScheme: 'light',
    language: 'en',
    fontScale: 1.5,
  },
] as const

const SETTLE_MS = 400

// Icons, initials and fitted figures keep their size; buttons, tiles and tabs grow only a little.
const UNSCALED_SELECTOR =
  '[style*="ionicons"], [aria-hidden] > [dir], [data-testid="fitted-text"], [data-scaled]'
const CONTROL_SELECTOR =
  '[role="tab"] > *, button[aria-label] > *, [aria-label] > [dir]:not([dir] + *, :first-child)'

/** The browser has no system font scale, so this enlarges the drawn text roughly as a phone would. */
function applyFontScale(page: Page, fontScale: number) {
  return page.locator(`.phone [dir]:not(${UNSCALED_SELECTOR})`).evaluateAll(
    (elements, { textScale, controlScale, controlSelector }) => {
      for (const element of elements) {
        const scale = element.matches(controlSelector) ? controlScale : textScale
        const { fontSize, lineHeight } = getComputedStyle(element)
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`
        element.dataset.scaled = 'true'
      }
    },
    {
      textScale: fontScale,
      controlScale: MAX_CONTROL_FONT_SCALE,
      controlSelector: CONTROL_SELECTOR,
    },
  )
}

for (const { name, phone, colorScheme, language, fontScale } of VARIANTS) {
  test.describe(`[${name}]`, () => {
    test.use({
      viewport: phone.viewport,
      colorScheme,
      locale: `${language}-IN`,
      deviceScaleFactor: 2,
    })

    for (const [tourName, runTour] of Object.entries({
      ...BOOK_TOURS,
      ...TRADE_TOURS,
      ...SETTINGS_TOURS,
    })) {
      test(tourName, async ({ page, context }) => {
        const session = await context.newCDPSession(page)
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets })
        let screenshotCount = 0

        async function captureScreen(screenName: string) {
          await page.waitForTimeout(SETTLE_MS)
          if (fontScale !== 1) await applyFontScale(page, fontScale)
          const position = String(++screenshotCount).padStart(2, '0')
          await page.screenshot({
            path: `screenshots/${name}/${tourName}-${position}-${screenName}.png`,
            style: '.panel-tab { display: none }',
          })
          // An unresolved interpolation or a failed calculation must not reach any screen.
          await expect(page.locator('.phone')).not.toContainText(/\{\{|undefined|NaN/)
        }

        await runTour({ app: new AppDriver(page), t: i18n.getFixedT(language), captureScreen })
      })
    }
  })
}
