import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const directories: string[] = []

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'rokad-'))
  directories.push(directory)
  return directory
}

export function deleteTemporaryDirectories() {
  for (const directory of directories.splice(0)) rmSync(directory, { recursive: true, force: true })
}
