/** Excel reads a CSV file as UTF-8 only when it starts with this. */
export const BYTE_ORDER_MARK = '\uFEFF'

// Leading apostrophes are matched too, so that `unescapeCsvText` can restore any text exactly.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula. */
export function escapeCsvText(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text
}

export function unescapeCsvText(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text
}

function formatCsvCell(text: string): string {
  return /[",\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text
}

/** Formats RFC 4180 records, each ending in CRLF. `Papa.unparse` would double the time of an export. */
export function formatCsvRows(rows: string[][]): string {
  return rows.map((cells) => `${cells.map(formatCsvCell).join(',')}\r\n`).join('')
}
