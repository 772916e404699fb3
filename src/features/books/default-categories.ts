import type { Category, CategoryIconName, EntryType } from '@/db/schema'
import { createId } from '@/lib/id'
import { type AccentName, ACCENTS } from '@/lib/theme'
import categoryStrings from '@/locales/en/categories.json'

export type DefaultCategoryKey = keyof typeof categoryStrings.defaults

// Until a book has entries, pickers list its categories in this order.
const DEFAULT_CATEGORIES: [DefaultCategoryKey, EntryType, CategoryIconName, AccentName][] = [
  ['food', 'expense', 'restaurant', 'orange'],
  ['purchases', 'expense', 'cube', 'blue'],
  ['transport', 'expense', 'bus', 'teal'],
  ['rent', 'expense', 'home', 'purple'],
  ['bills', 'expense', 'flash', 'gold'],
  ['groceries', 'expense', 'basket', 'green'],
  ['salaries', 'expense', 'people', 'pink'],
  ['health', 'expense', 'medkit', 'green'],
  ['shopping', 'expense', 'bag-handle', 'pink'],
  ['education', 'expense', 'school', 'blue'],
  ['otherExpense', 'expense', 'pricetag', 'grey'],
  ['sales', 'income', 'storefront', 'green'],
  ['salary', 'income', 'wallet', 'blue'],
  ['fees', 'income', 'briefcase', 'purple'],
  ['interest', 'income', 'trending-up', 'teal'],
  ['gifts', 'income', 'gift', 'pink'],
  ['otherIncome', 'income', 'cash', 'grey'],
]

export function createDefaultCategories(bookId: string): Category[] {
  return DEFAULT_CATEGORIES.map(([defaultKey, kind, icon, accentName]) => ({
    id: createId(),
    bookId,
    kind,
    name: categoryStrings.defaults[defaultKey],
    defaultKey,
    icon,
    color: ACCENTS[accentName].light,
    archived: false,
  }))
}
