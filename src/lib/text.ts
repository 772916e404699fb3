/** The form in which text is searched and names are compared: NFKC, lower case, trimmed. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().trim()
}

/** Cuts `text` to `maxLength` UTF-16 code units without leaving half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`
}

/** Returns the first character of the first two words, in upper case. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2)
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase()
}

/** Builds a file name from Latin and Devanagari letters and digits; all else becomes a hyphen. */
export function createFileName(baseName: string, extension: string): string {
  const safeName = baseName.replace(/[^A-Za-z0-9\u0900-\u097F]+/g, '-').replace(/^-|-$/g, '')
  return `${safeName}.${extension}`
}

export function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('')
}
