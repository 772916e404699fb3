export type SqlValue = string | number | null

/** One SQLite connection. It runs one statement at a time. */
export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays in column order. */
  execute(statement: string, parameters?: SqlValue[]): Promise<SqlValue[][]>
  close(): Promise<void>
}

/** Returns the first column of the first row, or undefined when there is no row. */
export async function queryValue(
  connection: SqlConnection,
  statement: string,
): Promise<SqlValue | undefined> {
  const [row] = await connection.execute(statement)
  return row?.[0]
}

export async function runTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE')
  try {
    const result = await work()
    await connection.execute('COMMIT')
    return result
  } catch (error) {
    // SQLite rolls back by itself on a full disk; ROLLBACK then fails and must not hide `error`.
    await connection.execute('ROLLBACK').catch(() => undefined)
    throw error
  }
}

/** Runs the set-up of a new connection, and closes the connection if the set-up fails. */
export async function closeOnFailure(
  connection: SqlConnection,
  setUp: () => Promise<void>,
): Promise<void> {
  try {
    await setUp()
  } catch (error) {
    await connection.close()
    throw error
  }
}
