import { millisecondsInDay } from 'date-fns/constants'

const REMINDER_DAY_COUNT = 30

/** True 30 days after the last backup or, when there is none, after the first book was created. */
export function isBackupOverdue(
  lastBackupAt: string | null,
  firstBookCreatedAt: string,
  now: Date,
): boolean {
  return (
    now.getTime() - Date.parse(lastBackupAt ?? firstBookCreatedAt) >=
    REMINDER_DAY_COUNT * millisecondsInDay
  )
}
