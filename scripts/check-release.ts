// Checks the production configuration and the exported Android and iOS bundles.
import assert from 'node:assert/strict'
import { execSync } from 'node:child_process'
import { readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'

import type { AndroidConfig } from 'expo/config-plugins'

const OUTPUT_DIRECTORY = 'build/release'
const MAX_BUNDLE_BYTE_COUNT = 7_000_000
const URL_SCHEMES = ['whatsapp', 'sms', 'mailto']
const ALLOWED_PERMISSIONS = ['USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE']
const REMOVED_PERMISSIONS = [
  'INTERNET',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
]

interface NativeConfig {
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest
    gradleProperties: { key?: string; value?: string }[]
  }
  ios: Record<'infoPlist' | 'entitlements' | 'podfileProperties', Record<string, unknown>>
}

function runExpo(command: string): string {
  return execSync(`npx expo ${command}`, {
    encoding: 'utf8',
    env: { ...process.env, APP_VARIANT: 'production' },
  })
}

function checkAndroidConfig({
  manifest: { manifest },
  gradleProperties,
}: NativeConfig['android']): void {
  function listPermissions(isRemoved: boolean): string[] {
    return (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort()
  }
  const queriedSchemes = manifest.queries
    .flatMap((query) => query.intent ?? [])
    .map((intent) => intent.data?.[0]?.$['android:scheme'])

  assert.deepEqual(listPermissions(false), ALLOWED_PERMISSIONS)
  for (const name of REMOVED_PERMISSIONS) {
    assert.ok(listPermissions(true).includes(name), `${name} is not removed`)
  }
  for (const scheme of URL_SCHEMES) {
    assert.ok(queriedSchemes.includes(scheme), `${scheme} is not queried`)
  }
  assert.equal(manifest.application?.[0]?.$['android:allowBackup'], 'false')
  assert.equal(
    gradleProperties.find(({ key }) => key === 'expo.sqlite.useSQLCipher')?.value,
    'true',
  )
}

function checkIosConfig({ infoPlist, entitlements, podfileProperties }: NativeConfig['ios']): void {
  assert.equal(entitlements['aps-environment'], undefined)
  assert.deepEqual(infoPlist.LSApplicationQueriesSchemes, URL_SCHEMES)
  assert.equal(podfileProperties['expo.sqlite.useSQLCipher'], 'true')
}

function checkBundle(platform: string): void {
  const { fileMetadata } = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'))
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle)
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  const projectSources = sources.filter(
    (source) => source.startsWith('/') && !source.startsWith('/node_modules/'),
  )
  const byteCount = statSync(bundlePath).size

  assert.deepEqual(
    projectSources.filter((source) => !source.startsWith('/src/') || source.includes('.test.')),
    ['/index.ts'],
  )
  assert.ok(byteCount < MAX_BUNDLE_BYTE_COUNT, `The ${platform} bundle has ${byteCount} bytes`)
  console.log(
    `${platform}: ${byteCount} bytes; all ${projectSources.length} project modules are index.ts or under src/`,
  )
}

const nativeConfig: NativeConfig = JSON.parse(runExpo('config --type introspect --json'))._internal
  .modResults
checkAndroidConfig(nativeConfig.android)
checkIosConfig(nativeConfig.ios)
console.log('The production configuration passes.')

runExpo(`export --platform android --platform ios --source-maps --output-dir ${OUTPUT_DIRECTORY}`)
checkBundle('android')
checkBundle('ios')
