import type { Reader } from './database'

interface PreparedQuery<Row> {
  all(placeholderValues: Record<string, unknown>): Promise<Row[]>
}

export type RunQuery<Row> = (
  reader: Reader,
  placeholderValues: Record<string, unknown>,
) => Promise<Row[]>

/**
 * Builds a query once for each database and returns a function that runs it with values for its
 * `sql.placeholder`s. Building a Drizzle query takes longer than running an indexed one, so the
 * queries behind the main screens use this.
 */
export function prepareQuery<Row>(
  buildQuery: (reader: Reader) => { prepare(): PreparedQuery<Row> },
): RunQuery<Row> {
  const queriesByReader = new WeakMap<Reader, PreparedQuery<Row>>()
  return (reader, placeholderValues) => {
    const query = queriesByReader.get(reader) ?? buildQuery(reader).prepare()
    queriesByReader.set(reader, query)
    return query.all(placeholderValues)
  }
}
