import { THEMES } from './theme'

const { header, onHeader, onHeaderIncome } = THEMES.light.colors

export const BRAND_MARK_VIEW_BOX = '0 0 100 100'

/** An open ledger: ruled lines on the left page and a rupee sign on the right. */
export const BRAND_MARK_PATHS = [
  {
    d: 'M47 26C39 18 24 15 9 15Q4 15 4 20V72Q4 77 9 77C24 77 38 79 47 87Z',
    fill: onHeader,
    stroke: 'none',
    strokeWidth: 0,
  },
  {
    d: 'M53 26C61 18 76 15 91 15Q96 15 96 20V72Q96 77 91 77C76 77 62 79 53 87Z',
    fill: onHeaderIncome,
    stroke: 'none',
    strokeWidth: 0,
  },
  { d: 'M15 35H36M15 49H36M15 63H28', fill: 'none', stroke: header, strokeWidth: 4.4 },
  {
    d: 'M64 33H86M64 42.5H86M67 33C82 33 82 52 65 52L79 66',
    fill: 'none',
    stroke: header,
    strokeWidth: 4.4,
  },
]
