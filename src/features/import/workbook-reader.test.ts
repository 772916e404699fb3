import { strToU8, zipSync } from 'fflate'
import { expect, it, vi } from 'vitest'

import { parseEntryFile } from './entry-file-parser'

// The phone bundles fflate's browser build, which needs a Worker for large entries. Node has none.
vi.mock('fflate', () => import('fflate/browser'))

const HEADER_ROW = createRow(2, [createTextCell('Date'), createTextCell('Amount')])

function createTextCell(text: string) {
  return `t="inlineStr"><is><t>${text}</t></is>`
}

function createRow(rowNumber: number, cells: string[], columnNames = ['A', 'B']) {
  return `<row r="${rowNumber}">${cells.map((cell, index) => `<c r="${columnNames[index]}${rowNumber}" ${cell}</c>`).join('')}</row>`
}

function createEntryRow(rowNumber: number, amount = '-20') {
  return createRow(rowNumber, ['s="1"><v>46115.9</v>', `><v>${amount}</v>`])
}

function parseWorkbook(rows: string[], extraFiles = {}) {
  const relationshipType = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships'
  const files = {
    'xl/workbook.xml':
      '<workbook><sheets><sheet name="Statement" sheetId="1" r:id="rId1"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': `<Relationships>
      <Relationship Id="rId1" Type="${relationshipType}/worksheet" Target="worksheets/sheet1.xml"/>
      <Relationship Id="rId2" Type="${relationshipType}/styles" Target="styles.xml"/>
    </Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${HEADER_ROW}${rows.join('')}</sheetData></worksheet>`,
  }
  const contents = Object.fromEntries(
    Object.entries(files).map(([name, text]) => [name, strToU8(text)]),
  )
  return parseEntryFile(zipSync({ ...contents, ...extraFiles }, { level: 1 }), 2)
}

it.each(['Asia/Kolkata', 'America/Los_Angeles'])(
  'reads a date cell as its own day in %s',
  async (timeZone) => {
    vi.stubEnv('TZ', timeZone)
    expect((await parseWorkbook([createEntryRow(3)])).entries).toMatchObject([
      { date: '2026-04-03' },
    ])
  },
)

it('ignores binary rounding noise in a number cell', async () => {
  expect((await parseWorkbook([createEntryRow(3, '-0.30000000000000004')])).entries).toMatchObject([
    { amountMinor: 30 },
  ])
})

it('numbers a skipped row as the spreadsheet does', async () => {
  expect((await parseWorkbook([createEntryRow(7, '0')])).skippedRows).toMatchObject([
    { rowNumber: 7 },
  ])
})

it('reads a sheet of several megabytes without a Worker', async () => {
  const rows = Array.from({ length: 30_000 }, (_, index) => createEntryRow(index + 3))
  expect((await parseWorkbook(rows)).entries).toHaveLength(30_000)
})

it('refuses a sheet with too many rows', async () => {
  await expect(parseWorkbook([createEntryRow(1_000_000)])).rejects.toMatchObject({
    code: 'importTooManyRows',
  })
})

it('refuses a sparse sheet that spans too many cells', async () => {
  await expect(
    parseWorkbook([createRow(200_000, [createTextCell('x')], ['XFD'])]),
  ).rejects.toMatchObject({ code: 'importTooManyCells' })
})

it('refuses an archive that inflates beyond the limit', async () => {
  const extraFiles = { 'xl/sharedStrings.xml': new Uint8Array(101 * 1024 * 1024) }
  await expect(parseWorkbook([], extraFiles)).rejects.toMatchObject({
    code: 'importWorkbookTooLarge',
  })
})

it('refuses an archive that is not a workbook', async () => {
  await expect(parseEntryFile(zipSync({ 'notes.txt': strToU8('text') }), 2)).rejects.toMatchObject({
    code: 'importWorkbookUnreadable',
  })
})
