import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { TextField } from '@/components/fields/text-field'
import { Section } from '@/components/layout/section'
import { Sheet } from '@/components/sheets/sheet'
import { useSheetControls } from '@/components/sheets/sheet-provider'
import { Button } from '@/components/ui/button'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { Text } from '@/components/ui/text'
import { normalizeText } from '@/lib/text'

import { formatTags, MAX_TAG_COUNT, MAX_TAG_LENGTH, parseTags } from '../tags'
import { useRecentTags } from '../use-entries'

const MAX_SUGGESTION_COUNT = 12

/** Edits an entry's tags. Closing it in any way keeps them, including one that is still being typed. */
export function TagSheet({
  initialTags,
  onDone,
}: {
  initialTags: string[]
  onDone: (tags: string[]) => void
}): ReactNode {
  const { t } = useTranslation()
  const { closeSheet } = useSheetControls()
  const [tags, setTags] = useState(initialTags)
  const [text, setText] = useState('')
  const tagKeys = tags.map(normalizeText)
  const suggestions = useRecentTags()
    .filter(
      (tag) =>
        !tagKeys.includes(normalizeText(tag)) &&
        normalizeText(`#${tag}`).includes(normalizeText(text)),
    )
    .slice(0, MAX_SUGGESTION_COUNT)

  function mergeTags(newText: string): string[] {
    return parseTags([...tags, newText].join(','))
  }

  function addTag(newText: string): void {
    setTags(mergeTags(newText))
    setText('')
  }

  function finishEditing(): void {
    closeSheet()
    onDone(mergeTags(text))
  }

  return (
    <Sheet
      title={t('entries.tags')}
      footer={<Button label={t('common.done')} onPress={finishEditing} />}
      onDismiss={finishEditing}
    >
      {tags.length > 0 && (
        <ChipGroup>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={formatTags([tag])}
              accessibilityLabel={t('entries.removeTag', { tag })}
              trailingIcon="close"
              onPress={() => setTags(tags.filter((other) => other !== tag))}
            />
          ))}
        </ChipGroup>
      )}
      {tags.length >= MAX_TAG_COUNT ? (
        <Text color="textSecondary">{t('entries.tagLimit', { limit: MAX_TAG_COUNT })}</Text>
      ) : (
        <>
          <TextField
            label={t('entries.addTag')}
            placeholder={t('entries.tagPlaceholder')}
            value={text}
            maxLength={MAX_TAG_LENGTH}
            autoCapitalize="none"
            enterKeyHint="next"
            submitBehavior="submit"
            onChange={setText}
            onSubmitEditing={() => addTag(text)}
          />
          {suggestions.length > 0 && (
            <Section title={t('common.usedBefore')}>
              <ChipGroup>
                {suggestions.map((tag) => (
                  <Chip key={tag} label={formatTags([tag])} onPress={() => addTag(tag)} />
                ))}
              </ChipGroup>
            </Section>
          )}
        </>
      )}
    </Sheet>
  )
}
