import { sumBy } from '../collections'

export const FONT_SIZE = 12
export const LINE_HEIGHT = 18

const MAX_TYPED_LINE_COUNT = 8

// Generous advance widths in em, because the phone's font is not known in advance.
function getCharacterWidth(character: string): number {
  if (/[MWmw@%]/.test(character)) return 0.96
  if (/[ .,:;'|ilj]/.test(character)) return 0.32
  if (/[frt()\u0900-\u0903\u093A-\u094D]/.test(character)) return 0.42
  if (/[a-z0-9₹]/.test(character)) return 0.62
  return character < '\u0980' ? 0.76 : 1.25
}

/** Estimates the width of one line, in CSS pixels. It errs on the wide side. */
export function estimateTextWidth(text: string, fontSize = FONT_SIZE): number {
  return sumBy([...text], getCharacterWidth) * fontSize
}

function countWrappedLines(line: string, width: number, fontSize: number): number {
  let lineCount = 1
  let usedWidth = 0
  for (const word of line.split(' ')) {
    const wordWidth = estimateTextWidth(word, fontSize)
    if (usedWidth > 0 && usedWidth + wordWidth > width) {
      lineCount += 1
      usedWidth = 0
    }
    lineCount += Math.floor(wordWidth / width)
    usedWidth += (wordWidth % width) + estimateTextWidth(' ', fontSize)
  }
  return lineCount
}

/** Estimates how many lines `text` takes when wrapped at `width`. Empty text takes none. */
export function estimateLineCount(text: string, width: number, fontSize = FONT_SIZE): number {
  return text === ''
    ? 0
    : sumBy(text.split('\n'), (line) => countWrappedLines(line, width, fontSize))
}

/** Joins the non-empty parts into lines. A part with very many lines is run together to fit a page. */
export function joinLines(...parts: (string | false | null)[]): string {
  return parts
    .map((part) => (part || '').split(/\s*\n\s*/))
    .map((lines) => lines.join(lines.length > MAX_TYPED_LINE_COUNT ? ' · ' : '\n'))
    .filter((part) => part !== '')
    .join('\n')
}
