import type { Category } from '@/db/schema'
import type { DefaultCategoryKey } from '@/features/books/default-categories'
import { RESOURCES } from '@/lib/i18n'
import { type Language, LANGUAGES } from '@/lib/language'
import { normalizeText } from '@/lib/text'

type NamedCategory = Pick<Category, 'name' | 'defaultKey'>

/** A default category is named in the app's language until the user renames it. */
export function getCategoryName({ name, defaultKey }: NamedCategory, language: Language): string {
  if (defaultKey === null) return name
  return RESOURCES[language].translation.categories.defaults[defaultKey as DefaultCategoryKey]
}

/** The normalized names that identify `category`, one for each language. */
export function listCategoryNameKeys(category: NamedCategory): string[] {
  return LANGUAGES.map((language) => normalizeText(getCategoryName(category, language)))
}
