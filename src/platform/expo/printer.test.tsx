import { printAsync, printToFileAsync } from 'expo-print'

import { existingUris } from '@test/support/fake-file-system'

import { createExpoPrinter } from './printer'

jest.mock('expo-file-system', () => jest.requireActual('@test/support/fake-file-system'))
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }))
jest.useFakeTimers()

const TARGET_URI = 'file:///cache/Exports/1/INV-0001.pdf'

beforeEach(() => {
  existingUris.clear()
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    existingUris.add('file:///cache/Print/1.pdf')
    return { uri: 'file:///cache/Print/1.pdf' }
  })
})

it('prints on A4', async () => {
  await createExpoPrinter().writePdf('<p>', TARGET_URI)
  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: '<p>', width: 595, height: 842 })
})

it('moves the PDF to the requested name', async () => {
  await createExpoPrinter().writePdf('<p>', TARGET_URI)
  expect([...existingUris]).toEqual([TARGET_URI])
})

it('times out a render that hangs and continues with the next', async () => {
  const printer = createExpoPrinter()
  jest.mocked(printToFileAsync).mockReturnValueOnce(new Promise(() => undefined))
  const results = Promise.allSettled([
    printer.writePdf('<p>', TARGET_URI),
    printer.writePdf('<p>', TARGET_URI),
  ])
  await jest.runAllTimersAsync()
  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }])
})

it.each([
  ['ERR_PRINT_INCOMPLETE', 'fulfilled'],
  ['ERR_INVALID_URL', 'rejected'],
])('settles a preview that ends with %s as %s', async (code, status) => {
  jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error(code), { code }))
  expect(await Promise.allSettled([createExpoPrinter().previewPdf(TARGET_URI)])).toMatchObject([
    { status },
  ])
})
