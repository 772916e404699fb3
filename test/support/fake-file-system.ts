// A stand-in for the expo-file-system module. It tracks which URIs exist, and nothing else.
export const existingUris = new Set<string>()

export const Paths = { document: 'file:///documents', cache: 'file:///cache' }

export class Directory {
  uri: string

  constructor(...parts: (string | Directory)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/')
  }

  get exists() {
    return [...existingUris].some((uri) => this.contains(uri))
  }

  contains(uri: string) {
    return `${uri}/`.startsWith(`${this.uri}/`)
  }

  create() {
    existingUris.add(this.uri)
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`)
    for (const uri of existingUris) if (this.contains(uri)) existingUris.delete(uri)
  }
}

export class File extends Directory {
  get name() {
    return this.uri.split('/').at(-1)
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')))
  }

  async move(destination: File) {
    this.delete()
    destination.create()
  }
}
