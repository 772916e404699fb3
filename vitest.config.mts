import { fileURLToPath } from 'node:url'

import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: {
    alias: {
      '@': fileURLToPath(new URL('src', import.meta.url)),
      '@dev': fileURLToPath(new URL('dev', import.meta.url)),
      '@test': fileURLToPath(new URL('test', import.meta.url)),
    },
  },
  test: {
    include: ['{src,test}/**/*.test.ts'],
    setupFiles: ['test/vitest-setup.ts'],
    env: { TZ: 'Asia/Kolkata' },
    unstubEnvs: true,
    // Lets a test give this library the build of fflate that the phone bundles.
    server: { deps: { inline: ['read-excel-file'] } },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})
