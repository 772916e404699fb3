import { create as createQrCode } from 'qrcode/lib/core/qrcode.js'

import { formatPlainAmount } from '@/lib/money'
import { type Html, html } from '@/lib/paper/html'
import { truncateText } from '@/lib/text'

const QUIET_ZONE_MODULE_COUNT = 4

// A percent-encoded Devanagari letter takes nine bytes, and a denser code no longer scans from paper.
const MAX_PAYEE_NAME_LENGTH = 30

interface UpiPayment {
  upiId: string
  payeeName: string
  amountPaise: number
  note: string
}

/** The seller profile admits only URL-safe characters in `upiId`, and its `@` must stay unencoded. */
export function createUpiUrl({ upiId, payeeName, amountPaise, note }: UpiPayment): string {
  const name = encodeURIComponent(truncateText(payeeName, MAX_PAYEE_NAME_LENGTH))
  return `upi://pay?pa=${upiId}&pn=${name}&am=${formatPlainAmount(amountPaise, 2)}&cu=INR&tn=${encodeURIComponent(note)}`
}

export function renderQrCode(text: string, pixelSize: number): Html {
  const { modules } = createQrCode(text, { errorCorrectionLevel: 'M' })
  const squares: string[] = []
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) squares.push(`M${column} ${row}h1v1h-1z`)
    }
  }
  const origin = -QUIET_ZONE_MODULE_COUNT
  const extent = modules.size + 2 * QUIET_ZONE_MODULE_COUNT
  return html`<svg width="${pixelSize}" height="${pixelSize}" viewBox="${origin} ${origin} ${extent} ${extent}" style="flex: none">
    <title>${text}</title>
    <path d="${squares.join('')}" shape-rendering="crispEdges" />
  </svg>`
}
