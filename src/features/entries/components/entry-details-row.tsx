import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FieldError } from '@/components/fields/field'
import { Input } from '@/components/fields/input'
import { useDateLabels } from '@/components/hooks/use-date-labels'
import type { FormFields } from '@/components/hooks/use-form'
import { Column, Row } from '@/components/layout/flex'
import { DateSheet } from '@/components/sheets/date-sheet'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { createThemedStyles } from '@/components/theme/appearance'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { Icon } from '@/components/ui/icon'
import { MAX_NOTE_LENGTH } from '@/db/schema'
import { RADIUS, SPACE } from '@/lib/theme'

import type { EntryDraft } from '../entry-form'
import { TagSheet } from './tag-sheet'

interface EntryDetailsRowProps {
  form: FormFields<EntryDraft>
  /** Gives the note a line of its own. */
  isTypingNote: boolean
}

/** Date, tags and note. */
export function EntryDetailsRow({
  form: { draft, updateDraft, getFieldProps },
  isTypingNote,
}: EntryDetailsRowProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const openSheet = useOpenSheet()
  const dateLabel = useDateLabels().getRelativeLabel(draft.date)

  return (
    <Column gap="xs">
      <ChipGroup>
        <Chip
          label={dateLabel}
          accessibilityLabel={`${t('common.date')}: ${dateLabel}`}
          icon="calendar-outline"
          onPress={() =>
            openSheet(
              <DateSheet
                title={t('common.date')}
                initialDate={draft.date}
                onSelect={(date) => updateDraft({ date })}
              />,
            )
          }
        />
        <Chip
          label={
            draft.tags.length > 0
              ? t('entries.tagCount', { count: draft.tags.length })
              : t('entries.tags')
          }
          icon={draft.tags.length > 0 ? 'pricetag' : 'pricetag-outline'}
          onPress={() =>
            openSheet(
              <TagSheet initialTags={draft.tags} onDone={(tags) => updateDraft({ tags })} />,
            )
          }
        />
        <Row gap="sm" style={[styles.note, isTypingNote && styles.wideNote]}>
          <Icon name="create-outline" size={16} color="textSecondary" />
          <Input
            aria-label={t('common.note')}
            placeholder={t('entries.addNote')}
            value={draft.note}
            maxLength={MAX_NOTE_LENGTH}
            enterKeyHint="done"
            hitSlop={6}
            style={styles.noteInput}
            onChangeText={(note) => updateDraft({ note })}
          />
        </Row>
      </ChipGroup>
      <FieldError error={getFieldProps('date').error} />
    </Column>
  )
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    flexGrow: 1,
    flexBasis: 84,
    minHeight: 38,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  wideNote: { flexBasis: '100%', minHeight: 44, borderColor: colors.primary },
  noteInput: { fontSize: 13 },
}))
