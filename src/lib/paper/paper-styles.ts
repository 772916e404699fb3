import { THEMES } from '../theme'
import { html } from './html'
import { FONT_SIZE, LINE_HEIGHT } from './text-metrics'

const colors = THEMES.light.colors

// iOS lays an A4 page out 744 CSS pixels wide and Android 793. Heights are planned for the
// narrower page, and `aspect-ratio` takes the footer to the bottom of either.
export const CONTENT_WIDTH = 672
export const CONTENT_HEIGHT = 930

export const PAPER_STYLES = html`<style>
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  body {
    color: ${colors.text}; font: ${FONT_SIZE}px/${LINE_HEIGHT}px Roboto, -apple-system, 'Noto Sans', sans-serif;
    overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;
  }
  .page { position: relative; aspect-ratio: 210 / 290; padding: 36px 36px 56px; background: ${colors.surface}; }
  .page + .page { page-break-before: always; }
  footer { position: absolute; right: 36px; bottom: 14px; left: 36px; padding-top: 8px; border-top: 1px solid ${colors.divider}; color: ${colors.textSecondary}; font-size: 10px; }
  p, td { white-space: pre-line; }
  .split { display: flex; justify-content: space-between; gap: 24px; }
  .split > :last-child:not(:first-child) { flex-shrink: 0; }
  .right { text-align: right; }
  .muted { color: ${colors.textSecondary}; }
  .label, th { color: ${colors.textSecondary}; font-size: 9.5px; font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase; }
  .band { margin-bottom: 20px; padding: 24px; border-radius: 12px; background: ${colors.header}; color: ${colors.onHeaderSecondary}; }
  .band h1, .band h2 { margin-bottom: 4px; color: ${colors.onHeader}; font-size: 20px; font-weight: 600; line-height: 28px; }
  .stamp { display: inline-block; margin-top: 6px; padding: 2px 10px; border-radius: 11px; background: ${colors.onHeader}; color: ${colors.error}; font-weight: 700; letter-spacing: 0.08em; }
  h3 { font-size: 14px; font-weight: 600; line-height: 22px; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 6px; text-align: left; vertical-align: top; }
  th { border-bottom: 1.5px solid ${colors.header}; white-space: nowrap; }
  td { border-bottom: 1px solid ${colors.divider}; }
  .panel { padding: 12px 16px; border-radius: 8px; background: ${colors.background}; }
  .spaced { margin-top: 20px; }
  .figure { display: flex; justify-content: space-between; gap: 12px; padding: 3px 0; text-align: right; }
  .figure > :first-child { flex-shrink: 0; color: ${colors.textSecondary}; }
  .grand-total { margin-top: 6px; padding-top: 8px; border-top: 2.5px solid ${colors.header}; font-size: 16px; font-weight: 700; line-height: 24px; }
</style>`
