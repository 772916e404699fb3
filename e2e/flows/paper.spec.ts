import { expect, test } from '@playwright/test'

import { renderReportPaper } from '@/features/export/report-paper'
import { importEntries } from '@/features/import/import-service'
import { resolveTaxType } from '@/features/invoices/gst-rules'
import { renderInvoicePaper } from '@/features/invoices/paper/invoice-paper'
import { ignoreProgress } from '@/lib/progress'
import { DEMO_SELLER } from '@dev/demo/demo-books'
import { generateLedger } from '@dev/demo/demo-entries'
import { createExtremeBook } from '@dev/demo/stress-books'
import {
  createContent,
  createLine,
  createTestBook,
  DELHI_GSTIN,
  TODAY,
} from '@test/support/test-book'

// iOS fits 744 CSS pixels across an A4 page, where Chromium fits 794.
const PAGE_SCALES = { android: 1, ios: 794 / 744 }

function createText(length: number) {
  return 'Supply and installation of MODULAR teak wood wardrobe, '.repeat(10).slice(0, length)
}

function createLines(length: number, overrides = {}) {
  return Array.from({ length }, (_, index) =>
    createLine({ gstRate: [18, 5, 12, 28, 0, 3, 40][index % 7], hsnCode: '998391', ...overrides }),
  )
}

const INVOICES = {
  'one line': { details: { notes: 'Thank you for your business.' } },
  '30 lines': { lines: createLines(30), status: 'draft' },
  '200 lines': { lines: createLines(200, { gstRate: 18 }) },
  IGST: {
    client: { clientGstin: DELHI_GSTIN, clientAddress: '22, Okhla Phase 3\nNew Delhi' },
    lines: createLines(2, { description: createText(300) }),
    paidMinor: 500_00,
  },
  Hindi: {
    seller: { name: 'आशा किराना भंडार' },
    client: { clientName: 'श्री कृष्ण ट्रेडर्स <b>A&B</b>' },
    lines: createLines(3, { description: 'बासमती चावल, पुराना' }),
  },
  'USD export': {
    currency: 'USD',
    client: { clientStateCode: '96', clientAddress: '1 Main Street, Austin' },
    details: { exportCountry: 'United States', exchangeRate: '86.25' },
  },
  composition: { seller: { isComposition: true } },
  'no GSTIN': { seller: { gstin: '', upiId: '', bankDetails: '' }, status: 'cancelled' },
  'longest fields': {
    seller: { name: createText(100), address: createText(300), bankDetails: 'Line\n'.repeat(60) },
    client: { clientName: createText(100), clientAddress: createText(300), clientStateCode: '26' },
    details: { notes: createText(500) },
    lines: createLines(7, {
      description: 'W'.repeat(300),
      hsnCode: '99839100',
      unit: 'SQ. METRES',
      quantity: '1.125',
      unitPriceMinor: 9_99_99_999_99,
    }),
  },
}

/** Prints `html` into the test's output directory, and expects no page to have overflowed. */
async function expectPlannedPageCount(page, html: string) {
  await page.setContent(html)
  const plannedPageCount = await page.locator('.page').count()
  for (const [platform, scale] of Object.entries(PAGE_SCALES)) {
    const pdf = await page.pdf({
      format: 'A4',
      scale,
      path: test.info().outputPath(`${platform}.pdf`),
    })
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(plannedPageCount)
  }
}

for (const [
  name,
  { seller, status = 'issued', paidMinor = 0, currency = 'INR', ...content },
] of Object.entries(INVOICES)) {
  test(`an invoice with ${name} fits its pages`, async ({ page }) => {
    const supply = { seller: { ...DEMO_SELLER, ...seller }, content: createContent(content) }
    const taxType = resolveTaxType(supply, { isDraft: false })
    await expectPlannedPageCount(
      page,
      renderInvoicePaper({ ...supply, number: 'INV-0007', status, paidMinor, taxType }, currency),
    )
  })
}

for (const [name, entries] of Object.entries({
  typical: generateLedger(150, TODAY),
  extreme: createExtremeBook(TODAY).entries,
})) {
  test(`a report of ${name} entries fits its pages`, async ({ page }) => {
    const book = await createTestBook()
    await book.runCommand(importEntries, {
      bookId: book.id,
      entries,
      reportProgress: ignoreProgress,
    })
    const request = {
      kind: 'entriesPdf',
      books: [await book.getRecord()],
      range: null,
      language: 'en',
    }
    await expectPlannedPageCount(page, await book.runQuery(renderReportPaper, request))
  })
}
