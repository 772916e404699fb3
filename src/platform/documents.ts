import { withErrorCode } from '@/lib/app-error'
import { createFileName } from '@/lib/text'

import type { Platform } from './platform'

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv', rokad: 'application/octet-stream' }

export interface OutputFile {
  uri: string
  format: keyof typeof MIME_TYPES
}

/** Reserves a temporary file and lets `write` fill it. If that fails, no partial file remains. */
export async function createOutputFile(
  { files }: Pick<Platform, 'files'>,
  baseName: string,
  format: OutputFile['format'],
  write: (uri: string) => Promise<void>,
): Promise<OutputFile> {
  const uri = files.createUri(createFileName(baseName, format))
  try {
    await write(uri)
    return { uri, format }
  } catch (error) {
    files.deleteFile(uri)
    throw error
  }
}

export function createPdfFile(
  platform: Pick<Platform, 'files' | 'printer'>,
  baseName: string,
  html: string,
): Promise<OutputFile> {
  return createOutputFile(platform, baseName, 'pdf', (uri) =>
    withErrorCode('printFailed', platform.printer.writePdf(html, uri)),
  )
}

export function shareOutputFile(
  { sharing }: Pick<Platform, 'sharing'>,
  { uri, format }: OutputFile,
): Promise<void> {
  return withErrorCode('shareFailed', sharing.shareFile(uri, MIME_TYPES[format]))
}
