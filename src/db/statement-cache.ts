import type { SqlConnection, SqlValue } from './sql-connection'

const MAX_CACHED_STATEMENT_COUNT = 100

// A PRAGMA may act when it is compiled, and one of them holds the key.
const CACHEABLE_PATTERN = /^\s*(select|insert|update|delete|begin|commit)\b/i

interface CompiledStatement {
  /** Runs to completion, so that an idle statement holds no lock. */
  run(parameters: SqlValue[]): Promise<SqlValue[][]>
  finalize(): Promise<void>
}

interface SqlDriver {
  compile(statement: string): Promise<CompiledStatement>
  close(): Promise<void>
}

/** Keeps recently used statements compiled, which saves two native calls each time they run. */
export function createCachingConnection(driver: SqlDriver): SqlConnection {
  // In order of last use.
  const cache = new Map<string, CompiledStatement>()

  async function shrinkCache(maxSize: number): Promise<void> {
    for (const [statement, compiled] of cache) {
      if (cache.size <= maxSize) return
      cache.delete(statement)
      await compiled.finalize()
    }
  }

  return {
    async execute(statement, parameters = []) {
      const compiled = cache.get(statement) ?? (await driver.compile(statement))
      cache.delete(statement)
      const rows = await compiled.run(parameters).catch(async (error) => {
        // Finalizing a failed statement rejects too, which must not replace its own error.
        await compiled.finalize().catch(() => undefined)
        throw error
      })
      if (CACHEABLE_PATTERN.test(statement)) cache.set(statement, compiled)
      else await compiled.finalize()
      await shrinkCache(MAX_CACHED_STATEMENT_COUNT)
      return rows
    },
    close: () => shrinkCache(0).then(() => driver.close()),
  }
}
