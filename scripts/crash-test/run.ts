// Kills a writing process at seeded moments. After each kill the database must reopen, pass its
// integrity check, and be exactly as after the last acknowledged write or the one in progress.
import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { parseArgs } from 'node:util'

import { sql } from 'drizzle-orm'

import { openDatabase } from '@/db/database'
import { createRandom } from '@dev/demo/random'
import { createNodeStorage } from '@dev/node/node-storage'

const FIXTURE_DIRECTORY = 'test/fixtures/format-2'

const STATE_QUERY = sql`select
  (select count(*) || ':' || total(next_invoice_sequence) from books),
  (select count(*) from categories),
  (select count(*) || ':' || total(amount_minor) from entries),
  (select total(entry_count) || ':' || total(amount_minor) from monthly_totals),
  (select count(*) from budgets),
  (select count(*) || ':' || total(total_minor) from invoices),
  (select count(*) from invoice_lines),
  (select count(*) || ':' || total(paid_minor) from dues),
  (select count(*) || ':' || count(entry_id) from due_payments),
  (select count(*) || ':' || count(active_book_id) from settings)`

interface WriterRun {
  /** The acknowledged steps, each with the time since the previous one. Index 0 is the start. */
  steps: { name: string; durationMs: number }[]
  state: string
}

async function readCheckedState(directory: string): Promise<string> {
  const database = await openDatabase(await createNodeStorage(directory).connect())
  return database
    .read(async (reader) => {
      assert.deepEqual(await reader.values(sql`PRAGMA integrity_check`), [['ok']])
      assert.deepEqual(await reader.values(sql`PRAGMA foreign_key_check`), [])
      return JSON.stringify(await reader.values(STATE_QUERY))
    })
    .finally(database.close)
}

/** Runs the writer to `lastStepIndex`, or kills it `kill.delayMs` into the step at `kill.stepIndex`. */
async function runWriter({
  lastStepIndex = Infinity,
  kill,
}: {
  lastStepIndex?: number
  kill?: { stepIndex: number; delayMs: number }
}): Promise<WriterRun> {
  const directory = mkdtempSync(join(tmpdir(), 'rokad-crash-'))
  const backupPath = join(directory, 'backup.rokad')
  copyFileSync(join(FIXTURE_DIRECTORY, 'backup.rokad'), backupPath)
  const writerArguments = [
    join(__dirname, 'writer.ts'),
    directory,
    backupPath,
    readFileSync(join(FIXTURE_DIRECTORY, 'passphrase'), 'utf8'),
  ]
  const writer = spawn(process.execPath, [...process.execArgv, ...writerArguments], {
    env: { ...process.env, LAST_STEP_INDEX: String(lastStepIndex) },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const closing = once(writer, 'close')

  const steps: WriterRun['steps'] = []
  let previousMs = performance.now()
  for await (const name of createInterface(writer.stdout)) {
    steps.push({ name, durationMs: performance.now() - previousMs })
    previousMs = performance.now()
    if (steps.length !== kill?.stepIndex) continue
    // A timer is too coarse for a write that takes a millisecond.
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, kill.delayMs)
    writer.kill('SIGKILL')
  }
  const [exitCode] = await closing
  assert.ok(!exitCode, `The writer failed with exit code ${exitCode}`)

  const state = await readCheckedState(directory)
  rmSync(directory, { recursive: true })
  return { steps, state }
}

async function runCrashTest(killCount: number, seed: number): Promise<void> {
  const { steps } = await runWriter({})
  // Reopening completes an interrupted migration, so the start has the same state as step 1.
  const expectedStates: string[] = []
  for (const stepIndex of steps.keys()) {
    expectedStates.push((await runWriter({ lastStepIndex: stepIndex })).state)
  }

  const random = createRandom(seed)
  const killCountsByStep: Record<string, number> = {}
  for (let attempt = 0, landedCount = 0; landedCount < killCount; attempt++) {
    assert.ok(
      attempt < killCount * 5,
      `Only ${landedCount} of ${attempt} kills interrupted a write`,
    )
    const stepIndex = 1 + (attempt % (steps.length - 1))
    const delayMs = ((steps[stepIndex]?.durationMs ?? 0) * random.getInteger(0, 1000)) / 1000
    const run = await runWriter({ kill: { stepIndex, delayMs } })
    const allowedStates = expectedStates.slice(run.steps.length - 1, run.steps.length + 1)
    assert.ok(
      allowedStates.includes(run.state),
      `state ${run.state} is none of ${allowedStates.join(' or ')}`,
    )

    const interruptedStep = steps[run.steps.length]
    if (!interruptedStep) continue
    killCountsByStep[interruptedStep.name] = (killCountsByStep[interruptedStep.name] ?? 0) + 1
    landedCount += 1
  }
  console.log('Kills by interrupted step:', killCountsByStep)
  console.log(`${killCount} passed, 0 failed`)
}

const { values } = parseArgs({
  options: { kills: { type: 'string', default: '200' }, seed: { type: 'string', default: '1' } },
})
void runCrashTest(Number(values.kills), Number(values.seed))
