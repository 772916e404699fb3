import { deduplicateBy, groupBy } from '@/lib/collections'
import { normalizeText, truncateText } from '@/lib/text'

export const MAX_TAG_LENGTH = 30
export const MAX_TAG_COUNT = 10

/** Splits text at commas and semicolons into distinct tags, without a leading `#`. */
export function parseTags(text: string): string[] {
  const tags = text
    .split(/[,;]/)
    .map((tag) => truncateText(tag.replace(/^[\s#]+/, '').trim(), MAX_TAG_LENGTH))
    .filter((tag) => tag !== '')
  return deduplicateBy(tags, normalizeText).slice(0, MAX_TAG_COUNT)
}

export function formatTags(tags: string[]): string {
  return tags.map((tag) => `#${tag}`).join(' ')
}

/** Lists the distinct tags of `tagLists`, the most frequent first. */
export function rankTags(tagLists: string[][]): string[] {
  return [...groupBy(tagLists.flat(), normalizeText).values()]
    .sort((left, right) => right.length - left.length)
    .map(([tag]) => tag)
}
