import { createId } from '@/lib/id'
import type { TemporaryFiles } from '@/platform/platform'

const filesByUri = new Map<string, File>()

export function getFile(uri: string): File {
  const file = filesByUri.get(uri)
  if (!file) throw new Error(`No file has uri ${uri}`)
  return file
}

export function writeFile(uri: string, parts: BlobPart[]): void {
  filesByUri.set(uri, new File(parts, getFile(uri).name))
}

function addFile(file: File): string {
  const uri = `memory://${createId()}`
  filesByUri.set(uri, file)
  return uri
}

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' })
    input.addEventListener('change', () => resolve(input.files?.[0]))
    input.addEventListener('cancel', () => resolve(undefined))
    input.click()
  })
}

export const browserFiles: TemporaryFiles = {
  createUri: (fileName) => addFile(new File([], fileName)),
  appendText: (uri, text) => writeFile(uri, [getFile(uri), text]),
  async pickFile() {
    const file = await chooseFile()
    return file ? { uri: addFile(file), name: file.name, byteCount: file.size } : null
  },
  readBytes: async (uri) => new Uint8Array(await getFile(uri).arrayBuffer()),
  deleteFile: (uri) => void filesByUri.delete(uri),
  deleteAll: () => filesByUri.clear(),
}
