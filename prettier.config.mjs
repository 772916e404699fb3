/** @type {import('prettier').Config} */
export default {
  semi: false,
  singleQuote: true,
  trailingComma: 'all',
  printWidth: 100,
  // Whitespace inside the PDF templates is significant.
  embeddedLanguageFormatting: 'off',
}
