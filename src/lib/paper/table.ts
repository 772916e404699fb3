import { sumBy } from '../collections'
import { html } from './html'
import type { Block } from './paper'
import { CONTENT_WIDTH } from './paper-styles'
import { estimateLineCount, estimateTextWidth, LINE_HEIGHT } from './text-metrics'

// A cell's padding on two sides, and its rule.
const CELL_INSET = 13

export interface TableColumn {
  title: string
  /** The column's cells, from the first row to the last. */
  texts: string[]
  /** In CSS pixels. The one column without it takes the width that is left. */
  minWidth?: number
  /** A numeric column is right-aligned, and widens so that no figure is broken. */
  isNumeric?: boolean
}

function getFixedWidth({ texts, minWidth = 0, isNumeric }: TableColumn): number {
  const figures = isNumeric ? texts.map((text) => text.split(/[ \n]/, 1).join('')) : []
  return Math.ceil(
    figures.reduce(
      (width, figure) => Math.max(width, estimateTextWidth(figure) + CELL_INSET + 1),
      minWidth,
    ),
  )
}

/** Creates one block for each row of a table. */
export function createTableRows(columns: TableColumn[]): Block[] {
  const sizedColumns = columns.map((column) => ({
    ...column,
    width: getFixedWidth(column),
    className: column.isNumeric && 'right',
  }))
  const freeWidth = CONTENT_WIDTH - sumBy(sizedColumns, (column) => column.width)
  const tableHeader = html`<tr>${sizedColumns.map(
    ({ title, width, className }) =>
      html`<th class="${className}" style="width: ${width > 0 ? `${width}px` : 'auto'}">${title}</th>`,
  )}</tr>`

  return (columns[0]?.texts ?? []).map((_, rowIndex) => {
    const cells = sizedColumns.map(
      ({ texts, className }) => html`<td class="${className}">${texts[rowIndex]}</td>`,
    )
    const lineCounts = sizedColumns.map(({ texts, width }) =>
      estimateLineCount(texts[rowIndex] ?? '', (width || freeWidth) - CELL_INSET),
    )
    return {
      tableHeader,
      content: html`<tr>${cells}</tr>`,
      height: Math.max(...lineCounts) * LINE_HEIGHT + CELL_INSET,
    }
  })
}
