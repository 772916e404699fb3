import { sql } from 'drizzle-orm'
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import type { CurrencyCode } from '@/lib/currency'
import type { LanguagePreference } from '@/lib/language'
import type { ThemePreference } from '@/lib/theme'

import { books } from './books'

/** An empty string means that the field is not set. */
export interface SellerProfile {
  name: string
  gstin: string
  address: string
  isComposition: boolean
  upiId: string
  bankDetails: string
  /** Offers 3% and 40% beside the five standard GST rates. */
  hasSpecialRates: boolean
}

/** One row, inserted by a migration. Backups include it. */
export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    activeBookId: text('active_book_id').references(() => books.id, { onDelete: 'set null' }),
    defaultCurrency: text('default_currency').$type<CurrencyCode>().notNull().default('INR'),
    theme: text('theme').$type<ThemePreference>().notNull().default('system'),
    language: text('language').$type<LanguagePreference>().notNull().default('system'),
    budgetAlerts: integer('budget_alerts', { mode: 'boolean' }).notNull().default(true),
    seller: text('seller', { mode: 'json' }).$type<SellerProfile>(),
    lastBackupAt: text('last_backup_at'),
  },
  (table) => [check('settings_single_row', sql`${table.id} = 1`)],
)
export type Settings = typeof settings.$inferSelect

/** One row, inserted by a migration. It belongs to this phone, so backups leave it out. */
export const lockState = sqliteTable(
  'lock_state',
  {
    id: integer('id').primaryKey(),
    pinHash: text('pin_hash'),
    pinSalt: text('pin_salt').notNull().default(''),
    failedTries: integer('failed_tries').notNull().default(0),
    lockUntil: text('lock_until'),
    biometricUnlock: integer('biometric_unlock', { mode: 'boolean' }).notNull().default(false),
    hideInSwitcher: integer('hide_in_switcher', { mode: 'boolean' }).notNull().default(true),
  },
  (table) => [check('lock_state_single_row', sql`${table.id} = 1`)],
)
export type LockState = typeof lockState.$inferSelect

/** One row, inserted by a migration. It belongs to this phone, so backups leave it out. */
export const proState = sqliteTable(
  'pro_state',
  {
    id: integer('id').primaryKey(),
    trialStartedAt: text('trial_started_at'),
    proActive: integer('pro_active', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [check('pro_state_single_row', sql`${table.id} = 1`)],
)
export type ProState = typeof proState.$inferSelect
