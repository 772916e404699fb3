import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

import type { LaunchOptions } from '@playwright/test'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Uses the browser at `CHROMIUM_PATH`, or else the first one on `PATH`. */
export function getChromiumOptions(): LaunchOptions {
  const directories = (process.env.PATH ?? '').split(delimiter)
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  )
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync)
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH')
  return { executablePath, args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'] }
}
