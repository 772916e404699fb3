import backup from './backup.json'
import books from './books.json'
import budgets from './budgets.json'
import categories from './categories.json'
import common from './common.json'
import currencies from './currencies.json'
import dues from './dues.json'
import entries from './entries.json'
import errors from './errors.json'
import exportStrings from './export.json'
import importStrings from './import.json'
import invoices from './invoices.json'
import lock from './lock.json'
import more from './more.json'
import onboarding from './onboarding.json'
import pro from './pro.json'
import reports from './reports.json'
import settings from './settings.json'
import shell from './shell.json'
import states from './states.json'
import validation from './validation.json'

export const englishStrings = {
  backup,
  books,
  budgets,
  categories,
  common,
  currencies,
  dues,
  entries,
  errors,
  export: exportStrings,
  import: importStrings,
  invoices,
  lock,
  more,
  onboarding,
  pro,
  reports,
  settings,
  shell,
  states,
  validation,
}
