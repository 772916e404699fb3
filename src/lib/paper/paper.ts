import { groupBy, sumBy } from '../collections'
import { type Html, html } from './html'
import { CONTENT_HEIGHT, PAPER_STYLES } from './paper-styles'
import { estimateLineCount, LINE_HEIGHT } from './text-metrics'

const TABLE_HEADER_HEIGHT = 32
const BAND_TEXT_WIDTH = 390

/** A piece of a document that is never split across pages. */
export interface Block {
  content: Html
  /** An upper estimate in CSS pixels, margins included. It must follow any change of `content`. */
  height: number
  /** Set on a table row. Each page on which the table appears repeats this header. */
  tableHeader?: Html
  startsPage?: boolean
  /** Takes the previous block along when this one moves to a new page. */
  keepsWithPrevious?: boolean
}

interface Band {
  name: string
  details: string
  title: string
  subtitle: string
  stamp?: string
}

/** The navy band that opens a document, or a book's part of one. */
export function createBand({ name, details, title, subtitle, stamp }: Band): Block {
  const textHeight =
    estimateLineCount(name, BAND_TEXT_WIDTH, 21) * 28 +
    estimateLineCount(details, BAND_TEXT_WIDTH) * LINE_HEIGHT
  return {
    startsPage: true,
    height: 72 + Math.max(stamp ? 76 : 46, textHeight),
    content: html`<header class="band split">
      <div><h2>${name}</h2><p>${details}</p></div>
      <div class="right">
        <h1>${title}</h1><p>${subtitle}</p>${stamp && html`<span class="stamp">${stamp}</span>`}
      </div>
    </header>`,
  }
}

/** A label and its value on one line. */
export function renderFigure(label: string, value: string): Html {
  return html`<div class="figure"><span>${label}</span><span>${value}</span></div>`
}

function fitsOnPage(blocks: Block[]): boolean {
  const tableCount = new Set(blocks.map((block) => block.tableHeader).filter(Boolean)).size
  return sumBy(blocks, (block) => block.height) + tableCount * TABLE_HEADER_HEIGHT <= CONTENT_HEIGHT
}

// WebKit neither repeats a table header nor numbers pages, so pages are laid out here.
function paginateBlocks(blocks: Block[]): Block[][] {
  const pages: Block[][] = []
  for (const block of blocks) {
    const page = pages.at(-1)
    if (!page || block.startsPage) {
      pages.push([block])
    } else if (fitsOnPage([...page, block])) {
      page.push(block)
    } else {
      const carriesPrevious = block.keepsWithPrevious && fitsOnPage([...page.slice(-1), block])
      pages.push(carriesPrevious ? [...page.splice(-1), block] : [block])
    }
  }
  return pages
}

/** Renders blocks in order, with the rows of each table under its header. */
export function renderBlocks(blocks: Block[]): Html[] {
  return [...groupBy(blocks, (block) => block.tableHeader ?? block).values()].map((group) => {
    const [{ tableHeader, content }] = group
    if (!tableHeader) return content
    const rows = group.map((row) => row.content)
    return html`<table><thead>${tableHeader}</thead><tbody>${rows}</tbody></table>`
  })
}

/** Renders a whole A4 document. `title` also stands in each page's footer. */
export function renderPaper(title: string, blocks: Block[]): string {
  const pages = paginateBlocks(blocks)
  const renderedPages = pages.map(
    (page, index) => html`<section class="page">
      ${renderBlocks(page)}
      <footer class="split">
        <span>${title}</span><span>Page ${index + 1} of ${pages.length}</span>
      </footer>
    </section>`,
  )
  return html`<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8" /><title>${title}</title>${PAPER_STYLES}</head>
      <body>${renderedPages}</body>
    </html>`.markup
}
