import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'

import { createId } from '@/lib/id'

import type { TemporaryFiles } from '../platform'

const OUTPUT_DIRECTORY_NAME = 'Exports'

// expo-print and expo-document-picker write to directories of their own.
const CACHE_DIRECTORY_NAMES = [OUTPUT_DIRECTORY_NAME, 'Print', 'DocumentPicker']

function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete()
}

export const expoTemporaryFiles: TemporaryFiles = {
  createUri(fileName) {
    // A directory per file, because another app may still be reading an earlier file of this name.
    const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME, createId())
    directory.create({ intermediates: true })
    return new File(directory, fileName).uri
  },

  appendText(uri, text) {
    const file = new File(uri)
    if (!file.exists) file.create()
    // Written as bytes, because converting a string to NSString drops a leading byte order mark.
    file.write(new TextEncoder().encode(text), { append: true })
  },

  async pickFile() {
    // No type filter: banks label CSV files in many ways. SQLite needs the copy in the cache.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true })
    const asset = assets?.[0]
    return asset ? { uri: asset.uri, name: asset.name, byteCount: new File(asset.uri).size } : null
  },

  readBytes: (uri) => new File(uri).bytes(),

  deleteFile: (uri) => deleteIfPresent(new File(uri)),

  deleteAll() {
    for (const name of CACHE_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name))
  },
}
