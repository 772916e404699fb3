import { expect, it } from 'vitest'

import { createFileName, truncateText } from './text'

it.each([
  ['INV/26-27/0001', 'INV-26-27-0001.pdf'],
  ['../../secret', 'secret.pdf'],
  ['दुकान 50%', 'दुकान-50.pdf'],
])('turns %s into the file name %s', (baseName, expected) => {
  expect(createFileName(baseName, 'pdf')).toBe(expected)
})

it('does not truncate inside a surrogate pair', () => {
  expect(truncateText('ab😀😀', 4)).toBe('ab…')
})
