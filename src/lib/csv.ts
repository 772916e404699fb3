/** Excel reads a CSV file as UTF-8 only when it starts with this. */
export const BYTE_ORDER_MARK = '\uFEFF'

// Leading apostrophes are matched too, so that `unescapeCsvText` can restore any text exactly.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/

/** Makes user text one RFC 4180 cell, with an apostrophe before what a spreadsheet would run as a formula. */
export function escapeCsvText(text: string): string {
  const inertText = FORMULA_PATTERN.test(text) ? `'${text}` : text
  return /[",\r\n]/.test(text) ? `"${inertText.replaceAll('"', '""')}"` : inertText
}

/** Removes that apostrophe from a parsed cell. */
export function unescapeCsvText(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text
}

/**
 * Joins cells into records that end in CRLF. User text must have passed through `escapeCsvText`.
 * `Papa.unparse` checks every cell, which doubles the time of an export.
 */
export function formatCsvRows(rows: string[][]): string {
  return [...rows.map((cells) => cells.join(',')), ''].join('\r\n')
}
