import type { TFunction } from 'i18next'

import type { AppDriver } from '../app-driver'

/** Walks through related screens in one language and captures each. */
export type Tour = (tools: {
  app: AppDriver
  t: TFunction
  captureScreen: (name: string) => Promise<void>
}) => Promise<void>

/** Matches a row, whose accessible name continues after its title. */
export function matchStart(text: string): RegExp {
  return new RegExp(`^${text}`)
}

export async function scrollToEnd({ page }: AppDriver) {
  await page.mouse.move(20, 400)
  await page.mouse.wheel(0, 3000)
}
