const { withAndroidManifest } = require('expo/config-plugins')

/**
 * Declares the URL schemes whose apps Rokad may look for, as Android 11 and later require.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ schemes: string[] }>}
 */
module.exports = (config, { schemes }) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults
    const intent = schemes.map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }))
    manifest.queries = [...manifest.queries, { intent }]
    return manifestConfig
  })
